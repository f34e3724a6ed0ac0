import { countCharacters, tidyParagraphs } from "@memorial/domain";
import { useId, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View, type TextInputProps, type TextStyle } from "react-native";
import { color, radius, space, typeScale } from "@/theme/tokens";
import { IconButton } from "./Button";
import { FieldFrame, fieldStyles, type FieldProps } from "./FieldFrame";
import { Icon } from "./Icon";
import { Input, type InputProps } from "./Input";
import { Text, wordBreaks } from "./Text";
import { useLargeText } from "./use-large-text";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

// A phone's field grows with its text unasked.
const growing = Platform.OS === "web" && ({ fieldSizing: "content" } as TextStyle);

const KEYPADS = {
  text: {},
  phone: { inputMode: "tel" },
  number: { inputMode: "numeric" },
  email: { inputMode: "email", ...VERBATIM },
  url: { inputMode: "url", ...VERBATIM },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, Omit<InputProps, "maxLength" | "editable"> {
  value: string;
  keypad?: keyof typeof KEYPADS;
  /** Shows a counter. It never cuts the text, which would break a Hangul syllable being composed. */
  mostCharacters?: number;
  disabled?: boolean;
  trailing?: ReactNode;
}

function Counter({ text, most }: { text: string; most: number }) {
  const used = countCharacters(tidyParagraphs(text));
  return (
    <Text variant="secondary" tone={used > most ? "error" : "tertiary"} strong={used > most}>
      {`${used.toLocaleString("en-US")} / ${most.toLocaleString("en-US")}`}
    </Text>
  );
}

export function TextField(props: TextFieldProps) {
  const {
    label,
    hint,
    error,
    optional,
    hideLabel,
    keypad = "text",
    mostCharacters,
    disabled,
    trailing,
    ...input
  } = props;
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const counter = mostCharacters !== undefined && <Counter text={input.value} most={mostCharacters} />;
  return (
    <FieldFrame {...{ label, hint, error, optional, hideLabel, noteId, counter }}>
      <View
        style={[
          fieldStyles.box,
          focused && fieldStyles.focused,
          !!error && fieldStyles.invalid,
          disabled && fieldStyles.locked,
        ]}
      >
        <Input
          aria-label={label}
          {...{ "aria-invalid": !!error, "aria-describedby": error || hint ? noteId : undefined }}
          readOnly={disabled}
          // On iOS only a field that can't scroll itself scrolls the page, to keep its caret above the keyboard.
          scrollEnabled={!input.multiline || StyleSheet.flatten(input.style)?.maxHeight !== undefined}
          {...KEYPADS[keypad]}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[fieldStyles.input, input.multiline && [styles.paragraphs, wordBreaks, growing], input.style]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

interface SearchFieldProps {
  /** Also the placeholder, unless large text would cut it off. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const largeText = useLargeText();
  return (
    <View style={[fieldStyles.box, styles.search, focused && fieldStyles.focused]}>
      <Icon name="search-outline" size={20} color={color.textTertiary} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={largeText ? t("search") : label}
        enterKeyHint="search"
        {...VERBATIM}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[fieldStyles.input, styles.searchInput]}
      />
      {value !== "" && (
        <IconButton icon="close-circle" variant="quiet" label={t("clear")} onPress={() => onChangeText("")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { minHeight: 132, lineHeight: typeScale.body.lineHeight, textAlignVertical: "top" },
  search: { paddingLeft: space.lg, borderRadius: radius.panel },
  searchInput: { paddingHorizontal: space.sm },
});
