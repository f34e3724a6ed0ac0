import { useState, type CSSProperties } from "react";
import { View } from "react-native";
import { color, font, size, space, typeScale } from "@/theme/tokens";
import { FieldFrame, fieldStyles } from "./FieldFrame";
import type { MomentFieldProps } from "./MomentField.types";

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: size.touch,
  padding: `0 ${space.md}px 0 ${space.lg}px`,
  border: 0,
  outline: 0,
  background: "none",
  color: color.text,
  fontFamily: font.regular.fontFamily,
  fontSize: typeScale.body.fontSize,
};

// Without a last day, a browser takes years of six digits.
const LAST_DAY = "2199-12-31";

export function MomentField({ mode, value, onChange, min, max = LAST_DAY, disabled, ...frame }: MomentFieldProps) {
  const [focused, setFocused] = useState(false);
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
        <input
          type={mode}
          aria-label={frame.label}
          aria-invalid={!!frame.error}
          value={value ?? ""}
          {...(mode === "date" && { min, max })}
          readOnly={disabled}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={inputStyle}
        />
      </View>
    </FieldFrame>
  );
}
