import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";
import { reportError, startCrashReports, withoutPersonalData } from "./crash-reports";

jest.mock("@react-native-firebase/app", () => ({ getApp: () => "app" }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(() => "sdk"),
  recordError: jest.fn(),
}));
jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));

const PERSONAL = '홍길동 010-1234-5678 kim@example.com https://example.com/g/token "Rest in peace"';

it("keeps the cause and the frames, and nothing personal", () => {
  const report = withoutPersonalData(new TypeError(`Cannot read 'name' of ${PERSONAL}`));
  expect(report).toMatchObject({ name: "TypeError", message: "Cannot read 'name' of * * * * *" });
  expect(report.stack).toContain("crash-reports.test");
  expect(report.stack).not.toMatch(/홍길동|5678|example|peace/);
  expect(withoutPersonalData(PERSONAL).message).toBe("A string was thrown");
});

it("leaves Firebase alone in a build without its config file", () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => undefined);
  Constants.expoConfig.extra.crashlytics = [];
  startCrashReports();
  reportError(new Error("fault"));
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(logged).toHaveBeenCalledTimes(1);
});

it("scrubs both non-fatal errors and crashes on their way to Crashlytics", () => {
  const sdkHandler = jest.fn();
  let handler = sdkHandler;
  global.ErrorUtils = { getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next) };
  Constants.expoConfig.extra.crashlytics = ["ios", "android"];
  startCrashReports();

  reportError(new Error("No row for 01012345678"));
  expect(recordError).toHaveBeenCalledWith("sdk", expect.objectContaining({ message: "No row for *" }));
  handler(new Error("No row for 홍길동"), true);
  expect(sdkHandler).toHaveBeenCalledWith(expect.objectContaining({ message: "No row for *" }), true);
});

it("reports a rejection that nothing handled, which Hermes tracks by itself", () => {
  const enablePromiseRejectionTracker = jest.fn();
  global.HermesInternal = { enablePromiseRejectionTracker };
  jest.replaceProperty(global, "__DEV__", false);
  Constants.expoConfig.extra.crashlytics = ["ios", "android"];
  startCrashReports();
  jest.restoreAllMocks();

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, new Error("Lost 홍길동"));
  expect(recordError).toHaveBeenLastCalledWith("sdk", expect.objectContaining({ message: "Lost *" }));
});
