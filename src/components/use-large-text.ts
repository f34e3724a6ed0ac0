import { useWindowDimensions } from "react-native";
import { BROWSER_TEXT_SCALE } from "./text-scale";

const MOST_SIDE_BY_SIDE_SCALE = 1.3;

/** The reader's text is so large that what usually shares a line must be stacked. */
export const useLargeText = (): boolean =>
  useWindowDimensions().fontScale * BROWSER_TEXT_SCALE > MOST_SIDE_BY_SIDE_SCALE;
