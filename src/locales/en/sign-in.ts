import type ko from "../ko/sign-in";
import type { Translation } from "../translation";

export default {
  title: "Sign-in",
} satisfies Translation<typeof ko>;
