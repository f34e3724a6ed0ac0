import { useTranslation } from "react-i18next";
import { Screen } from "@/components";

export function NoticeEditorScreen() {
  const { t } = useTranslation("notice");
  return <Screen title={t("title")} />;
}
