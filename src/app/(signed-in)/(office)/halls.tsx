export { HallListScreen as default } from "@/features/halls";
