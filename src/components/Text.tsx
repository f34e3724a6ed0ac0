import { Text as NativeText, Platform, type TextProps as NativeTextProps, type TextStyle } from "react-native";
import { color, font, MOST_TEXT_SCALE, typeScale } from "@/theme/tokens";

const TEXT_COLORS = {
  primary: color.text,
  secondary: color.textSecondary,
  tertiary: color.textTertiary,
  error: color.error,
  onDark: color.onDark,
};

// Korean lines break between words. Android does so by itself.
const wordBreaks = Platform.OS === "web" && ({ wordBreak: "keep-all", overflowWrap: "anywhere" } as TextStyle);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: keyof typeof TEXT_COLORS;
  strong?: boolean;
  center?: boolean;
  /** Marks a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({ variant = "body", tone, strong, center, heading, style, ...rest }: TextProps) {
  const small = variant === "secondary" || variant === "caption" || variant === "overline";
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      {...(heading && { role: "heading", "aria-level": heading })}
      {...rest}
      style={[
        typeScale[variant],
        wordBreaks,
        { color: TEXT_COLORS[tone ?? (small ? "secondary" : "primary")] },
        strong && font.strong,
        center && { textAlign: "center" },
        style,
      ]}
    />
  );
}
