export { NewHallScreen as default } from "@/features/halls";
