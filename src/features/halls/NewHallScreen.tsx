import { useTranslation } from "react-i18next";
import { Screen } from "@/components";

export function NewHallScreen() {
  const { t } = useTranslation("halls");
  return <Screen title={t("title")} />;
}
