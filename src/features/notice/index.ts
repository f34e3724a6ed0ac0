export { NoticeEditorScreen } from "./NoticeEditorScreen";
export { HistoryScreen } from "./HistoryScreen";
