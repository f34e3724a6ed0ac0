export { MonitorControlScreen } from "./MonitorControlScreen";
