import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { color, radius, shadow, size, space } from "@/theme/tokens";
import { Glass } from "./Glass";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useKeyboardShown } from "./use-keyboard-shown";

export interface DockItem {
  name: string;
  label: string;
  icon: IconName;
}

interface DockProps {
  items: readonly DockItem[];
  current: string | undefined;
  onSelect: (name: string) => void;
}

// Five labels share one line, so they grow less than other text.
const MOST_LABEL_SCALE = 1.2;

const gapBelow = (bottomInset: number) => Math.max(bottomInset, space.md);

/** How much of a screen's foot the dock covers. */
export const dockClearance = (bottomInset: number): number => gapBelow(bottomInset) + size.dock;

export function Dock({ items, current, onSelect }: DockProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  if (useKeyboardShown()) return null;
  return (
    <View
      role="navigation"
      aria-label={t("dock.name")}
      pointerEvents="box-none"
      style={[styles.berth, { bottom: gapBelow(bottom) }]}
    >
      <View role="tablist" style={styles.capsule}>
        <Glass borderRadius={radius.hero} />
        {items.map(({ name, label, icon }) => {
          const selected = name === current;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              onPress={() => onSelect(name)}
              style={[styles.item, selected && styles.selected]}
            >
              <Icon name={icon} color={selected ? color.text : color.textTertiary} />
              <Text
                variant="caption"
                tone={selected ? "primary" : "secondary"}
                strong={selected}
                numberOfLines={1}
                maxFontSizeMultiplier={MOST_LABEL_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  berth: { position: "absolute", left: size.dockInset, right: size.dockInset, alignItems: "center" },
  capsule: {
    ...shadow.raised,
    flexDirection: "row",
    width: "100%",
    maxWidth: 480,
    height: size.dock,
    padding: space.xs,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: color.cardEdge,
  },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.panel,
  },
  selected: { ...shadow.slight, backgroundColor: color.white },
});
