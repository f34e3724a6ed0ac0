import {
  channelOf,
  CODE_DIGITS,
  codeMessage,
  DAY_MS,
  HOUR_MS,
  judgeTry,
  LIMITS,
  lockedForSeconds,
  NO_WRONG_TRIES,
  tooManyCodes,
  type CodeSent,
  type Refusal,
} from "@memorial/domain";
import { randomInt } from "node:crypto";
import { spend, type Allowance } from "../lib/allowance";
import type { Context } from "../lib/context";
import { networkOf, type RequestContext } from "../lib/http";
import { queueMessages } from "../lib/outgoing";
import { randomToken, sameSecret } from "../lib/secrets";
import { readFuneralHome } from "../settings";

export const CODE_CEILINGS = {
  // A whole funeral home can be behind one Wi-Fi address.
  address: { name: "codes-by-address", most: LIMITS.codes.anAddressAnHour, windowMs: HOUR_MS },
  hourly: { name: "codes-an-hour", most: LIMITS.codes.anHour, windowMs: HOUR_MS },
  daily: { name: "codes-a-day", most: LIMITS.codes.aDay, windowMs: DAY_MS },
} satisfies Record<string, Allowance>;

interface Person {
  phone: string;
  email: string | null;
}

const keyOf = ({ secrets }: Context, subject: string) => secrets.sign("challenge", subject);
const hashOf = ({ secrets }: Context, subject: string, code: string) => secrets.sign("code", `${subject} ${code}`);
const keysOf = (ctx: Context, { phone, email }: Person) => [phone, email ?? []].flat().map((own) => keyOf(ctx, own));

export async function spendCode(ctx: Context, ceiling: Allowance, spender: string): Promise<void> {
  const wait = await spend(ctx, ceiling, spender);
  if (wait !== null) throw tooManyCodes(wait);
}

interface CodeRequest {
  to: string;
  /** What the code proves. For signing in, the number or address itself. */
  subject: string;
  /** A stranger's challenge behaves like any other, but nothing is sent and no code fits it. */
  isStranger?: boolean;
}

export async function issueCode(ctx: RequestContext, { to, subject, isStranger }: CodeRequest): Promise<CodeSent> {
  await spendCode(ctx, CODE_CEILINGS.hourly, to);
  await spendCode(ctx, CODE_CEILINGS.daily, to);
  const now = ctx.clock.now();
  const code = isStranger ? randomToken() : String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
  const fresh = { codeHash: hashOf(ctx, subject, code), codeExpiresAt: new Date(now.getTime() + LIMITS.signInCodeMs) };
  const challenge = await ctx.db
    .insertInto("codeChallenges")
    .values({ key: keyOf(ctx, subject), ...fresh })
    .onConflict((conflict) => conflict.column("key").doUpdateSet(fresh))
    .returning("lockedUntil")
    .executeTakeFirstOrThrow();
  const message = codeMessage(code, (await readFuneralHome(ctx))?.name, ctx.language);
  // A stranger's text is queued too, stale and to nobody, so that their answer takes as long as a member's.
  const [recipient, staleAt] = isStranger ? ["", new Date(0)] : [to, fresh.codeExpiresAt];
  await queueMessages(ctx, [{ to: recipient, channel: channelOf(to), ...message }], { urgent: true, staleAt });
  // Last, since everyone behind the address waits on this row until the commit.
  await spendCode(ctx, CODE_CEILINGS.address, networkOf(ctx.request));
  return { expiresInSeconds: LIMITS.signInCodeMs / 1000, lockedForSeconds: lockedForSeconds(challenge, now) };
}

/** Null for the right code. Return a refusal from the handler, since throwing it would undo the count. */
export async function tryCode(ctx: Context, subject: string, code: string): Promise<Refusal | null> {
  const key = keyOf(ctx, subject);
  // The upsert locks the row, so that parallel tries are judged one after another.
  const stored = await ctx.db
    .insertInto("codeChallenges")
    .values({ key })
    .onConflict((conflict) => conflict.column("key").doUpdateSet({ key }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const isRight = sameSecret(hashOf(ctx, subject, code), stored.codeHash ?? "");
  const { next, refusal } = judgeTry(stored, isRight, ctx.clock.now());
  if (next !== stored) await ctx.db.updateTable("codeChallenges").set(next).where("key", "=", key).execute();
  return refusal;
}

/** Returns a test of whether one of these people is locked out, by number or by address. */
export async function readLocks(ctx: Context, people: Person[]): Promise<(person: Person) => boolean> {
  const keys = people.flatMap((person) => keysOf(ctx, person));
  if (keys.length === 0) return () => false;
  const rows = await ctx.db
    .selectFrom("codeChallenges")
    .where("key", "in", keys)
    .where("lockedUntil", ">", ctx.clock.now().toISOString())
    .select("key")
    .execute();
  const locked = new Set(rows.map((row) => row.key));
  return (person) => keysOf(ctx, person).some((key) => locked.has(key));
}

export async function liftLock(ctx: Context, person: Person): Promise<void> {
  await ctx.db.updateTable("codeChallenges").set(NO_WRONG_TRIES).where("key", "in", keysOf(ctx, person)).execute();
}
