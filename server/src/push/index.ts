import { DONE, getAlerts, savePushToken } from "@memorial/domain";
import type { Feature } from "../lib/feature";
import { route } from "../lib/http";
import { readAlerts } from "./alerts";

export const pushFeature: Feature = {
  routes: [
    route(getAlerts, "signedIn", (ctx) => readAlerts(ctx, ctx.query.after)),

    route(savePushToken, "signedIn", async ({ db, actor, body }) => {
      // A phone that changed hands must stop hearing of its last user's hall.
      await db.updateTable("sessions").set({ pushToken: null }).where("pushToken", "=", body.token).execute();
      await db.updateTable("sessions").set({ pushToken: body.token }).where("id", "=", actor.sessionId).execute();
      return DONE;
    }),
  ],
};
