import type { Feature } from "../lib/feature";
import { hallRoutes } from "./routes";

export { changeHallFacts } from "./facts";

export const hallsFeature: Feature = { routes: hallRoutes };
