export { CondolencesScreen as default } from "@/features/condolences";
