export { HallDockLayout as default } from "@/features/shell";
