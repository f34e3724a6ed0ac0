import { createVideo, getVideoPrice, listMedia, listMusic, listVideos, retryVideo, wholeList } from "@memorial/domain";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Linking } from "react-native";
import { sendFile } from "@/platform/file-transfer";
import { refresh } from "@/services";
import { renderScreen, sizeOf, willPick } from "@/test";
import { VideoMakerScreen } from ".";

jest.mock("@/platform/file-transfer");

const photo = { id: "p1", kind: "photo", order: 0, durationSec: null, caption: null, thumbnailUrl: "/t.jpg" };
const render = (items = [], videos = [], situation = {}) =>
  renderScreen(<VideoMakerScreen />, {
    language: "en",
    answers: [
      [listMedia, wholeList(items)],
      [listVideos, wholeList(videos)],
      [listMusic, wholeList([])],
      [getVideoPrice, { price: 100_000, charged: false }],
    ],
    ...situation,
  });
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

test("denied photo access is explained, with a way to the settings", async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await render();
  await press("Pick photos and videos");
  await press("Open settings");
  expect(openSettings).toHaveBeenCalled();
});

test("a long clip is refused, the photo is resized, and Create waits for its upload", async () => {
  willPick(
    { fileName: "long.mov", type: "video", duration: 90_000 },
    { exif: { DateTimeOriginal: "2019:05:04 13:20:00" } },
  );
  let finishUpload;
  sendFile.mockReturnValueOnce(new Promise((resolve) => (finishUpload = resolve)));
  const app = await render();
  app.answer(createVideo, {});
  await press("Pick photos and videos");
  expect(await screen.findByText(/long\.mov: Videos can be up to 60 seconds/)).toBeOnTheScreen();
  expect(await screen.findByText(/Adds ₩100,000 to the funeral bill/)).toBeOnTheScreen();
  await press("Create");
  expect(await screen.findByText("Uploading · 1 left")).toBeOnTheScreen();
  expect(app.requestsTo(createVideo)).toEqual([]);
  expect(sendFile.mock.calls).toMatchObject([[{ fields: { takenAt: "2019-05-04T04:20:00.000Z" } }]]);
  expect(sizeOf(sendFile.mock.lastCall[0].file.uri)).toEqual({ width: 1920, height: 2560 });

  const stored = { ...photo, hallId: app.hall.id };
  app.answer(listMedia, wholeList([stored]));
  app.answer(getVideoPrice, { price: 150_000, charged: false });
  await act(() => refresh());
  finishUpload({ status: 201, text: JSON.stringify(stored) });
  await waitFor(() =>
    expect(app.requestsTo(createVideo)).toMatchObject([
      { body: { itemIds: ["p1"], musicId: "quiet-morning", expectedPrice: 100_000 } },
    ]),
  );
});

test("a failure gives its reason and a retry", async () => {
  const failed = { id: "v1", state: "failed", musicId: "arirang", error: "Item 1 (a.jpg): This file is damaged." };
  const app = await render([photo], [failed]);
  expect(await screen.findByText(failed.error)).toBeOnTheScreen();
  await press("Retry");
  await waitFor(() => expect(app.requestsTo(retryVideo)).toHaveLength(1));
});

test("an archived hall's video plays, and nothing can be changed", async () => {
  const ready = { id: "v1", state: "ready", musicId: "arirang", durationSec: 12, url: "/v.mp4", itemsOutdated: true };
  await render([photo], [ready], { hall: { status: "archived" } });
  expect(await screen.findByRole("button", { name: "Play the memorial video" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Create|Add more|Set as/ })).toBeNull();
});
