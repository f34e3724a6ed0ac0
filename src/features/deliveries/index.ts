export { DeliveryTrackerScreen } from "./DeliveryTrackerScreen";
