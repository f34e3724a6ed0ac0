import {
  BLANK_NOTICE,
  getNotice,
  listAccountChanges,
  publishNotice,
  updateNotice,
  withChanges,
  type Notice,
} from "@memorial/domain";
import { act, cleanupAsync, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { i18n } from "@/locales";
import { queryClient } from "@/services";
import { unloadEdits } from "@/services/edit-store";
import { aHall, anInstallation, HALL_ID, renderScreen, setOnline } from "@/test";
import { AccountHistoryScreen } from "./accounts/AccountHistoryScreen";
import { NoticeEditorScreen } from "./NoticeEditorScreen";
import { adjustCrop, firstCrop } from "./portrait/framing";

const anAccount = (index: number) => ({ id: `a${index}`, bank: "004", number: `0123456789${index}`, holder: "홍상주" });

const aNotice = (changes: Partial<Notice> = {}): Notice => ({
  ...aHall(),
  hallId: HALL_ID,
  state: "draft",
  ...BLANK_NOTICE,
  mourners: [{ id: "m", name: "홍상주", relation: "아들", phone: null }],
  funeralHome: anInstallation().funeralHome,
  publicSlug: "slug",
  publicUrl: null,
  cardUrl: null,
  previewUrl: "/n/slug/preview",
  detailsUntil: "2027-02-06",
  replaced: [],
  updatedAt: "2027-01-05T00:00:00.000Z",
  ...changes,
});

async function openEditor(changes: Partial<Notice> = {}, situation: Parameters<typeof renderScreen>[1] = {}) {
  const notice = aNotice(changes);
  const app = await renderScreen(<NoticeEditorScreen />, {
    language: "en",
    answers: [
      [getNotice, notice],
      [updateNotice, notice],
    ],
    ...situation,
  });
  const message = await screen.findByLabelText("Message to mourners");
  const sent = () => app.requestsTo(updateNotice).map(({ body }) => (body as { changes: unknown }).changes);
  return { app, message, sent };
}

const press = (name: string) => act(async () => fireEvent.press(screen.getByRole("button", { name })));
const pause = () => act(() => jest.advanceTimersByTimeAsync(2000));

test("a draft saves at a pause, and never cuts or saves a message that is too long", async () => {
  const { message, sent } = await openEditor();
  fireEvent.changeText(message, "가".repeat(1001));
  await pause();
  expect(screen.getByText("1,001 / 1,000")).toBeOnTheScreen();
  expect(message).toHaveDisplayValue("가".repeat(1001));
  expect(sent()).toEqual([]);

  fireEvent.changeText(message, "고맙습니다");
  await pause();
  expect(sent()).toEqual([{ message: "고맙습니다" }]);
});

test.each([
  ["comes back unsaved", "", "쓰다 만 글"],
  ["gives way to a later edit", "동생이 쓴 글", "동생이 쓴 글"],
])("what was being typed when the app was killed %s", async (_outcome, since, shown) => {
  const published = { state: "published", publicUrl: "http://localhost/n/slug" } as const;
  fireEvent.changeText((await openEditor(published)).message, "쓰다 만 글");
  await pause();
  const key = ["kept", `typing:${HALL_ID}`];
  const onDevice = queryClient.getQueryData(key);
  await cleanupAsync();
  await unloadEdits({ erase: false });
  queryClient.clear();
  queryClient.setQueryData(key, onDevice);

  const { message, sent } = await openEditor({ ...published, message: since });
  fireEvent(message, "blur");
  await pause();
  expect(message).toHaveDisplayValue(shown);
  expect(sent()).toEqual([]);
  if (since) return;
  await press(i18n.t("notice:saveLive"));
  expect(sent()).toEqual([{ message: shown }]);
});

test("a published field waits until it is left", async () => {
  const { message, sent } = await openEditor({ state: "published", publicUrl: "http://localhost/n/slug" });
  fireEvent.changeText(message, "쓰는 중");
  await pause();
  expect(sent()).toEqual([]);
  fireEvent(message, "blur");
  await waitFor(() => expect(sent()).toEqual([{ message: "쓰는 중" }]));
});

test("typing offline becomes one edit, and publishing says that it can't go", async () => {
  const { app, message, sent } = await openEditor();
  await setOnline(false);
  for (const text of ["하나", "하나 둘"]) {
    fireEvent.changeText(message, text);
    await pause();
  }
  await press("Publish");
  await press("Publish now");
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  await setOnline(true);
  await waitFor(() => expect(sent()).toEqual([{ message: "하나 둘" }]));
  expect(app.requestsTo(publishNotice)).toEqual([]);
});

test("a pasted account is sent only after it is confirmed, and the fifth disables Add", async () => {
  const accounts = [1, 2, 3, 4].map(anAccount);
  const { app, sent } = await openEditor({ accounts });
  await press("Add account");
  fireEvent.changeText(screen.getByLabelText("Account number"), "신한 110-123-456789 홍둘째");
  await press("Next");
  await pause();
  expect(screen.getByText("1101 2345 6789")).toBeOnTheScreen();
  expect(sent()).toEqual([]);

  const added = { bank: "088", number: "110123456789", holder: "홍둘째" };
  app.answer(getNotice, withChanges(aNotice(), { accounts: [...accounts, added] }));
  await press("Yes, save it");
  await waitFor(() => expect(sent()).toMatchObject([{ accounts: { put: [added] } }]));
  await waitFor(() => expect(screen.getByRole("button", { name: "Add account" })).toBeDisabled());
});

test("an archived hall's notice can only be read", async () => {
  const { message } = await openEditor({}, { hall: { status: "archived" } });
  expect(message).toHaveProp("readOnly", true);
  expect(screen.queryByRole("button", { name: /Publish|Add/ })).toBeNull();
});

test("the history names who changed an account, and what it was", async () => {
  const change = { seq: 1, before: anAccount(1), after: anAccount(2), by: "김직원", at: "2027-01-05T00:00:00.000Z" };
  await renderScreen(<AccountHistoryScreen />, {
    answers: [[listAccountChanges, { items: [change], nextCursor: null }]],
  });
  expect(await screen.findByText("김직원 님이 변경")).toBeOnTheScreen();
  expect(screen.getByText("이전: 국민은행 0123 4567 891 홍상주")).toBeOnTheScreen();
});

test("a portrait's crop keeps its shape and stays inside the photo", () => {
  const photo = { width: 4000, height: 3000 };
  expect(firstCrop(photo)).toEqual({ originX: 875, originY: 0, width: 2250, height: 3000 });
  const cornered = adjustCrop(photo, firstCrop(photo), { zoom: 2, right: -9, down: -9 });
  expect(cornered).toEqual({ originX: 2875, originY: 1500, width: 1125, height: 1500 });
});
