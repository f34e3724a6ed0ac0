import { useState, type Ref } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { space } from "@/theme/tokens";
import { FieldFrame, fieldStyles, type FieldProps } from "./FieldFrame";
import { Input } from "./Input";
import { Text } from "./Text";

interface CodeCellsProps extends FieldProps {
  value: string;
  /** Gets digits alone. Left out, the cells only show a code. */
  onChange?: (digits: string) => void;
  length?: number;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** Cells over one real input, so that pasting and the phone's own autofill work. */
export function CodeCells({ value, onChange, length = 6, autoFocus, ref, ...frame }: CodeCellsProps) {
  const [focused, setFocused] = useState(false);
  const caret = focused ? Math.min(value.length, length - 1) : -1;
  const spoken = { accessible: true, role: "img", "aria-label": `${frame.label}: ${[...value].join(" ")}` } as const;
  return (
    <FieldFrame {...frame}>
      <View {...(!onChange && spoken)}>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.cell,
                !!frame.error && fieldStyles.invalid,
                index === caret && fieldStyles.focused,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        {onChange && (
          <Input
            ref={ref}
            aria-label={frame.label}
            value={value}
            onChangeText={(text) => onChange(text.normalize("NFKC").replace(/\D/g, "").slice(0, length))}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus={autoFocus}
            caretHidden
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[StyleSheet.absoluteFill, styles.input]}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: "row", gap: space.sm - 2 },
  cell: { flex: 1, justifyContent: "center", minHeight: 60, borderRadius: 14 },
  // iOS offers no paste menu on a view that is wholly transparent.
  input: { opacity: 0.02, color: "transparent", fontSize: 17 },
});
