export { HallIdContext, useHall, useHallId } from "./hall";
export { currentSession, endSession, startSession, updateUser, useIsAdmin, useSessionStore, useUser } from "./session";
