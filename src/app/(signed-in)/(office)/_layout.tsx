export { OfficeLayout as default } from "@/features/shell";
