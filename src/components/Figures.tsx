import { StyleSheet, View } from "react-native";
import { color, space } from "@/theme/tokens";
import { Text } from "./Text";
import { useLargeText } from "./use-large-text";

// Past this, a sum of money needs smaller type to keep to one line in a third of a phone.
const LONG_FIGURE = 7;

/** Two or three figures split by hairlines. Put it in a Card. */
export function Figures({ items }: { items: readonly { label: string; value: string | number; note?: string }[] }) {
  const long = items.some(({ value }) => String(value).length > LONG_FIGURE);
  const stacked = useLargeText();
  return (
    <View style={stacked ? styles.stack : styles.figures}>
      {items.map(({ label, value, note }, index) => (
        <View key={label} accessible style={!stacked && [styles.figure, index > 0 && styles.split]}>
          <Text variant={long ? "label" : "heading"} center>
            {value}
          </Text>
          <Text variant="secondary" center>
            {label}
          </Text>
          {!!note && (
            <Text variant="caption" tone="tertiary" center>
              {note}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", marginHorizontal: -space.md },
  stack: { gap: space.md },
  figure: { flexGrow: 1, flexShrink: 1, flexBasis: "auto", minWidth: "22%", gap: 2, paddingHorizontal: space.xs },
  split: { borderLeftWidth: 1, borderLeftColor: color.hairline },
});
