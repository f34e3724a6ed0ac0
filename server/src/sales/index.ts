import type { Feature } from "../lib/feature";
import { salesRoutes } from "./routes";

export { priceDue, recordAddOnSale } from "./add-ons";

export const salesFeature: Feature = { routes: salesRoutes };
