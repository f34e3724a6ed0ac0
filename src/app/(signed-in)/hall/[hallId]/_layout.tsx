export { HallLayout as default } from "@/features/shell";
