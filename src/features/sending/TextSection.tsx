import {
  formatPhone,
  LIMITS,
  sendTestNotice,
  subjectOf,
  type CarrierText,
  type Notice,
  type Sender,
  type SendingSummary,
} from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { ActionError, Banner, Button, Card, SectionHeader, Text } from "@/components";
import { useAction } from "@/services";
import { useHall, useUser } from "@/state";
import { TextPreview } from "./TextPreview";

interface TextSectionProps {
  notice: Notice;
  sender: Sender;
  text: CarrierText;
  test: SendingSummary["test"];
}

/** The text exactly as it will arrive, and a way to try it on one's own phone. */
export function TextSection({ notice, sender, text, test }: TextSectionProps) {
  const { t } = useTranslation("sending");
  const { id } = useHall();
  const phone = formatPhone(useUser()?.phone ?? "");
  const sendTest = useAction(sendTestNotice, { scope: [id, "sends"] });
  const changes = text.changes.map(({ from, to }) => `${from} → ${to || t("text.dropped")}`).join(", ");
  const needsSex = notice.sex === null && subjectOf(sender.relation, null) !== subjectOf(sender.relation, "male");
  return (
    <>
      <SectionHeader title={t("text.title")} />
      <Card>
        <TextPreview text={text.text} />
        <Text variant="secondary">{t("text.size", { bytes: text.bytes, most: LIMITS.textBytes.long })}</Text>
        {changes !== "" && <Banner tone="attention" message={t("text.changed", { changes })} />}
        {needsSex && <Banner message={t("sender.needsSex")} />}
        <Button
          variant="secondary"
          icon="phone-portrait-outline"
          label={t("text.test")}
          busy={sendTest.busy}
          onPress={() => sendTest.run({ params: { id }, body: { sender } })}
        />
        <ActionError action={sendTest} />
        {test?.status === "queued" && <Banner tone="progress" message={t("text.testQueued", { phone })} />}
        {test?.status === "sent" && <Banner tone="good" message={t("text.testSent", { phone })} />}
        {!!test?.error && <Banner tone="bad" message={test.error} />}
      </Card>
    </>
  );
}
