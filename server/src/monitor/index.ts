import type { Feature } from "../lib/feature";

export const monitorFeature: Feature = { routes: [] };
