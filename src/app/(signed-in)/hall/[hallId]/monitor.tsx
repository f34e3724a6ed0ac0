export { MonitorControlScreen as default } from "@/features/monitor";
