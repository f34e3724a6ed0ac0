import { Platform, type TextStyle, type ViewStyle } from "react-native";

export const color = {
  text: "rgba(33,30,41,0.94)",
  textSecondary: "rgba(33,30,41,0.82)",
  textTertiary: "rgba(33,30,41,0.68)",
  error: "#7A3F22",
  onDark: "#F7F5FA",
  dark: "#26222E",
  black: "#000000",
  white: "#FFFFFF",
  ground: "#F2EFF4",
  hairline: "rgba(33,30,41,0.10)",
  buttonEdge: "rgba(33,30,41,0.16)",
  outline: "rgba(33,30,41,0.52)",
  card: "rgba(255,255,255,0.58)",
  cardEdge: "rgba(255,255,255,0.85)",
  bar: "rgba(255,255,255,0.62)",
  /** A control's plain fill, and a well inside a card. */
  fill: "rgba(33,30,41,0.06)",
  field: "rgba(255,255,255,0.78)",
  selected: "rgba(255,255,255,0.96)",
  sheet: "#F6F3F5",
  scrim: "rgba(24,21,30,0.42)",
} as const;

/** Colour is for status only, and always comes with a word. */
export const tones = {
  neutral: { text: color.textSecondary, fill: "#E9E6EC", dot: "#86818F" },
  progress: { text: "#274A68", fill: "#E0EAF3", dot: "#5585AE" },
  good: { text: "#2B533B", fill: "#E0EDE3", dot: "#568F6B" },
  attention: { text: "#664A12", fill: "#F6EBD3", dot: "#B98A2E" },
  bad: { text: color.error, fill: "#F6E4DA", dot: "#B0643B" },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 22, xxl: 30, gutter: 20, cardGap: 11, card: 18 } as const;
export const radius = { hero: 32, panel: 28, tile: 24, control: 20, field: 16, pill: 999 } as const;
export const size = { touch: 48, action: 54, dock: 64, dockInset: 16, readable: 640 } as const;

const WEB_FONTS = 'Pretendard, "Apple SD Gothic Neo", "Malgun Gothic", system-ui, sans-serif';

// A phone names each weight's file; a browser picks it from the family.
export const font: Record<"regular" | "strong", TextStyle> =
  Platform.OS === "web"
    ? { regular: { fontFamily: WEB_FONTS, fontWeight: "400" }, strong: { fontFamily: WEB_FONTS, fontWeight: "600" } }
    : { regular: { fontFamily: "PretendardJP-Regular" }, strong: { fontFamily: "PretendardJP-SemiBold" } };

export const typeScale = {
  display: { ...font.strong, fontSize: 29, lineHeight: 37, letterSpacing: -0.7 },
  title: { ...font.strong, fontSize: 26, lineHeight: 34, letterSpacing: -0.6 },
  heading: { ...font.strong, fontSize: 20, lineHeight: 28, letterSpacing: -0.4 },
  label: { ...font.strong, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  body: { ...font.regular, fontSize: 17, lineHeight: 26, letterSpacing: -0.2 },
  secondary: { ...font.regular, fontSize: 15, lineHeight: 22, letterSpacing: -0.1 },
  caption: { ...font.regular, fontSize: 13, lineHeight: 18 },
  overline: { ...font.strong, fontSize: 14, lineHeight: 20, letterSpacing: 0.1 },
} satisfies Record<string, TextStyle>;

/** Text follows the phone's setting up to this factor. */
export const MOST_TEXT_SCALE = 2;

/** Titles start large and grow less, or one name would take three lines. They stay above the body's size. */
export const MOST_TITLE_SCALE: Partial<Record<keyof typeof typeScale, number>> = {
  display: 1.4,
  title: 1.45,
  heading: 1.75,
};

export const shadow = {
  raised: { boxShadow: "0 7px 14px rgba(60,50,84,0.14)" },
  card: { boxShadow: "0 7px 14px -6px rgba(60,50,84,0.14)" },
  slight: { boxShadow: "0 1px 4px rgba(60,50,84,0.14)" },
} satisfies Record<string, ViewStyle>;

const gradient = (...layers: string[]): ViewStyle => ({
  [Platform.OS === "web" ? "backgroundImage" : "experimental_backgroundImage"]: layers.join(", "),
});

const wash = (rgb: string, strength: number, place: string) =>
  `radial-gradient(ellipse 70% 36% at ${place}, rgba(${rgb},${strength}) 0%, rgba(${rgb},0) 100%)`;

export const fills = {
  backdrop: {
    backgroundColor: color.ground,
    ...gradient(
      wash("246,227,196", 0.36, "16% 8%"),
      wash("191,214,234", 0.36, "92% 64%"),
      wash("199,219,205", 0.32, "18% 96%"),
      "linear-gradient(168deg, #FAF6F2 0%, #F2EFF4 38%, #E9EEF3 72%, #EFEBF2 100%)",
    ),
  },
  dark: { backgroundColor: color.dark, ...gradient("linear-gradient(180deg, #3B3644 0%, #26222E 100%)") },
  /** Lets content fade out under a footer. */
  fade: gradient("linear-gradient(180deg, rgba(234,237,241,0) 0px, rgba(234,237,241,1) 22px)"),
} satisfies Record<string, ViewStyle>;

export const pressedLook: ViewStyle = { opacity: 0.68 };
export const disabledLook: ViewStyle = { opacity: 0.45 };
