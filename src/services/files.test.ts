import { createHall, Refusal } from "@memorial/domain";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { fetch } from "expo/fetch";
import { File, UploadType } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import "@/test";
import { downloadAndShare, upload } from "./files";

let mockTask;

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.spyOn(File.prototype, "createUploadTask").mockImplementation((url, options) => ({
  uploadAsync: () =>
    new Promise((finish, fail) => {
      mockTask = { url, options, finish };
      options.signal.addEventListener("abort", () => fail(new Error("aborted")));
    }),
}));

const start = (options = {}) =>
  upload(createHall, { file: { uri: "file:///clip.mp4" }, ...options }).catch((error) => error);

beforeEach(() => jest.useFakeTimers());

it("lets a slow upload take as long as it keeps moving", async () => {
  const onProgress = jest.fn();
  const result = start({ fields: { order: 3, caption: undefined }, onProgress });
  for (let bytesSent = 1; bytesSent <= 50; bytesSent++) {
    await jest.advanceTimersByTimeAsync(14_000);
    mockTask.options.onProgress({ bytesSent, totalBytes: 50 });
  }
  mockTask.finish({ status: 201, body: '{"id":"new"}' });
  expect(await result).toEqual({ id: "new" });
  expect(mockTask.options.uploadType).toBe(UploadType.MULTIPART);
  expect(mockTask.options.parameters).toStrictEqual({ order: "3" });
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

it("times out after 15 s without progress", async () => {
  const result = start();
  mockTask.options.onProgress({ bytesSent: 1, totalBytes: 50 });
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toMatchObject({ code: "timedOut", retryable: true });
});

it("does not count the time that the app spent suspended as a stall", async () => {
  const result = start();
  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(14_000);
  expect(mockTask.options.signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await result).toMatchObject({ code: "timedOut" });
});

it("writes a download to disk piece by piece, under a name that Android can open, and shares it", async () => {
  const pieces = ["first ", "second"].map((text) => new TextEncoder().encode(text));
  const read = async () => ({ done: pieces.length === 0, value: pieces.shift() });
  const headers = new Map([["content-type", "video/mp4"]]);
  fetch.mockResolvedValueOnce({ ok: true, headers, body: { getReader: () => ({ read }) } });
  await downloadAndShare("/files/film", "[故] 홍길동.mp4");
  const [uri, options] = shareAsync.mock.lastCall;
  expect(decodeURI(uri)).toMatch(/\/downloads\/_故_ 홍길동\.mp4$/);
  expect(new File(uri).textSync()).toBe("first second");
  expect(options).toEqual({ mimeType: "video/mp4" });
});

it("tells a refusal, a cancellation and being offline apart", async () => {
  const refused = start();
  const tooLarge = new Refusal(413, "too_large", { ko: "너무 큽니다.", en: "Too large." });
  mockTask.finish({ status: 413, body: JSON.stringify(tooLarge.toBody("ko")) });
  expect(await refused).toMatchObject({ status: 413, message: "너무 큽니다." });

  const controller = new AbortController();
  const cancelled = start({ signal: controller.signal });
  controller.abort();
  expect(await cancelled).toMatchObject({ code: "cancelled" });

  onlineManager.setOnline(false);
  expect(await start()).toMatchObject({ code: "offline" });
});
