import type { Feature } from "../lib/feature";
import { settingsRoutes } from "./routes";

export { readFuneralHome } from "./funeral-home";
export { setupLink } from "./setup";
export { addAdmin } from "./staff";

export const settingsFeature: Feature = { routes: settingsRoutes };
