export { HallDetailsScreen as default } from "@/features/halls";
