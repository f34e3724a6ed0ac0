export { HallHistoryScreen as default } from "@/features/halls";
