import type { openCrashlytics as onPhone } from "./crashlytics";

export const openCrashlytics: typeof onPhone = () => null;
