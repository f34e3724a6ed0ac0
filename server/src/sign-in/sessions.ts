import { DAY_MS, type SessionGrant } from "@memorial/domain";
import type { Context } from "../lib/context";
import { randomToken, sha256 } from "../lib/secrets";
import { readUser } from "./users";

const SESSION_DAYS = 90;

export async function startSession(ctx: Context, userId: string): Promise<SessionGrant> {
  const token = randomToken();
  const createdAt = ctx.clock.now();
  const expiresAt = new Date(createdAt.getTime() + SESSION_DAYS * DAY_MS);
  await ctx.db
    .insertInto("sessions")
    .values({ userId, tokenHash: sha256(token), createdAt, expiresAt })
    .execute();
  const user = await readUser(ctx, userId);
  return { token, role: user.role, user };
}
