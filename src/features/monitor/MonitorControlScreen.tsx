import { useTranslation } from "react-i18next";
import { Screen } from "@/components";

export function MonitorControlScreen() {
  const { t } = useTranslation("monitor");
  return <Screen title={t("title")} />;
}
