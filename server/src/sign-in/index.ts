import type { Feature } from "../lib/feature";
import { signInRoutes } from "./routes";
import { staleChallengesQueue } from "./sweep";

export { liftLock, readLocks } from "./challenges";
export { endSessions, onSessionsEnded, startSession } from "./sessions";
export { setEmail, userIdForPhone } from "./users";

export const signInFeature: Feature = { routes: signInRoutes, queues: [staleChallengesQueue] };
