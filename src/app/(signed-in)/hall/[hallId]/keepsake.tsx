export { KeepsakeScreen as default } from "@/features/condolences";
