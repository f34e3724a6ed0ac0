import { formatDay, seoulDay, type Hall, type HallStatus, type Language } from "@memorial/domain";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Column, Inline, StatusPill, Text } from "@/components";
import { useLanguage } from "@/locales";
import type { Tone } from "@/theme/tokens";

const STATUS_TONES: Record<HallStatus, Tone> = { active: "good", closed: "progress", archived: "neutral" };

export function HallStatusPill({ status }: { status: HallStatus }) {
  const { t } = useTranslation("halls");
  return <StatusPill tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}

/** The funeral's days, with a year only where it isn't this one. A line breaks between the two, not inside one. */
export function funeralDays({ startDate, endDate }: Pick<Hall, "startDate" | "endDate">, language: Language): string {
  const yearOf = (day: string) => day.slice(0, 4);
  const show = (day: string, impliedBy: string) =>
    formatDay(day, language, { withYear: yearOf(day) !== yearOf(impliedBy) }).replaceAll(" ", "\u00A0");
  const start = show(startDate, seoulDay(Date.now()));
  return startDate === endDate ? start : `${start}\u00A0– ${show(endDate, startDate)}`;
}

export function HallCard({ hall }: { hall: Hall }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card shape="tile" testID="hall-card" onPress={() => router.push(`/hall/${hall.id}`)}>
      <Column gap="xs">
        <Inline wrap spread>
          <Text variant="heading" style={styles.name}>
            {t("deceased", { name: hall.deceasedName })}
          </Text>
          <HallStatusPill status={hall.status} />
        </Inline>
        <Column gap="none">
          <Text>{hall.room}</Text>
          <Text variant="secondary">{funeralDays(hall, language)}</Text>
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
