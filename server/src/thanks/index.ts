import type { Feature } from "../lib/feature";

export const thanksFeature: Feature = { routes: [] };
