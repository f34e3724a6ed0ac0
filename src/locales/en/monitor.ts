import type ko from "../ko/monitor";
import type { Translation } from "../translation";

export default {
  title: "Monitor Control",
} satisfies Translation<typeof ko>;
