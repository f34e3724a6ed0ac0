import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { color, radius, size, space, typeScale } from "@/theme/tokens";
import { Column, Inline } from "./Layout";
import { Text } from "./Text";
import { useLargeText } from "./use-large-text";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  /** Keeps the label for screen readers alone, under a section header that says the same. */
  hideLabel?: boolean;
}

interface FrameProps extends FieldProps {
  /** The id of the hint or error, for the input's `aria-describedby`. */
  noteId?: string;
  counter?: ReactNode;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, optional, hideLabel, noteId, counter, children }: FrameProps) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const note = error || hint;
  return (
    <Column style={styles.frame}>
      {!hideLabel && (
        <Inline wrap style={styles.line}>
          <Text variant="secondary" strong>
            {label}
          </Text>
          {optional && (
            <Text variant="caption" tone="tertiary">
              {t("optional")}
            </Text>
          )}
        </Inline>
      )}
      {children}
      {!!(note || counter) && (
        <Inline wrap align="flex-start" style={[styles.line, styles.under]}>
          <Text
            key={error ? "error" : "hint"}
            id={noteId}
            role={error ? "alert" : undefined}
            variant="secondary"
            tone={error ? "error" : "tertiary"}
            style={[styles.note, largeText && !!note && styles.wholeLine]}
          >
            {note}
          </Text>
          {counter}
        </Inline>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  line: { paddingHorizontal: space.xs },
  under: { justifyContent: "flex-end", rowGap: 0 },
  note: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  wholeLine: { flexBasis: "100%" },
});

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.action,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.field,
  },
  focused: { borderColor: color.dark, backgroundColor: color.white, boxShadow: `0 0 0 1px ${color.dark}` },
  invalid: { borderColor: color.error, boxShadow: `0 0 0 1px ${color.error}` },
  locked: { borderColor: color.hairline, backgroundColor: color.fill },
  input: {
    ...typeScale.body,
    // A line height shifts the text of a one-line input on iOS.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    color: color.text,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
