import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { color, disabledLook, fills, radius, shadow, size, space, tones } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useLargeText } from "./use-large-text";

const LOOKS = {
  primary: { box: { ...fills.dark, ...shadow.raised }, text: color.onDark },
  secondary: { box: { backgroundColor: color.field, borderWidth: 1, borderColor: color.buttonEdge }, text: color.text },
  quiet: { box: {}, text: color.textSecondary },
  danger: { box: { backgroundColor: tones.bad.fill }, text: color.error },
} satisfies Record<string, { box: ViewStyle; text: string }>;

// Two main buttons share the footer, which never scrolls away.
const MOST_LABEL_SCALE = 1.7;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** One `primary` a screen. */
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Shares a line equally with its siblings. */
  grow?: boolean;
  /** A fuller name for screen readers, where the label repeats down a list. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button(props: ButtonProps) {
  const { label, variant = "primary", icon, busy, disabled, compact, grow, accessibilityLabel, style, ...rest } = props;
  const look = LOOKS[variant];
  // A line has no room for both an icon and large text.
  const tight = useLargeText();
  return (
    <Touchable
      {...rest}
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        look.box,
        compact && styles.compact,
        grow && styles.grow,
        tight && styles.tight,
        disabled && disabledLook,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={look.text} />
      ) : (
        icon && !tight && <Icon name={icon} size={20} color={look.text} />
      )}
      <Text
        variant={compact ? "secondary" : "label"}
        maxFontSizeMultiplier={MOST_LABEL_SCALE}
        strong
        center
        style={{ color: look.text, flexShrink: 1 }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export interface IconButtonProps extends Omit<ButtonProps, "icon" | "compact" | "grow" | "accessibilityLabel"> {
  icon: IconName;
}

export function IconButton({ icon, label, variant = "secondary", busy, disabled, style, ...rest }: IconButtonProps) {
  const look = LOOKS[variant];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.round, look.box, disabled && disabledLook, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={look.text} /> : <Icon name={icon} color={look.text} />}
    </Touchable>
  );
}

const centred = { alignItems: "center", justifyContent: "center", borderRadius: radius.pill } as const;

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: "row",
    gap: space.sm,
    minHeight: size.action,
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.lg, gap: 6 },
  grow: { flex: 1 },
  tight: { paddingHorizontal: space.sm },
  round: { ...centred, width: size.touch, height: size.touch },
});
