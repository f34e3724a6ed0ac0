import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color, radius, space } from "@/theme/tokens";
import { Inline } from "./Layout";
import { Text } from "./Text";
import { useLargeText } from "./use-large-text";

export function SectionHeader({
  title,
  count,
  trailing,
}: {
  title: string;
  count?: number | string;
  trailing?: ReactNode;
}) {
  return (
    <Inline wrap={useLargeText() && !!trailing} style={styles.header}>
      <Text variant="secondary" strong heading={2} style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <View style={styles.count}>
          <Text variant="caption" strong center>
            {count}
          </Text>
        </View>
      )}
      <View style={styles.rule} />
      {trailing}
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: space.md, paddingHorizontal: space.xs },
  title: { flexShrink: 1 },
  count: {
    minWidth: 26,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: color.field,
  },
  rule: { flex: 1, height: 1, backgroundColor: color.hairline },
});
