import {
  getCorrectionOffer,
  getNotice,
  getSendingSummary,
  listNoticeSends,
  sendNotice,
  wholeList,
} from "@memorial/domain";
import { fireEvent, screen } from "@testing-library/react-native";
import { aHall, renderScreen } from "@/test";
import { SendScreen } from "./SendScreen";

const SENDER = { name: "홍영희", relation: "딸" };
const NOTICE = {
  ...aHall(),
  state: "published",
  title: "",
  faith: "none",
  sex: "female",
  roomState: "named",
  encoffining: null,
  departure: null,
  restingPlace: "",
  schedule: "",
  mourners: [SENDER],
  publicUrl: "https://memorial.example/n/abc",
  cardUrl: "https://memorial.example/n/abc/card.jpg",
};
const FAILED = {
  id: "1",
  phone: "01000000002",
  name: "김조문",
  kind: "notice",
  status: "failed",
  error: "거절되었습니다.",
};

const open = (notice, hall = {}) =>
  renderScreen(<SendScreen />, {
    hall,
    answers: [
      [getNotice, notice],
      [
        getSendingSummary,
        { sender: SENDER, counts: { queued: 0, sent: 0, failed: 1, invalid: 0 }, told: [], test: null },
      ],
      [getCorrectionOffer, { count: 0, changed: [], text: null }],
      [listNoticeSends, wholeList([FAILED])],
      [sendNotice, wholeList([])],
    ],
  });
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

test("the valid numbers are sent the text that was shown", async () => {
  const app = await open(NOTICE);
  await press("명단 붙여넣기");
  fireEvent.changeText(screen.getByLabelText("명단"), "01000000003, 010-000-0004");
  await press("추가");
  await press("1명에게 보내기");
  await press("보내기");
  expect(await screen.findByText(/보내지 않았습니다/)).toBeOnTheScreen();
  expect(app.requestsTo(sendNotice)).toMatchObject([
    { body: { recipients: [{ phone: "01000000003" }], expectedText: expect.stringContaining("홍영희 모친상") } },
  ]);
});

test("a draft asks to be published first", async () => {
  await open({ ...NOTICE, state: "draft" });
  expect(await screen.findByText("부고를 먼저 게시해 주세요")).toBeOnTheScreen();
});

test("an archived hall shows what was sent, and offers no retry", async () => {
  await open(NOTICE, { status: "archived" });
  expect(await screen.findByText(FAILED.error)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /다시 보내기/ })).toBeNull();
});
