import type { HallDetail } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Chrysanthemum, Column, Inline, Picture, Text, useLargeText } from "@/components";
import { useLanguage } from "@/locales";
import { color, radius, shadow, space, tones } from "@/theme/tokens";
import { funeralDays, HallStatusPill } from "../HallSummary";

export function PortraitCard({ hall }: { hall: HallDetail }) {
  const { t } = useTranslation(["halls", "common"]);
  const language = useLanguage();
  const name = t("common:deceased", { name: hall.deceasedName });
  const stacked = useLargeText();
  return (
    <Card shape="hero">
      <Inline gap="card" style={stacked && styles.stacked}>
        <View style={styles.mount}>
          {hall.portraitUrl ? (
            <Picture
              uri={hall.portraitUrl}
              label={t("home.portrait", { name })}
              placeholder="person-outline"
              style={styles.portrait}
            />
          ) : (
            <View style={[styles.portrait, styles.flower]}>
              <Chrysanthemum size={80} />
            </View>
          )}
        </View>
        <Column gap="sm" grow={!stacked}>
          <HallStatusPill status={hall.status} />
          <Text variant="title" heading={2}>
            {name}
          </Text>
          <Column gap="none">
            <Text>{hall.room}</Text>
            <Text variant="secondary">{funeralDays(hall, language)}</Text>
          </Column>
        </Column>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: "column", alignItems: "stretch" },
  mount: {
    alignSelf: "center",
    ...shadow.raised,
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: color.white,
  },
  portrait: { width: 102, height: 136, borderRadius: radius.field },
  flower: { alignItems: "center", justifyContent: "center", backgroundColor: tones.neutral.fill },
});
