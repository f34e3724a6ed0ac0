import { useTranslation } from "react-i18next";
import { Screen } from "@/components";

export function SignInScreen() {
  const { t } = useTranslation("sign-in");
  return <Screen title={t("title")} />;
}
