import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { sendFile } from "@/platform/file-transfer";
import { HALL_ID, renderScreen, sizeOf, willPick } from "@/test";
import { EditorContext } from "../editor";
import { PortraitField } from "./PortraitField";

jest.mock("@/platform/file-transfer");

const notice = { hallId: HALL_ID, portraitUrl: null };
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

async function choose(asset) {
  sendFile.mockReset().mockResolvedValue({ status: 200, text: JSON.stringify(notice) });
  const [picked] = willPick(asset);
  await renderScreen(
    <EditorContext value={{ notice, readOnly: false }}>
      <PortraitField />
    </EditorContext>,
  );
  await press("사진 고르기");
  return picked;
}

async function sentUri() {
  await waitFor(() => expect(sendFile).toHaveBeenCalled());
  return sendFile.mock.lastCall[0].file.uri;
}

it("crops and resizes a portrait, with no permission asked", async () => {
  await choose({ width: 8064, height: 6048 });
  await press("저장");
  expect(sizeOf(await sentUri())).toEqual({ width: 720, height: 960 });
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it("leaves a photo that the phone can't read for the server to crop", async () => {
  const { uri } = await choose({ uri: "file:///mock/cache/unreadable.dng" });
  expect(await sentUri()).toBe(uri);
});
