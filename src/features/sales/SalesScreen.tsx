import { useTranslation } from "react-i18next";
import { Screen } from "@/components";

export function SalesScreen() {
  const { t } = useTranslation("sales");
  return <Screen title={t("title")} />;
}
