import { useTranslation } from "react-i18next";
import { Screen } from "@/components";

export function ThanksScreen() {
  const { t } = useTranslation("thanks");
  return <Screen title={t("title")} />;
}
