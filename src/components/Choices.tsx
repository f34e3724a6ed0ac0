import { StyleSheet, View } from "react-native";
import { color, disabledLook, radius, shadow, size, space } from "@/theme/tokens";
import { FieldFrame } from "./FieldFrame";
import { Icon } from "./Icon";
import { Inline } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** Two to four views of one list. The label is for screen readers. */
export function Segmented<Value extends string>({ label, options, value, onChange, disabled }: ChoiceProps<Value>) {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.chosenSegment]}
          >
            <Text variant="secondary" tone={selected ? "primary" : "secondary"} strong={selected} center>
              {option.count === undefined ? option.label : `${option.label} ${option.count}`}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface ChipProps {
  label: string;
  onPress: () => unknown;
  /** Left out, the chip is a plain button, such as a suggestion. */
  selected?: boolean;
  role?: "checkbox" | "radio";
  disabled?: boolean;
}

export function Chip({ label, selected, role = "checkbox", ...rest }: ChipProps) {
  return (
    <Touchable
      {...rest}
      {...(selected !== undefined && { role, "aria-checked": selected })}
      aria-label={label}
      style={[styles.chip, selected && styles.chosenChip, rest.disabled && !selected && disabledLook]}
    >
      {selected && <Icon name="checkmark" size={18} />}
      <Text variant="secondary" tone="primary" strong={selected} style={styles.chipLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One choice among a few, as a labelled field. */
export function Chips<Value extends string>(
  props: ChoiceProps<Value> & { error?: string; hint?: string; hideLabel?: boolean },
) {
  const { options, value, onChange, disabled, ...frame } = props;
  return (
    <FieldFrame {...frame}>
      <Inline wrap role="radiogroup" aria-label={frame.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    borderRadius: radius.panel,
    backgroundColor: color.fill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: "auto",
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
  },
  chosenSegment: { ...shadow.slight, backgroundColor: color.selected },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    maxWidth: "100%",
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: "transparent",
    backgroundColor: color.fill,
  },
  chosenChip: { backgroundColor: color.selected, borderColor: color.text },
  chipLabel: { flexShrink: 1 },
});
