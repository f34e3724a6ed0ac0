import { listMedia, serverFault, wholeList } from "@memorial/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { sendFile } from "@/platform/file-transfer";
import { pickMedia } from "@/services";
import { endSession, useSessionStore } from "@/state";
import { aUser, cannedServer, HALL_ID, willPick } from "@/test";
import { useUploadStore } from "./upload-store";
import { addUploads, openUploads } from "./uploader";

jest.mock("@/platform/file-transfer");

const STORED = { status: 201, text: JSON.stringify({ id: "item", hallId: HALL_ID, kind: "photo" }) };
const FAILED = { status: 500, text: JSON.stringify(serverFault().toBody("ko")) };

const pass = () => jest.advanceTimersByTimeAsync(0);
const uploads = () => useUploadStore.getState().uploads;
const sentFile = () => sendFile.mock.lastCall[0].file;
const exists = ({ uri }) => new File(uri).exists;

async function picked(asset = {}) {
  willPick(asset);
  const [media] = await pickMedia(1);
  return { id: media.uri, userId: aUser().id, hallId: HALL_ID, kind: "photo", order: 0, media, state: "waiting" };
}

async function send(asset) {
  const entry = await picked(asset);
  addUploads([entry]);
  await pass();
  return entry.media;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  cannedServer([[listMedia, wholeList([])]]);
  sendFile.mockResolvedValue(STORED);
  useSessionStore.setState({ session: { token: "token", user: aUser() } });
});

it("goes on after a restart, asks again for a file that the system has cleared, and drops another person's", async () => {
  const kept = { ...(await picked({ type: "video" })), state: "sending" };
  const cleared = await picked({ fileName: "cleared.jpg" });
  const others = { ...(await picked()), userId: "someone-else" };
  new File(cleared.media.uri).delete();
  await AsyncStorage.setItem("uploads", JSON.stringify({ version: 0, state: { uploads: [kept, cleared, others] } }));
  await openUploads();
  await pass();
  expect(sendFile.mock.calls).toMatchObject([[{ file: { uri: kept.media.uri } }]]);
  expect(uploads()).toMatchObject([{ state: "refused", reason: expect.stringContaining("cleared.jpg") }]);
  expect(exists(others.media)).toBe(false);
});

it("resizes once, tries again on coming back to the screen, and leaves no copy behind", async () => {
  await openUploads();
  sendFile.mockResolvedValueOnce(FAILED);
  const original = await send();
  expect(uploads()).toMatchObject([{ state: "interrupted" }]);

  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await pass();
  expect(sendFile).toHaveBeenCalledTimes(2);
  expect(ImageManipulator.manipulate).toHaveBeenCalledTimes(1);
  expect([exists(original), exists(sentFile())]).toEqual([false, false]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it("leaves a 200 MP photo to the server, and keeps a PNG's transparency", async () => {
  const huge = await send({ width: 16_320, height: 12_240 });
  expect(sentFile().uri).toBe(huge.uri);
  await send({ mimeType: "image/png" });
  expect(sentFile()).toMatchObject({ mimeType: "image/png", uri: expect.stringMatching(/\.png$/) });
});

it("stops and forgets its uploads at sign-out", async () => {
  await openUploads();
  sendFile.mockImplementation(({ signal }) => new Promise((_, fail) => signal.addEventListener("abort", fail)));
  await send();
  await endSession();
  await pass();
  expect(sendFile.mock.lastCall[0].signal.aborted).toBe(true);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it("says what to do when the picker can't copy a file", async () => {
  launchImageLibraryAsync.mockRejectedValueOnce(new Error("PHPhotosErrorDomain error 3164"));
  await expect(pickMedia(1)).rejects.toMatchObject({ message: expect.stringContaining("저장 공간") });
});
