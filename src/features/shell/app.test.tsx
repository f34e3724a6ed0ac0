import {
  DONE,
  getAlerts,
  getHall,
  getInstallation,
  getMe,
  listHalls,
  savePushToken,
  wholeList,
} from "@memorial/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";
import { pushGateway } from "@/services/push";
import { startSession, useSessionStore } from "@/state";
import { aHall, anInstallation, aUser, cannedServer, HALL_ID } from "@/test";

jest.mock("@/platform/fonts", () => ({ useFontsSettled: () => true }));

// The router loads, and a first run compiles, every screen inside the test.
jest.setTimeout(300_000);

const OTHER = aHall({ id: "44444444-4444-4444-8444-444444444444", deceasedName: "성춘향", room: "2호실" });

it("starts from the keychain at a link, follows an alert to another hall, and goes back", async () => {
  const user = aUser({ role: "admin" });
  cannedServer([
    [getMe, user],
    [getInstallation, anInstallation()],
    [getAlerts, { alerts: [], latest: 0 }],
    [savePushToken, DONE],
    [listHalls, wholeList([OTHER, aHall()])],
    [getHall, ({ path }) => ({ ...(path.includes(OTHER.id) ? OTHER : aHall()), standing: "admin" })],
  ]);
  await startSession({ token: "token", role: "admin", user });
  useSessionStore.setState({ session: null });
  const backListeners = jest.spyOn(BackHandler, "addEventListener");

  const app = renderRouter("src/app", { initialUrl: `/hall/${HALL_ID}/video` });
  expect(await screen.findByText("故 홍길동 · 1호실")).toBeOnTheScreen();

  act(() => pushGateway.simulate({ hallId: OTHER.id, alert: "gift_delivered", deceasedName: "성춘향", room: "2호실" }));
  fireEvent.press(screen.getByText("보기"));
  expect(await screen.findByText("故 성춘향 · 2호실")).toBeOnTheScreen();
  expect(app.getPathname()).toBe(`/hall/${OTHER.id}/deliveries`);

  if (Platform.OS === "android") act(() => void backListeners.mock.calls.findLast(([, goBack]) => goBack()));
  else fireEvent.press(screen.getByRole("button", { name: "뒤로" }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(app.getPathname()).toBe("/halls");
});
