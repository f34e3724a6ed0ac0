export { ThanksScreen } from "./ThanksScreen";
