import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { color, fills, space } from "@/theme/tokens";

interface GroupProps extends ViewProps {
  gap?: keyof typeof space | "none";
  align?: ViewStyle["alignItems"];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const gapOf = (gap: NonNullable<GroupProps["gap"]>) => (gap === "none" ? 0 : space[gap]);

export function Column({ gap = "md", align, grow, style, ...rest }: GroupProps) {
  return <View {...rest} style={[{ gap: gapOf(gap), alignItems: align }, grow && styles.grow, style]} />;
}

export function Inline({ wrap, spread, style, ...rest }: GroupProps & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      {...rest}
      style={[styles.inline, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

export const Divider = () => <View style={styles.divider} />;

export const Backdrop = ({ style, ...rest }: ViewProps) => (
  <View {...rest} style={[styles.grow, fills.backdrop, style]} />
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  inline: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  divider: { height: 1, backgroundColor: color.hairline },
});
