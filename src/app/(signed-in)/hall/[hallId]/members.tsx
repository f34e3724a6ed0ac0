export { MembersScreen as default } from "@/features/halls";
