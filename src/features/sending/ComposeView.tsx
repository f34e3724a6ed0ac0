import {
  isReachable,
  likelySender,
  LIMITS,
  noticeText,
  type Notice,
  type Recipient,
  type Sender,
  type SendingSummary,
} from "@memorial/domain";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Card, Row, Screen, StatusPill } from "@/components";
import { RecipientPicker, useKept } from "@/features/recipients";
import { useHall, useUser } from "@/state";
import { ConfirmSheet } from "./ConfirmSheet";
import { SenderSheet } from "./SenderSheet";
import { ShareSection } from "./ShareSection";
import { TextSection } from "./TextSection";

const LIMIT = LIMITS.noticeRecipients;

interface ComposeViewProps {
  notice: Notice;
  summary: SendingSummary | undefined;
  recipients: Recipient[];
  onChange: (recipients: Recipient[]) => void;
  onSent: () => void;
  /** Goes under the header. */
  children: ReactNode;
}

export function ComposeView({ notice, summary, recipients, onChange, onSent, children }: ComposeViewProps) {
  const { t } = useTranslation("sending");
  const { id, hall } = useHall();
  const { name = null, phone: ownPhone = "" } = useUser() ?? {};
  const [sheet, setSheet] = useState<"sender" | "confirm">();
  const [chosenSender, chooseSender] = useKept<Sender | null>(`notice-sender:${id}`, null);
  const sender =
    chosenSender ??
    summary?.sender ??
    likelySender(notice, { name, phone: ownPhone, standing: hall?.standing ?? "relative" });
  const text = noticeText(notice, sender, ownPhone);
  const told = useMemo(
    () =>
      new Map(summary?.told.flatMap(({ senderName, phones }) => phones.map((phone) => [phone, senderName] as const))),
    [summary?.told],
  );
  const count = recipients.filter(isReachable).length;
  const untold = recipients.filter(({ phone }) => !told.has(phone));

  function flagIfTold({ phone }: Recipient) {
    const name = told.get(phone);
    return name !== undefined && <StatusPill tone="attention" label={name ? t("toldBy", { name }) : t("told")} />;
  }

  function reviewLabel() {
    if (count === 0) return t("reviewNobody");
    return count > LIMIT ? t("reviewTooMany", { limit: LIMIT }) : t("review", { count });
  }

  const review = (
    <Button label={reviewLabel()} disabled={count === 0 || count > LIMIT} onPress={() => setSheet("confirm")} />
  );
  return (
    <Screen title={t("title")} footer={review}>
      {children}
      <Card rows>
        <Row
          title={t("sender.title")}
          subtitle={!sender.name && !chosenSender ? t("sender.choose") : null}
          value={sender.name ? `${sender.relation} ${sender.name}`.trim() : t("sender.family")}
          onPress={() => setSheet("sender")}
        />
      </Card>
      <RecipientPicker value={recipients} onChange={onChange} limit={LIMIT} renderFlag={flagIfTold} />
      {untold.length < recipients.length && (
        <Banner
          tone="attention"
          message={t("toldSome", { count: recipients.length - untold.length })}
          actions={[{ label: t("removeTold"), onPress: () => onChange(untold) }]}
        />
      )}
      <TextSection {...{ notice, sender, text }} test={summary?.test ?? null} />
      <ShareSection notice={notice} text={text.text} />
      {sheet === "sender" && (
        <SenderSheet {...{ notice, sender }} onChoose={chooseSender} onClose={() => setSheet(undefined)} />
      )}
      <ConfirmSheet
        {...{ recipients, told, sender, onSent }}
        open={sheet === "confirm"}
        text={text.text}
        onClose={() => setSheet(undefined)}
      />
    </Screen>
  );
}
