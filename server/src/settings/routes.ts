import {
  addColleague,
  colleagueStillActive,
  colleagueWelcomeText,
  completeSetup,
  DONE,
  getInstallation,
  listStaff,
  ownStaffRights,
  reassignHalls,
  saveFuneralHome,
  unlockColleague,
  updateColleague,
  wholeList,
} from "@memorial/domain";
import { appUrl, reassignCharge } from "../halls";
import { route } from "../lib/http";
import { queueMessages } from "../lib/outgoing";
import { liftLock, startSession } from "../sign-in";
import { readFuneralHome, writeFuneralHome } from "./funeral-home";
import { isAwaitingSetup, setUp } from "./setup";
import { addAdmin, deactivateAdmin, readColleague, readStaff, requireStaffManager } from "./staff";

export const settingsRoutes = [
  route(getInstallation, "anyone", async (ctx) => {
    const funeralHome = await readFuneralHome(ctx);
    const { smsUrl, emailSignIn } = ctx.settings;
    return { funeralHome, trial: !smsUrl, emailSignIn, awaitingSetup: !funeralHome && (await isAwaitingSetup(ctx)) };
  }),

  route(completeSetup, "anyone", async (ctx) =>
    startSession(ctx, await setUp(ctx, ctx.body), ctx.request.headers["user-agent"]),
  ),

  route(saveFuneralHome, "admin", async (ctx) => {
    await writeFuneralHome(ctx, ctx.body);
    return ctx.body;
  }),

  route(listStaff, "admin", async (ctx) => wholeList(await readStaff(ctx))),

  route(addColleague, "admin", async (ctx) => {
    await requireStaffManager(ctx);
    const userId = await addAdmin(ctx, ctx.body);
    const text = colleagueWelcomeText(await readFuneralHome(ctx), appUrl(ctx));
    await queueMessages(ctx, [{ to: ctx.body.phone, text }], { urgent: true });
    return readColleague(ctx, userId);
  }),

  route(updateColleague, "admin", async (ctx) => {
    await requireStaffManager(ctx);
    const { userId, phone, active: wasActive } = await readColleague(ctx, ctx.params.userId);
    if (userId === ctx.actor.userId) throw ownStaffRights();
    const { active = wasActive, managesStaff } = ctx.body;
    if (active !== wasActive) await (active ? addAdmin(ctx, { phone }) : deactivateAdmin(ctx, userId));
    if (active && managesStaff !== undefined) {
      await ctx.db.updateTable("users").set({ managesStaff }).where("id", "=", userId).execute();
    }
    return readColleague(ctx, userId);
  }),

  route(reassignHalls, "admin", async (ctx) => {
    await requireStaffManager(ctx);
    const former = await readColleague(ctx, ctx.params.userId);
    if (former.active) throw colleagueStillActive();
    return { reassigned: await reassignCharge(ctx, former.userId, ctx.body.toUserId) };
  }),

  route(unlockColleague, "admin", async (ctx) => {
    await requireStaffManager(ctx);
    await liftLock(ctx, await readColleague(ctx, ctx.params.userId));
    return DONE;
  }),
];
