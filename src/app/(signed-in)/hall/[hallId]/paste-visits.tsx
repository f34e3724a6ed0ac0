export { PasteVisitsScreen as default } from "@/features/condolences";
