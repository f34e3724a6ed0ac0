import type { Feature } from "../lib/feature";
import { sendingRoutes } from "./routes";

export { eraseNumberFromSends } from "./erase";

export const sendingFeature: Feature = { routes: sendingRoutes };
