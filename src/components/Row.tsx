import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { color, disabledLook, radius, space } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Column, Inline } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useLargeText } from "./use-large-text";

interface RowContent {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** Text at the end of the line. */
  value?: string;
  /** A pill or the like, inside the tappable part. */
  trailing?: ReactNode;
  /** A button of its own, beside the tappable part. */
  action?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  testID?: string;
}

function Content({ title, subtitle, icon, leading, value, trailing, children, danger }: RowContent) {
  const stacked = useLargeText();
  return (
    <>
      {leading}
      {icon && !stacked && <Icon name={icon} color={danger ? color.error : color.textSecondary} />}
      <Column gap="none" grow>
        <Text variant="label" tone={danger ? "error" : "primary"}>
          {title}
        </Text>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        {children}
        {stacked && !!value && <Text tone="secondary">{value}</Text>}
        {stacked && !!trailing && (
          <Inline wrap style={styles.below}>
            {trailing}
          </Inline>
        )}
      </Column>
      {!stacked && !!value && (
        <Text tone="secondary" style={styles.value}>
          {value}
        </Text>
      )}
      {!stacked && trailing}
    </>
  );
}

export function Row({ onPress, ...row }: RowContent & { onPress?: () => unknown }) {
  const largeText = useLargeText();
  const line = [styles.row, largeText && styles.wide];
  return (
    <Inline wrap gap="xs" testID={row.testID} style={largeText && !!row.action && styles.holder}>
      {onPress ? (
        <Touchable onPress={onPress} disabled={row.disabled} style={[line, row.disabled && disabledLook]}>
          <Content {...row} />
          {!row.action && <Icon name="chevron-forward" size={18} color={color.textTertiary} />}
        </Touchable>
      ) : (
        <View style={line}>
          <Content {...row} />
        </View>
      )}
      {row.action}
    </Inline>
  );
}

export function Tick({ checked, round }: { checked: boolean; round?: boolean }) {
  return (
    <View style={[styles.tick, round && styles.round, checked && styles.ticked]}>
      {checked && <Icon name="checkmark" size={18} color={color.onDark} />}
    </View>
  );
}

interface ToggleProps extends RowContent {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

function ToggleRow({ role, checked, onChange, ...row }: ToggleProps & { role: "checkbox" | "radio" }) {
  return (
    <Inline gap="xs" testID={row.testID}>
      <Touchable
        role={role}
        aria-checked={checked}
        disabled={row.disabled}
        onPress={() => onChange(!checked)}
        style={[styles.row, row.disabled && disabledLook]}
      >
        <Tick checked={checked} round={role === "radio"} />
        <Content {...row} />
      </Touchable>
      {row.action}
    </Inline>
  );
}

export const CheckboxRow = (props: ToggleProps) => <ToggleRow role="checkbox" {...props} />;

export function RadioRow({ onSelect, ...props }: Omit<ToggleProps, "onChange"> & { onSelect: () => void }) {
  return <ToggleRow role="radio" {...props} onChange={() => onSelect()} />;
}

export function SwitchRow({ checked, onChange, ...row }: ToggleProps) {
  const control = (
    <Switch
      aria-label={row.title}
      value={checked}
      onValueChange={onChange}
      disabled={row.disabled}
      hitSlop={space.md}
      trackColor={{ true: color.dark, false: color.outline }}
      thumbColor={color.white}
      {...{ activeThumbColor: color.white }}
      style={styles.switch}
    />
  );
  return <Row {...row} trailing={control} />;
}

const styles = StyleSheet.create({
  holder: { justifyContent: "flex-end", paddingBottom: space.sm },
  // Leaves room for a round button. One with words moves to the next line.
  wide: { flexBasis: "75%" },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.md,
  },
  value: { flexShrink: 1, maxWidth: "60%", textAlign: "right" },
  below: { marginTop: space.xs },
  tick: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: color.outline,
    backgroundColor: color.field,
  },
  round: { borderRadius: radius.pill },
  ticked: { backgroundColor: color.dark, borderColor: color.dark },
  switch: { height: 30 },
});
