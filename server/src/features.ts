import { backupFeature } from "./backup";
import { condolencesFeature } from "./condolences";
import { deliveriesFeature } from "./deliveries";
import { filesFeature } from "./files";
import { hallsFeature } from "./halls";
import { healthFeature } from "./health";
import { monitorFeature } from "./monitor";
import { noticeFeature } from "./notice";
import { pushFeature } from "./push";
import { salesFeature } from "./sales";
import { sendingFeature } from "./sending";
import { settingsFeature } from "./settings";
import { signInFeature } from "./sign-in";
import { thanksFeature } from "./thanks";
import { videoFeature } from "./video";
import { pushQueue } from "./lib/alerts";
import type { Feature } from "./lib/feature";
import { housekeepingQueue } from "./lib/housekeeping";
import { outgoingQueue } from "./lib/outgoing";

const FEATURES: Feature[] = [
  backupFeature,
  condolencesFeature,
  deliveriesFeature,
  filesFeature,
  hallsFeature,
  healthFeature,
  monitorFeature,
  noticeFeature,
  pushFeature,
  salesFeature,
  sendingFeature,
  settingsFeature,
  signInFeature,
  thanksFeature,
  videoFeature,
];

export const ROUTES = FEATURES.flatMap((feature) => feature.routes);
export const QUEUES = [
  outgoingQueue,
  pushQueue,
  housekeepingQueue,
  ...FEATURES.flatMap((feature) => feature.queues ?? []),
];
