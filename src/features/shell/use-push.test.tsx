import { DONE, savePushToken } from "@memorial/domain";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { AppState } from "react-native";
import { pushGateway } from "@/services/push";
import { HALL_ID, renderScreen } from "@/test";
import { usePush } from "./use-push";

function Listener() {
  usePush();
  return null;
}

const listen = () => renderScreen(<Listener />, { answers: [[savePushToken, DONE]] });

const HALL = { hallId: HALL_ID, deceasedName: "홍길동", room: "1호실" };

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
});

it("gives the server this device's token", async () => {
  const app = await listen();
  await waitFor(() => expect(app.requestsTo(savePushToken)).toHaveLength(1));
  expect(app.requestsTo(savePushToken)[0].body).toEqual({ token: await pushGateway.register() });
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
});

it("has no token, and does not ask again, once notifications were refused", async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: "denied", granted: false, canAskAgain: false });
  expect(await pushGateway.register()).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  ["new_condolence", "새 조문 메시지가 도착했습니다.", "condolences"],
  ["video_ready", "추모 영상이 완성되었습니다.", "video"],
  ["gift_delivered", "답례품이 배송되었습니다.", "deliveries"],
])("shows %s under its hall's name, and a tap opens its screen", async (alert, message, name) => {
  const app = await listen();
  act(() => pushGateway.simulate({ ...HALL, alert }));
  expect(screen.getByText(`故 홍길동 · 1호실 ${message}`)).toBeOnTheScreen();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText("보기"));
  expect(app.pathname()).toBe(`/hall/${HALL_ID}/${name}`);
});

it("posts a system notification in the background, whose tap opens the screen", async () => {
  const app = await listen();
  AppState.currentState = "background";
  await act(async () => pushGateway.simulate({ ...HALL, alert: "video_ready" }));
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.content.body).toBe("추모 영상이 완성되었습니다.");

  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => tap({ notification: { request } }));
  expect(app.pathname()).toBe(`/hall/${HALL_ID}/video`);
});
