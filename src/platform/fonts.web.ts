import regular from "../../assets/fonts/web/Pretendard-Regular.subset.woff2";
import semiBold from "../../assets/fonts/web/Pretendard-SemiBold.subset.woff2";
import regularHanja from "../../assets/fonts/web/PretendardJP-Regular.subset.100.woff2";
import semiBoldHanja from "../../assets/fonts/web/PretendardJP-SemiBold.subset.100.woff2";

// The makers' own subsets: everyday Hangul, and the slice that holds 故. The system draws anything rarer.
const FACES = [
  { url: regular, weight: "400" },
  { url: semiBold, weight: "600" },
  { url: regularHanja, weight: "400", unicodeRange: "U+6545" },
  { url: semiBoldHanja, weight: "600", unicodeRange: "U+6545" },
];

for (const { url, ...face } of FACES) {
  document.fonts.add(new FontFace("Pretendard", `url("${url}")`, { ...face, display: "swap" }));
}

/** Text never waits for its font in a browser. */
export const useFontsSettled = (): boolean => true;
