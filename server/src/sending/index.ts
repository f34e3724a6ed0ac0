import type { Feature } from "../lib/feature";
import { sendingRoutes } from "./routes";

export const sendingFeature: Feature = { routes: sendingRoutes };
