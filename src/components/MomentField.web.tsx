import { useRef, useState, type CSSProperties } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLanguage } from "@/locales";
import { color, font, space, typeScale } from "@/theme/tokens";
import { FieldFrame, fieldStyles } from "./FieldFrame";
import { Icon } from "./Icon";
import { Inline } from "./Layout";
import { describeMoment, type MomentFieldProps } from "./moment";
import { Text } from "./Text";

const inputStyle: CSSProperties = {
  position: "absolute",
  inset: 0,
  boxSizing: "border-box",
  width: "100%",
  height: "100%",
  padding: `0 ${space.md}px 0 ${space.lg}px`,
  border: 0,
  outline: 0,
  background: "none",
  color: color.text,
  cursor: "pointer",
  fontFamily: font.regular.fontFamily,
  fontSize: typeScale.body.fontSize,
};

// Without a last day, a browser takes years of six digits.
const LAST_DAY = "2199-12-31";

/** Reads as on a phone, weekday and all. The browser's own input lies over it, and shows only for typing. */
export function MomentField({ mode, value, onChange, min, max = LAST_DAY, disabled, ...frame }: MomentFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [focused, setFocused] = useState(false);
  const [typing, setTyping] = useState(false);
  const byPointer = useRef(false);
  const { words, icon } = describeMoment({ mode, value }, language);

  return (
    <FieldFrame {...frame}>
      <View
        style={[
          fieldStyles.box,
          focused && fieldStyles.focused,
          !!frame.error && fieldStyles.invalid,
          disabled && fieldStyles.locked,
        ]}
      >
        <Inline aria-hidden grow gap="xs" style={[styles.words, typing && styles.covered]}>
          <Text tone={words ? "primary" : "tertiary"} style={styles.value}>
            {words || (disabled ? "–" : t("choose"))}
          </Text>
          {icon && <Icon name={icon} size={20} color={color.textSecondary} />}
        </Inline>
        <input
          type={mode}
          aria-label={frame.label}
          aria-invalid={!!frame.error}
          value={value ?? ""}
          {...(mode === "date" && { min, max })}
          readOnly={disabled}
          onChange={(event) => onChange(event.target.value)}
          onPointerDown={() => (byPointer.current = true)}
          onClick={(event) => !disabled && !typing && event.currentTarget.showPicker?.()}
          onKeyDown={() => setTyping(true)}
          onFocus={() => {
            setFocused(true);
            setTyping(!byPointer.current);
          }}
          onBlur={() => {
            byPointer.current = false;
            setFocused(false);
            setTyping(false);
          }}
          style={{ ...inputStyle, opacity: typing ? 1 : 0 }}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  words: { paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.sm },
  covered: { opacity: 0 },
  value: { flex: 1 },
});
