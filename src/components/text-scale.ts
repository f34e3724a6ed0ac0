import { Platform, StyleSheet, type StyleProp, type TextStyle } from "react-native";
import { MOST_TEXT_SCALE } from "@/theme/tokens";

const USUAL_BROWSER_FONT_PX = 16;

/** A phone enlarges text by itself. A browser's font size setting does not reach sizes in pixels, so we apply it. */
export const BROWSER_TEXT_SCALE =
  Platform.OS === "web"
    ? Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_BROWSER_FONT_PX)
    : 1;

/** The style, with its type as large as the browser asks for. */
export function enlarged(style: StyleProp<TextStyle>, most?: number | null): StyleProp<TextStyle> {
  if (BROWSER_TEXT_SCALE === 1) return style;
  const scale = Math.min(BROWSER_TEXT_SCALE, most ?? MOST_TEXT_SCALE);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
