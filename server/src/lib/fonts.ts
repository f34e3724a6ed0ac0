import { packagePath } from "./package-path";

export const FONT_FILES = {
  regular: packagePath("assets/fonts/PretendardJP-Regular.otf"),
  bold: packagePath("assets/fonts/PretendardJP-SemiBold.otf"),
  serif: packagePath("assets/fonts/NotoSerifKR-Medium.ttf"),
  emoji: packagePath("assets/fonts/NotoEmoji-Regular.ttf"),
};
