import { useWindowDimensions } from "react-native";

const MOST_SIDE_BY_SIDE_SCALE = 1.3;

/** The phone's text is so large that what usually shares a line must be stacked. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale > MOST_SIDE_BY_SIDE_SCALE;
