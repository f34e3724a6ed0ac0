import type { Feature } from "../lib/feature";
import { controlRoutes } from "./control-routes";
import { displayRoutes } from "./display-routes";

export const monitorFeature: Feature = { routes: [...controlRoutes, ...displayRoutes] };
