import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color, radius, space, tones, type Tone } from "@/theme/tokens";
import { Text } from "./Text";

export interface TimelineEntry {
  title: string;
  time?: string;
  detail?: ReactNode;
  tone?: Tone;
  /** A step that is still to come. */
  upcoming?: boolean;
}

export function Timeline({ entries }: { entries: readonly TimelineEntry[] }) {
  return (
    <View role="list">
      {entries.map(({ title, time, detail, tone = "neutral", upcoming }, index) => {
        const last = index === entries.length - 1;
        return (
          <View key={index} role="listitem" style={styles.entry}>
            <View style={styles.rail}>
              <View style={[styles.node, upcoming ? styles.hollow : { backgroundColor: tones[tone].dot }]} />
              {!last && <View style={styles.line} />}
            </View>
            <View style={[styles.words, !last && styles.spaced]}>
              <Text variant="label" tone={upcoming ? "tertiary" : "primary"}>
                {title}
              </Text>
              {!!time && (
                <Text variant="secondary" tone="tertiary">
                  {time}
                </Text>
              )}
              {typeof detail === "string" ? <Text variant="secondary">{detail}</Text> : detail}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: space.md },
  rail: { alignItems: "center" },
  node: { width: 12, height: 12, marginVertical: 6, borderRadius: radius.pill },
  hollow: { borderWidth: 1.5, borderColor: color.outline },
  line: { flex: 1, width: 1.5, backgroundColor: color.hairline },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: space.card },
});
