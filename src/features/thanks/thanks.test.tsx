import { createGiftBatch, getThanksBasis, listGiftItems, wholeList } from "@memorial/domain";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderScreen, setOnline } from "@/test";
import { CatalogueScreen, ThanksScreen } from ".";
import { withRecords } from "./draft";

jest.mock("expo-contacts", () => ({}));

const guest = { kind: "inperson", phoneFromGuest: false, hidden: false };
const basis = {
  deceasedName: "홍길동",
  faith: "buddhist",
  mournerNames: ["홍철수"],
  funeralHome: null,
  publicUrl: "https://memorial.example",
  guests: [
    { ...guest, id: "c1", name: "김영희", phone: "01000000001" },
    { ...guest, id: "c2", name: "박민수", phone: null },
  ],
  notified: [],
  thanked: [],
};
const tea = {
  id: "tea",
  name: "녹차 세트",
  description: "",
  price: 22_000,
  imageUrl: "/pictures/gift-tea.jpg",
  active: true,
};
const answers = [
  [getThanksBasis, basis],
  [listGiftItems, wholeList([tea])],
  [createGiftBatch, { count: 1 }],
];

test("a batch leaves out those with no number, waits for a connection, and carries the total that was shown", async () => {
  const app = await renderScreen(<ThanksScreen />, { answers });
  fireEvent.press(await screen.findByText("아직 인사드리지 않은 2명 넣기"));
  fireEvent.press(screen.getByText("녹차 세트"));
  fireEvent.press(screen.getByText("확인하고 보내기"));
  expect(await screen.findByText("번호가 없거나 맞지 않는 1명은 빼고 보냅니다")).toBeOnTheScreen();

  await act(() => setOnline(false));
  fireEvent.press(screen.getByText("보내기"));
  expect(await screen.findByText("오프라인 상태입니다.")).toBeOnTheScreen();
  expect(app.requestsTo(createGiftBatch)).toEqual([]);

  await act(() => setOnline(true));
  fireEvent.press(screen.getByText("보내기"));
  await waitFor(() => expect(app.requestsTo(createGiftBatch)).toHaveLength(1));
  expect(app.requestsTo(createGiftBatch)[0].body).toMatchObject({
    templateId: "lotus",
    greeting: expect.stringContaining("극락왕생"),
    senderName: "홍철수",
    recipients: [{ phone: "01000000001", condolenceId: "c1", came: true }],
    expectedTotal: 22_000,
  });
});

test("an archived hall offers no new thanks", async () => {
  await renderScreen(<ThanksScreen />, { answers, hall: { status: "archived" }, language: "en" });
  expect(await screen.findByText("No more thanks can be sent")).toBeOnTheScreen();
  expect(screen.queryByText("Confirm")).toBeNull();
});

test("a new choice of records replaces the last one, and typed numbers stay", () => {
  const draft = {
    entries: [{ condolenceId: "old" }, { condolenceId: "kept", name: "이모님" }],
    later: [{ phone: "01000000009" }],
  };
  expect(withRecords(draft, ["new", "kept"])).toEqual({
    entries: [{ condolenceId: "new" }, { condolenceId: "kept", name: "이모님" }, { phone: "01000000009" }],
    later: [],
  });
});

test("the catalogue says what is wrong with a price", async () => {
  await renderScreen(<CatalogueScreen />, { as: "admin", answers });
  fireEvent.press(await screen.findByText("녹차 세트"));
  fireEvent.changeText(await screen.findByDisplayValue("22000"), "이만원");
  fireEvent.press(screen.getByText("저장"));
  expect(await screen.findByText("금액을 숫자로 입력해 주세요.")).toBeOnTheScreen();
});
