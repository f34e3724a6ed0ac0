import { Text, type TextProps } from "./Text";

// The footer never scrolls away, so its words must leave room for the screen.
const MOST_NOTE_SCALE = 1.3;

/** A line above a screen's main action. */
export const FooterNote = (props: TextProps) => (
  <Text variant="secondary" center maxFontSizeMultiplier={MOST_NOTE_SCALE} {...props} />
);
