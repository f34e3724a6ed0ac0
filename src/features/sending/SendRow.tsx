import { formatInstant, formatPhone, type NoticeSend, type NoticeSendStatus } from "@memorial/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Column, Row, StatusPill, Text } from "@/components";
import { useLanguage } from "@/locales";
import { space, type Tone } from "@/theme/tokens";

const TONES: Record<NoticeSendStatus, Tone> = { queued: "progress", sent: "good", failed: "bad", invalid: "bad" };

/** A send, or an entry of the list that was left out as invalid. */
export type Result = Pick<NoticeSend, "id" | "phone" | "name" | "status" | "error"> & Partial<NoticeSend>;

export function SendRow({ result, action }: { result: Result; action?: ReactNode }) {
  const { t } = useTranslation(["sending", "recipients"]);
  const language = useLanguage();
  const { name, status, error, kind, senderName, sentAt } = result;
  const number = formatPhone(result.phone);
  const details = [
    kind === "correction" && t("results.correction"),
    senderName && t("results.by", { name: senderName }),
    sentAt && formatInstant(sentAt, language),
  ].filter(Boolean);
  return (
    <Card rows shape="tile" testID="send-result">
      <Column gap="none">
        <Row
          title={name || number || t("recipients:noName")}
          subtitle={name && number}
          trailing={<StatusPill tone={TONES[status]} label={t(`status.${status}`)} />}
        />
        <Column gap="sm" style={(error || details.length > 0) && styles.below}>
          {details.length > 0 && <Text variant="caption">{details.join(" · ")}</Text>}
          {!!error && (
            <Text variant="secondary" tone="error">
              {status === "invalid" ? t("results.notSent", { reason: error }) : error}
            </Text>
          )}
          {action}
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ below: { marginTop: -space.sm, paddingBottom: space.md } });
