import type { Feature } from "../lib/feature";
import { eraseRoute } from "./erase";
import { keepsakeRoute } from "./keepsake/route";
import { recordRoutes } from "./routes";

export { countPublicMessages, listPublicMessages, recordGuestCondolence } from "./public";

export const condolencesFeature: Feature = { routes: [...recordRoutes, eraseRoute, keepsakeRoute] };
