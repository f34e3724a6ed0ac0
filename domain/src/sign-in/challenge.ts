import { DAY_MS, type Refusal } from "../common";
import { LIMITS } from "../limits";
import { codeExpired, lastWrongCode, signInLocked, wrongCode } from "./refusals";

const WEEK_MS = 7 * DAY_MS;

/** The code that a number or an address is waiting on, and its wrong tries. A new code leaves the counts alone. */
export interface Challenge {
  codeHash: string | null;
  codeExpiresAt: string | null;
  wrongTries: number;
  lockedUntil: string | null;
  wrongThisWeek: number;
  weekEndsAt: string | null;
}

export const NO_WRONG_TRIES = { wrongTries: 0, lockedUntil: null, wrongThisWeek: 0, weekEndsAt: null } as const;

const msUntil = (instant: string | null, now: Date) => (instant ? Math.max(0, Date.parse(instant) - now.getTime()) : 0);
const after = (now: Date, ms: number) => new Date(now.getTime() + ms).toISOString();

export const lockedForSeconds = ({ lockedUntil }: Pick<Challenge, "lockedUntil">, now: Date): number =>
  Math.ceil(msUntil(lockedUntil, now) / 1000);

function countWrongTry(stored: Challenge, now: Date): Challenge {
  const isNewWeek = msUntil(stored.weekEndsAt, now) === 0;
  const before = isNewWeek ? { ...stored, wrongThisWeek: 0, weekEndsAt: after(now, WEEK_MS) } : stored;
  const counted = { ...before, wrongTries: before.wrongTries + 1, wrongThisWeek: before.wrongThisWeek + 1 };
  const isSlowGuessing = counted.wrongThisWeek >= LIMITS.signInTriesAWeek;
  if (counted.wrongTries < LIMITS.signInTries && !isSlowGuessing) return counted;
  const lockMs = Math.max(LIMITS.signInLockMs, isSlowGuessing ? msUntil(counted.weekEndsAt, now) : 0);
  return { ...counted, wrongTries: 0, lockedUntil: after(now, lockMs) };
}

/** Judges one try. `refusal` is null for the right code, which is then used up. Store `next` either way. */
export function judgeTry(stored: Challenge, isRight: boolean, now: Date): { next: Challenge; refusal: Refusal | null } {
  const locked = lockedForSeconds(stored, now);
  if (locked > 0) return { next: stored, refusal: signInLocked(locked) };
  // No guess could have worked, so this one isn't counted.
  if (stored.codeHash && msUntil(stored.codeExpiresAt, now) === 0) return { next: stored, refusal: codeExpired() };
  if (isRight) return { next: { ...stored, codeHash: null, codeExpiresAt: null, wrongTries: 0 }, refusal: null };

  const next = countWrongTry(stored, now);
  const nowLocked = lockedForSeconds(next, now);
  const triesLeft = Math.min(LIMITS.signInTries - next.wrongTries, LIMITS.signInTriesAWeek - next.wrongThisWeek);
  return { next, refusal: nowLocked > 0 ? lastWrongCode(nowLocked) : wrongCode(triesLeft) };
}
