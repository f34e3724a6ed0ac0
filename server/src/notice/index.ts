import type { Feature } from "../lib/feature";

export const noticeFeature: Feature = { routes: [] };
export { createDraftNotice } from "./draft";
