import type ko from "../ko/sending";
import type { Translation } from "../translation";

export default {
  title: "Send",
} satisfies Translation<typeof ko>;
