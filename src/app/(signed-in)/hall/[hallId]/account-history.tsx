export { AccountHistoryScreen as default } from "@/features/notice";
