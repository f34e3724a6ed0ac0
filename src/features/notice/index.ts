export { NoticeEditorScreen } from "./NoticeEditorScreen";
export { HistoryScreen } from "./HistoryScreen";
export { AccountHistoryScreen } from "./accounts/AccountHistoryScreen";
