import type ko from "../ko/settings";
import type { Translation } from "../translation";

export default {
  title: "Settings",
} satisfies Translation<typeof ko>;
