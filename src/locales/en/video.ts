import type ko from "../ko/video";
import type { Translation } from "../translation";

export default {
  title: "Video Maker",
} satisfies Translation<typeof ko>;
