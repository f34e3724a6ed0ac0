import type ko from "../ko/condolences";
import type { Translation } from "../translation";

export default {
  title: "Condolences",
} satisfies Translation<typeof ko>;
