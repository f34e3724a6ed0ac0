import { useTranslation } from "react-i18next";
import { Screen } from "@/components";

export function DeliveryTrackerScreen() {
  const { t } = useTranslation("deliveries");
  return <Screen title={t("title")} />;
}
