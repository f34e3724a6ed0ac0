import { describe, expect, test } from "vitest";
import { deviceOf, doubtAboutDates, formatOfficePhone, identifierSchema, mergeFacts, nextStepFor } from "../src";

const facts = { deceasedName: "홍길동", room: "1호실", startDate: "2027-01-05", endDate: "2027-01-07" };

test("the edit that was made last wins, fact by fact, whichever arrives first", () => {
  const early = { at: "2027-01-05T01:00:00.000Z", userId: "a" };
  const late = { at: "2027-01-05T02:00:00.000Z", userId: "b" };
  const { after } = mergeFacts({ ...facts, factEdits: {} }, { room: "2호실" }, late);
  expect(mergeFacts(after, { room: "3호실", deceasedName: "홍길순" }, early)).toMatchObject({
    after: { room: "2호실", deceasedName: "홍길순", factEdits: { room: late, deceasedName: early } },
    changed: ["deceasedName"],
    outdated: ["room"],
  });
});

describe("the next step", () => {
  const counts = { noticesSent: 0, messages: 0, visits: 0, thanked: 0, gifts: 0, giftsDelivered: 0 };
  const hall = { ...facts, status: "active", standing: "chief", noticeState: "published", videoState: null };
  const sent = { noticesSent: 3 };
  test.each([
    ["writeNotice", { noticeState: "draft" }, {}],
    ["sendNotice", {}, {}],
    ["makeVideo", {}, { messages: 1 }],
    ["awaitVideo", { videoState: "rendering" }, sent],
    ["retryVideo", { videoState: "failed" }, sent],
    ["attachVideo", { videoState: "ready" }, sent],
    ["readCondolences", { videoState: "ready", noticeHasVideo: true }, sent],
    ["closeHall", { endDate: "2027-01-05", standing: "admin" }, {}],
    ["sendThanks", { endDate: "2027-01-05" }, {}],
    ["trackGifts", { status: "closed" }, { thanked: 2, gifts: 2, giftsDelivered: 1 }],
    ["keepRecords", { status: "archived" }, {}],
  ])("%s", (step, changes, counted) => {
    expect(nextStepFor({ ...hall, ...changes, counts: { ...counts, ...counted } }, "2027-01-06")).toBe(step);
  });
});

test.each([
  ["2027-01-05", "2027-01-11", null],
  ["2027-01-05", "2027-01-12", "long"],
  ["2026-01-06", "2026-01-08", "past"],
  ["2027-02-06", "2027-02-08", "distant"],
])("a funeral from %s to %s raises the doubt %s", (startDate, endDate, doubt) => {
  expect(doubtAboutDates({ startDate, endDate }, "2027-01-06")).toBe(doubt);
});

test.each([
  ["020000000", "02-000-0000"],
  ["+82 2 0000 0000", "02-0000-0000"],
  ["031)000–0000", "031-000-0000"],
  ["0507 0000 0000", "0507-0000-0000"],
  ["15880000", "1588-0000"],
  ["000-0000", null],
])("the office number %s reads as %s", (typed, formatted) => {
  expect(formatOfficePhone(typed)).toBe(formatted);
});

test.each(["", "홍길동", "a@b", "a@b.example\r\nBcc: c@d.example", "a@b.example, c@d.example", "0101234567"])(
  "%j is no identifier",
  (typed) => expect(identifierSchema.safeParse(typed).success).toBe(false),
);

test.each([
  ["Memorial/1 CFNetwork/1568 Darwin/24", "iphone"],
  ["okhttp/4.12.0", "android"],
  ["Mozilla/5.0 (Windows NT 10.0)", "computer"],
  [undefined, "other"],
])("%s is a session on %s", (userAgent, device) => expect(deviceOf(userAgent)).toBe(device));
