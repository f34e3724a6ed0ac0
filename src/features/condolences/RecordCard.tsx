import { CONDOLENCE_KINDS, formatInstant, formatPhone, seoulDay } from "@memorial/domain";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, CheckboxRow, Column, IconButton, Inline, PendingMark, Row, StatusPill, Text } from "@/components";
import { useLanguage } from "@/locales";
import { space } from "@/theme/tokens";
import type { ShownRecord } from "./records";

export function useTimeOf({ createdAt }: ShownRecord): string {
  const [thisYear] = seoulDay(new Date()).split("-");
  return formatInstant(createdAt, useLanguage(), { withYear: !seoulDay(createdAt).startsWith(`${thisYear}-`) });
}

function RecordMarks({ record, fresh }: { record: ShownRecord; fresh?: boolean }) {
  const { t } = useTranslation("condolences");
  const language = useLanguage();
  return (
    <Inline wrap gap="xs">
      {record.pending && <PendingMark />}
      {fresh && <StatusPill tone="progress" label={t("marks.fresh")} />}
      {record.kind !== "message" && (
        <StatusPill
          icon={record.kind === "inperson" ? "walk-outline" : "mail-outline"}
          label={CONDOLENCE_KINDS[record.kind][language]}
        />
      )}
      {record.hidden && <StatusPill tone="attention" icon="eye-off-outline" label={t("marks.hidden")} />}
      {record.familyOnly && <StatusPill icon="lock-closed-outline" label={t("marks.familyOnly")} />}
      {record.thanked && <StatusPill tone="good" icon="checkmark" label={t("marks.thanked")} />}
    </Inline>
  );
}

interface RecordCardProps {
  record: ShownRecord;
  fresh: boolean;
  checked: boolean;
  /** Left out where thanks can't be sent. */
  onChoose?: (records: ShownRecord[], checked: boolean) => void;
  onOpen: (record: ShownRecord) => void;
}

export const RecordCard = memo(function RecordCard({ record, fresh, checked, onChoose, onOpen }: RecordCardProps) {
  const { t } = useTranslation("condolences");
  const { kind, name, relation, phone, body, unsent } = record;
  const person = {
    title: name,
    subtitle: [relation, kind !== "message" && phone && formatPhone(phone)].filter(Boolean).join(" · "),
    action: !unsent && (
      <IconButton
        variant="quiet"
        icon="ellipsis-horizontal"
        label={t("more", { name })}
        onPress={() => onOpen(record)}
        style={styles.more}
      />
    ),
  };
  return (
    <Card shape="tile" selected={checked} testID="condolence" style={styles.card}>
      {onChoose && !unsent ? (
        <CheckboxRow {...person} checked={checked} onChange={(now) => onChoose([record], now)} />
      ) : (
        <Row {...person} />
      )}
      <Column gap="sm">
        {!!body && (
          <Text variant={record.byGuest ? "body" : "secondary"} tone={record.hidden ? "tertiary" : undefined}>
            {body}
          </Text>
        )}
        <Inline wrap spread>
          <Text variant="caption" tone="tertiary">
            {useTimeOf(record)}
          </Text>
          <RecordMarks record={record} fresh={fresh} />
        </Inline>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, paddingBottom: space.lg, gap: 0 },
  more: { marginRight: -space.md },
});
