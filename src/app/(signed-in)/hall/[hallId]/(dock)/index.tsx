export { HallHomeScreen as default } from "@/features/halls";
