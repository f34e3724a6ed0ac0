import { createHall, Refusal } from "@memorial/domain";
import { onlineManager } from "@tanstack/react-query";
import { UploadType } from "expo-file-system";
import "@/test";
import { upload } from "./files";

let mockTask;

jest.mock("expo-file-system", () => ({
  UploadType: { MULTIPART: 1 },
  File: class {
    createUploadTask = (url, options) => ({
      uploadAsync: () =>
        new Promise((finish, fail) => {
          mockTask = { url, options, finish };
          options.signal.addEventListener("abort", () => fail(new Error("aborted")));
        }),
    });
  },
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
