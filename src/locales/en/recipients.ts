import type ko from "../ko/recipients";
import type { Translation } from "../translation";

export default {
  title: "Recipients",
} satisfies Translation<typeof ko>;
