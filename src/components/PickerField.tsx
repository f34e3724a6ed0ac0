import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { color, space } from "@/theme/tokens";
import { FieldFrame, fieldStyles, type FieldProps } from "./FieldFrame";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface PickerFieldProps extends FieldProps {
  /** What is chosen, in words. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName | null;
  disabled?: boolean;
  onPress: () => unknown;
}

/** Looks like a field and opens a picker. */
export function PickerField({
  value,
  placeholder,
  icon = "chevron-down",
  disabled,
  onPress,
  ...frame
}: PickerFieldProps) {
  const { t } = useTranslation();
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={value ? `${frame.label}, ${value}` : frame.label}
        disabled={disabled}
        onPress={onPress}
        style={[fieldStyles.box, styles.box, !!frame.error && fieldStyles.invalid, disabled && fieldStyles.locked]}
      >
        <Text tone={value ? "primary" : "tertiary"} style={styles.value}>
          {value || (placeholder ?? (disabled ? "–" : t("choose")))}
        </Text>
        {icon && <Icon name={icon} size={20} color={color.textSecondary} />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.xs, paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.sm },
  value: { flex: 1 },
});
