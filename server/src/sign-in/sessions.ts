import { DAY_MS, deviceOf, LIMITS, type SessionGrant } from "@memorial/domain";
import type { Context } from "../lib/context";
import { publish } from "../lib/events";
import { randomToken, sha256 } from "../lib/secrets";
import { readUser } from "./users";

export async function startSession(ctx: Context, userId: string, userAgent?: string): Promise<SessionGrant> {
  const token = randomToken();
  const createdAt = ctx.clock.now();
  const expiresAt = new Date(createdAt.getTime() + LIMITS.sessionDays * DAY_MS);
  await ctx.db
    .insertInto("sessions")
    .values({
      userId,
      tokenHash: sha256(token),
      device: deviceOf(userAgent),
      createdAt,
      lastSeenAt: createdAt,
      expiresAt,
    })
    .execute();
  const user = await readUser(ctx, userId);
  return { token, role: user.role, user };
}

/** Ends a person's sessions, and the streams that they hold open. Returns how many there were. */
export async function endSessions(
  ctx: Context,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
) {
  let sessions = ctx.db.deleteFrom("sessions").where("userId", "=", userId);
  if (only) sessions = sessions.where("id", "=", only);
  if (except) sessions = sessions.where("id", "!=", except);
  const { numDeletedRows } = await sessions.executeTakeFirstOrThrow();
  // Addressed to the person in place of a hall, since an admin has thousands of those.
  await publish(ctx, { hallId: userId, topic: "members" });
  return Number(numDeletedRows);
}

/** Hears, in any process, that some of a person's sessions have ended. Returns a function that stops listening. */
export const onSessionsEnded = ({ events }: Context, userId: string, listener: () => void) =>
  events.onHall(userId, listener);
