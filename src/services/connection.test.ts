import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";
import "@/test";
import { isOnline, watchConnection } from "./connection";

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const hear = (isConnected) => addNetworkStateListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

let stop;
beforeEach(() => {
  jest.useFakeTimers();
  stop = watchConnection();
});
afterEach(() => stop());

it("counts a network with no way out as a connection, and prefers an event to an earlier question", async () => {
  hear(false);
  await pass();
  expect(isOnline()).toBe(false);
  hear(true);
  expect(isOnline()).toBe(true);
});

it("asks again on coming back to the screen", async () => {
  hear(false);
  AppState.addEventListener.mock.lastCall[1]("active");
  await pass();
  expect(isOnline()).toBe(true);
});

it("finds a network that came back with no event, then stops asking", async () => {
  hear(false);
  getNetworkStateAsync.mockClear();
  await pass(60_000);
  expect(isOnline()).toBe(true);
  expect(getNetworkStateAsync).toHaveBeenCalledTimes(1);
});
