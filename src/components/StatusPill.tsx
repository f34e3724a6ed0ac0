import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, tones, type Tone } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export function StatusPill({ label, tone = "neutral", icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { text, fill, dot } = tones[tone];
  return (
    // The outer row keeps the pill to its own width in a column, and centred in a line.
    <View style={styles.holder}>
      <View style={[styles.pill, { backgroundColor: fill }]}>
        {icon ? <Icon name={icon} size={14} color={text} /> : <View style={[styles.dot, { backgroundColor: dot }]} />}
        <Text variant="overline" style={{ color: text, flexShrink: 1 }}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Marks what a queued edit shows before the server has it. */
export function PendingMark() {
  const { t } = useTranslation();
  return <StatusPill label={t("pending")} tone="attention" icon="time-outline" />;
}

const styles = StyleSheet.create({
  holder: { flexDirection: "row", maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.pill,
  },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
