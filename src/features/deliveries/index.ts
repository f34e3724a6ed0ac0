export { DeliveryTrackerScreen } from "./DeliveryTrackerScreen";
export { OrderStatusPill } from "./OrderStatusPill";
