export { DeliveryTrackerScreen as default } from "@/features/deliveries";
