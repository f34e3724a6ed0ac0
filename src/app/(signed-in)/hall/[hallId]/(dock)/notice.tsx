export { NoticeEditorScreen as default } from "@/features/notice";
