export { CorrectionBanner } from "./CorrectionBanner";
export { SendScreen } from "./SendScreen";
