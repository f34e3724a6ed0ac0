import type { notifications as onPhone } from "./notifications";

/** In a browser an alert shows inside the page, which needs no permission. */
export const notifications: typeof onPhone = {
  allow: async () => true,
  show: async () => undefined,
  onTap: async () => () => undefined,
};
