import type { Feature } from "../lib/feature";
import { hallRoutes } from "./routes";

export const hallsFeature: Feature = { routes: hallRoutes };
