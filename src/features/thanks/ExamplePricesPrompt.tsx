import { listGiftItems } from "@memorial/domain";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components";
import { useResource } from "@/services";

/** Tells staff, until they have set their own prices, that families can order gifts at the example ones. */
export function ExamplePricesPrompt() {
  const { t } = useTranslation("thanks");
  const gifts = useResource(listGiftItems, {}, { scope: "gifts", offline: true }).data?.items ?? [];
  const count = gifts.filter((gift) => gift.examplePrice).length;
  if (count === 0) return null;
  return (
    <Banner
      tone="attention"
      message={t("example.onSale", { count })}
      actions={[{ label: t("example.open"), onPress: () => router.push("/catalogue") }]}
    />
  );
}
