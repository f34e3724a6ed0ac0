import type { Feature } from "../lib/feature";
import { playableQueue, prepareQueue, renderQueue } from "./jobs";
import { mediaRoutes } from "./media-routes";
import { musicRoutes } from "./music";
import { videoRoutes } from "./video-routes";

export { cleanPicture } from "./intake/picture";
export { receiveUpload, type Upload } from "./intake/receive";

export const videoFeature: Feature = {
  routes: [...mediaRoutes, ...musicRoutes, ...videoRoutes],
  queues: [renderQueue, prepareQueue, playableQueue],
};
