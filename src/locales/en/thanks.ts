import type ko from "../ko/thanks";
import type { Translation } from "../translation";

export default {
  title: "Thanks & Gifts",
} satisfies Translation<typeof ko>;
