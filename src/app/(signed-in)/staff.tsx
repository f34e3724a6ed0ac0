export { StaffScreen as default } from "@/features/settings";
