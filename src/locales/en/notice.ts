import type ko from "../ko/notice";
import type { Translation } from "../translation";

export default {
  title: "Notice Editor",
} satisfies Translation<typeof ko>;
