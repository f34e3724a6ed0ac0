import type { Feature } from "../lib/feature";

export const salesFeature: Feature = { routes: [] };
export { priceDue, recordAddOnSale } from "./add-ons";
