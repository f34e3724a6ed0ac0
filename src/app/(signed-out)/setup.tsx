export { SetupScreen as default } from "@/features/settings";
