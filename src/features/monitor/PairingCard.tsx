import { createPairCode, formatTime, formatWon, seoulTime, type Monitor } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { ActionError, Button, Card, CodeCells, Column, confirm, Text } from "@/components";
import { useLanguage } from "@/locales";
import { refresh, useAction } from "@/services";
import { useHallId } from "@/state";

export function PairingCard({ monitor: { pairing, priceDue, displayUrl, displays } }: { monitor: Monitor }) {
  const { t } = useTranslation("monitor");
  const id = useHallId();
  const language = useLanguage();
  const create = useAction(createPairCode, { scope: [id, "monitor"], onError: () => void refresh([id, "monitor"]) });

  async function getCode() {
    const price = formatWon(priceDue, language);
    const question = {
      title: t("price.title", { price }),
      message: t("price.message"),
      confirmLabel: t("price.confirm"),
    };
    if (priceDue === 0 || (await confirm(question)))
      await create.run({ params: { id }, body: { expectedPrice: priceDue } });
  }

  return (
    <Card>
      <Column>
        <Text>{t("howTo")}</Text>
        <Text variant="label" selectable>
          {displayUrl}
        </Text>
        {pairing && (
          <CodeCells
            label={t("code")}
            value={pairing.pairCode}
            hint={t("validUntil", { time: formatTime(seoulTime(pairing.expiresAt), language) })}
          />
        )}
        <ActionError action={create} />
        <Button
          variant={pairing || displays.length > 0 ? "secondary" : "primary"}
          label={t(pairing ? "newCode" : "getCode")}
          busy={create.busy}
          onPress={getCode}
        />
      </Column>
    </Card>
  );
}
