import type { Feature } from "../lib/feature";

export const sendingFeature: Feature = { routes: [] };
