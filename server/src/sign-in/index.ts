import { DONE, getMe, signOut } from "@memorial/domain";
import type { Feature } from "../lib/feature";
import { route } from "../lib/http";
import { readUser } from "./users";

export { startSession } from "./sessions";
export { userIdForPhone } from "./users";

export const signInFeature: Feature = {
  routes: [
    route(getMe, "signedIn", (ctx) => readUser(ctx, ctx.actor.userId)),
    route(signOut, "signedIn", async ({ db, actor }) => {
      await db.deleteFrom("sessions").where("id", "=", actor.sessionId).execute();
      return DONE;
    }),
  ],
};
