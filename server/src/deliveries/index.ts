import type { Feature } from "../lib/feature";

export const deliveriesFeature: Feature = { routes: [] };
