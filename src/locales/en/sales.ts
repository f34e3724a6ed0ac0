import type ko from "../ko/sales";
import type { Translation } from "../translation";

export default {
  title: "Sales",
} satisfies Translation<typeof ko>;
