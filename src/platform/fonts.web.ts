/** The page's stylesheet fetches only the slices of the font that are on screen, and text never waits for them. */
export const useFontsSettled = (): boolean => true;
