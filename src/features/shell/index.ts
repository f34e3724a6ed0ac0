export { OfficeLayout, SignedInLayout, SignedOutLayout } from "./AccountLayouts";
export { HallDockLayout, HallLayout } from "./HallLayouts";
export { Landing } from "./Landing";
export { RootLayout } from "./RootLayout";
export { CrashScreen } from "./CrashScreen";
