import type ko from "../ko/deliveries";
import type { Translation } from "../translation";

export default {
  title: "Delivery Tracker",
} satisfies Translation<typeof ko>;
