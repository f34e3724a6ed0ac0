import type { Feature } from "../lib/feature";
import { pageRoutes } from "./page/routes";
import { noticeRoutes } from "./routes";

export { createDraftNotice } from "./draft";
export { readNotice } from "./read";

export const noticeFeature: Feature = { routes: [...noticeRoutes, ...pageRoutes] };
