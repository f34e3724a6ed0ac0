import { Children, Fragment, isValidElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { color, radius, shadow, space } from "@/theme/tokens";
import { Divider } from "./Layout";
import { Touchable } from "./Touchable";

interface CardProps extends ViewProps {
  shape?: "hero" | "panel" | "tile";
  /** Holds Rows, with a hairline between each two. */
  rows?: boolean;
  selected?: boolean;
  onPress?: () => unknown;
}

export function Card({ shape = "panel", rows, selected, onPress, style, children, ...rest }: CardProps) {
  const look = [styles.card, { borderRadius: radius[shape] }, rows && styles.rows, selected && styles.selected, style];
  const content = rows
    ? Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))
    : children;
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={look}>
      {content}
    </Touchable>
  ) : (
    <View {...rest} style={look}>
      {content}
    </View>
  );
}

/** A plain inset inside a card, for a quotation or a preview. */
export const Well = ({ style, ...rest }: ViewProps) => <View {...rest} style={[styles.well, style]} />;

const styles = StyleSheet.create({
  card: {
    ...shadow.card,
    padding: space.card,
    gap: space.md,
    backgroundColor: color.card,
    borderWidth: 1,
    borderColor: color.cardEdge,
  },
  rows: { paddingVertical: space.xs, gap: 0 },
  selected: { backgroundColor: color.selected },
  well: { padding: space.lg, gap: space.xs, borderRadius: radius.field, backgroundColor: color.fill },
});
