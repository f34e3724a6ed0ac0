export { SendScreen as default } from "@/features/sending";
