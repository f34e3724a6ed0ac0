import type { Feature } from "../lib/feature";

export const condolencesFeature: Feature = { routes: [] };
