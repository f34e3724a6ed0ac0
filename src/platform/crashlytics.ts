import Constants from "expo-constants";

export type Recorder = (error: Error) => void;

/** Null in a build that was made without Firebase's config files, where its native code is not linked. */
export function openCrashlytics(scrub: (error: unknown) => Error): Recorder | null {
  const platforms: unknown = Constants.expoConfig?.extra?.crashlytics;
  if (!Array.isArray(platforms) || !platforms.includes(process.env.EXPO_OS)) return null;

  /* eslint-disable @typescript-eslint/no-require-imports -- importing them throws where they are not linked */
  const { getApp } = require("@react-native-firebase/app") as typeof import("@react-native-firebase/app");
  const sdk = require("@react-native-firebase/crashlytics") as typeof import("@react-native-firebase/crashlytics");
  /* eslint-enable @typescript-eslint/no-require-imports */
  const crashlytics = sdk.getCrashlytics(getApp());

  // The SDK has just installed its own handler for uncaught errors, which would send their messages as they are.
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => handle(scrub(error), fatal));
  return (error) => sdk.recordError(crashlytics, error);
}
