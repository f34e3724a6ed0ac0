import { useTranslation } from "react-i18next";
import { Screen } from "@/components";

export function CondolencesScreen() {
  const { t } = useTranslation("condolences");
  return <Screen title={t("title")} />;
}
