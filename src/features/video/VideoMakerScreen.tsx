import { useTranslation } from "react-i18next";
import { Screen } from "@/components";

export function VideoMakerScreen() {
  const { t } = useTranslation("video");
  return <Screen title={t("title")} />;
}
