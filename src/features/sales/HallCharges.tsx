import { getHallCharges } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { Text } from "@/components";
import { useResource } from "@/services";
import { useHallId } from "@/state";
import { ChargeFigures } from "./ChargeFigures";

/** What the open hall has put on the funeral bill so far. The family sees it too. */
export function HallCharges() {
  const { t } = useTranslation("sales");
  const id = useHallId();
  const { data: charges } = useResource(getHallCharges, { params: { id } }, { scope: [id, "hall"], offline: true });
  if (!charges) return null;
  return (
    <ChargeFigures title={t("charges.title")} charges={charges}>
      <Text variant="secondary" center>
        {t("charges.note")}
      </Text>
    </ChargeFigures>
  );
}
