import type { Feature } from "../lib/feature";
import { memberRoutes } from "./member-routes";
import { hallRoutes } from "./routes";

export { leaveStaffSeats, reassignCharge, resumeCharge } from "./charge";
export { changeHallFacts } from "./facts";
export { appUrl } from "./family";
export { lockHall } from "./lock";

export const hallsFeature: Feature = { routes: [...hallRoutes, ...memberRoutes] };
