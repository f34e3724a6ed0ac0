import type { Feature } from "../lib/feature";
import { recordRoutes } from "./routes";

export { countPublicMessages, listPublicMessages, recordGuestCondolence } from "./public";

export const condolencesFeature: Feature = { routes: recordRoutes };
