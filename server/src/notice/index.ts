import type { Feature } from "../lib/feature";
import { pageRoutes } from "./page/routes";
import { noticeRoutes } from "./routes";

export { createDraftNotice } from "./draft";
export { publicUrlOf, readNotice } from "./read";
export { forgetLostEdits, keepLostEdits } from "./replaced";

export const noticeFeature: Feature = { routes: [...noticeRoutes, ...pageRoutes] };
