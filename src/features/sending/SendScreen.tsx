import { useTranslation } from "react-i18next";
import { Screen } from "@/components";

export function SendScreen() {
  const { t } = useTranslation("sending");
  return <Screen title={t("title")} />;
}
