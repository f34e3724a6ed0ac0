import type { Feature } from "../lib/feature";

export const videoFeature: Feature = { routes: [] };
