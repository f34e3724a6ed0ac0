export { HistoryScreen as default } from "@/features/notice";
