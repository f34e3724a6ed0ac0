import type { Feature } from "../lib/feature";
import { staleChallengesQueue } from "./challenges";
import { signInRoutes } from "./routes";

export { liftLock, readLocks } from "./challenges";
export { endSessions, onSessionsEnded, startSession } from "./sessions";
export { setEmail, userIdForPhone } from "./users";

export const signInFeature: Feature = { routes: signInRoutes, queues: [staleChallengesQueue] };
