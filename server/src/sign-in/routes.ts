import {
  channelOf,
  codeExpired,
  confirmEmail,
  DONE,
  emailUnavailable,
  getMe,
  idSchema,
  listSessions,
  MINUTE_MS,
  notFound,
  removeEmail,
  requestCode,
  requestEmailCode,
  revokeOtherSessions,
  revokeSession,
  signOut,
  updateMe,
  verifyCode,
  wholeList,
} from "@memorial/domain";
import { route } from "../lib/http";
import { CODE_CEILINGS, issueCode, spendCode, tryCode } from "./challenges";
import { endSessions, startSession } from "./sessions";
import { readUser, setEmail, userIdSigningInAs } from "./users";

const LAST_SEEN_STEP_MS = 10 * MINUTE_MS;

const emailProof = (userId: string, email: string) => `${userId} owns ${email}`;

export const signInRoutes = [
  route(requestCode, "anyone", async (ctx) => {
    const { identifier } = ctx.body;
    if (channelOf(identifier) === "email" && !ctx.settings.emailSignIn) throw emailUnavailable("identifier");
    const isStranger = !(await userIdSigningInAs(ctx, identifier));
    return issueCode(ctx, { to: identifier, subject: identifier, isStranger });
  }),

  route(verifyCode, "anyone", async (ctx) => {
    const { identifier, code } = ctx.body;
    const refusal = await tryCode(ctx, identifier, code);
    if (refusal) return refusal;
    const userId = await userIdSigningInAs(ctx, identifier);
    return userId ? startSession(ctx, userId, ctx.request.headers["user-agent"]) : codeExpired();
  }),

  route(signOut, "signedIn", async (ctx) => {
    await endSessions(ctx, ctx.actor.userId, { only: ctx.actor.sessionId });
    return DONE;
  }),

  route(getMe, "signedIn", async (ctx) => {
    const now = ctx.clock.now();
    await ctx.db
      .updateTable("sessions")
      .set({ lastSeenAt: now })
      .where("id", "=", ctx.actor.sessionId)
      .where("lastSeenAt", "<", new Date(now.getTime() - LAST_SEEN_STEP_MS).toISOString())
      .execute();
    return readUser(ctx, ctx.actor.userId);
  }),

  route(updateMe, "signedIn", async (ctx) => {
    await ctx.db.updateTable("users").set(ctx.body).where("id", "=", ctx.actor.userId).execute();
    return readUser(ctx, ctx.actor.userId);
  }),

  route(requestEmailCode, "signedIn", async (ctx) => {
    const { actor, body } = ctx;
    if (!ctx.settings.emailSignIn) throw emailUnavailable("email");
    await spendCode(ctx, CODE_CEILINGS.hourly, actor.userId);
    return issueCode(ctx, { to: body.email, subject: emailProof(actor.userId, body.email) });
  }),

  route(confirmEmail, "signedIn", async (ctx) => {
    const { actor, body } = ctx;
    const refusal = await tryCode(ctx, emailProof(actor.userId, body.email), body.code);
    if (refusal) return refusal;
    await setEmail(ctx, actor.userId, body.email);
    return readUser(ctx, actor.userId);
  }),

  route(removeEmail, "signedIn", async (ctx) => {
    await setEmail(ctx, ctx.actor.userId, null);
    return readUser(ctx, ctx.actor.userId);
  }),

  route(listSessions, "signedIn", async ({ db, actor, clock }) => {
    const sessions = await db
      .selectFrom("sessions")
      .where("userId", "=", actor.userId)
      .where("expiresAt", ">", clock.now().toISOString())
      .select(["id", "device", "createdAt", "lastSeenAt", "expiresAt"])
      .select((eb) => eb("id", "=", actor.sessionId).$castTo<boolean>().as("current"))
      .orderBy("current", "desc")
      .orderBy("lastSeenAt", "desc")
      .execute();
    return wholeList(sessions);
  }),

  route(revokeSession, "signedIn", async (ctx) => {
    const only = idSchema.safeParse(ctx.params.sessionId).data;
    if (!only || (await endSessions(ctx, ctx.actor.userId, { only })) === 0) throw notFound();
    return DONE;
  }),

  route(revokeOtherSessions, "signedIn", async (ctx) => {
    await endSessions(ctx, ctx.actor.userId, { except: ctx.actor.sessionId });
    return DONE;
  }),
];
