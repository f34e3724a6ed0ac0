export { ThanksScreen as default } from "@/features/thanks";
