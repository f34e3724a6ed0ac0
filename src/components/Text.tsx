import { Text as NativeText, Platform, type TextProps as NativeTextProps, type TextStyle } from "react-native";
import { color, font, MOST_TEXT_SCALE, MOST_TITLE_SCALE, typeScale } from "@/theme/tokens";
import { enlarged } from "./text-scale";

const TEXT_COLORS = {
  primary: color.text,
  secondary: color.textSecondary,
  tertiary: color.textTertiary,
  error: color.error,
  onDark: color.onDark,
};

// Korean lines break between words. Android does so by itself.
export const wordBreaks = Platform.OS === "web" && ({ wordBreak: "keep-all", overflowWrap: "anywhere" } as TextStyle);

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
  const mostScale = rest.maxFontSizeMultiplier ?? MOST_TITLE_SCALE[variant] ?? MOST_TEXT_SCALE;
  return (
    <NativeText
      maxFontSizeMultiplier={mostScale}
      lineBreakStrategyIOS="hangul-word"
      {...(heading && { role: "heading", "aria-level": heading })}
      {...rest}
      style={enlarged(
        [
          typeScale[variant],
          wordBreaks,
          { color: TEXT_COLORS[tone ?? (small ? "secondary" : "primary")] },
          strong && font.strong,
          center && { textAlign: "center" },
          style,
        ],
        mostScale,
      )}
    />
  );
}
