import { useTranslation } from "react-i18next";
import { Screen } from "@/components";

export function SetupScreen() {
  const { t } = useTranslation("sign-in");
  return <Screen title={t("title")} />;
}
