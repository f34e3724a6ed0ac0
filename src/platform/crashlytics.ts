import Constants from "expo-constants";

export type Recorder = (error: Error) => void;

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: true;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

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
  const record: Recorder = (error) => sdk.recordError(crashlytics, error);

  // The SDK watches a Promise polyfill that Hermes doesn't use. In development React Native shows these itself.
  const onUnhandled = (_id: number, reason: unknown) => record(scrub(reason));
  const { HermesInternal } = globalThis as { HermesInternal?: Hermes };
  if (!__DEV__) HermesInternal?.enablePromiseRejectionTracker?.({ allRejections: true, onUnhandled });
  return record;
}
