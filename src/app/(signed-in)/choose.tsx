export { ChooseHallScreen as default } from "@/features/halls";
