export { NoticeEditorScreen } from "./NoticeEditorScreen";
export { AccountHistoryScreen } from "./accounts/AccountHistoryScreen";
