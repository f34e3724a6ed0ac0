import { getInstallation } from "@memorial/domain";
import type { Feature } from "../lib/feature";
import { route } from "../lib/http";
import { readFuneralHome } from "./funeral-home";

export { readFuneralHome };
export { setupLink } from "./setup";
export { addAdmin } from "./staff";

export const settingsFeature: Feature = {
  routes: [
    route(getInstallation, "anyone", async (ctx) => ({
      funeralHome: await readFuneralHome(ctx),
      trial: !ctx.settings.smsUrl,
      emailSignIn: ctx.settings.emailSignIn,
    })),
  ],
};
