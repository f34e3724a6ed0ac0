import type ko from "../ko/halls";
import type { Translation } from "../translation";

export default {
  title: "Halls",
} satisfies Translation<typeof ko>;
