import type { Feature } from "../lib/feature";
import { recipientRoutes } from "./recipient";
import { retentionQueue } from "./retention";
import { trackerRoutes } from "./tracker";
import { vendorRoutes } from "./vendor";
import { vendorDeskRoutes } from "./vendor-desk";

export { lockOrder, withdraw } from "./progress";

export const deliveriesFeature: Feature = {
  routes: [...trackerRoutes, ...recipientRoutes, ...vendorRoutes, ...vendorDeskRoutes],
  queues: [retentionQueue],
};
