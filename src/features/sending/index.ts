export { SendScreen } from "./SendScreen";
