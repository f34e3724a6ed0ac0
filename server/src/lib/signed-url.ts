import { HOUR_MS } from "@memorial/domain";
import type { Context } from "./context";
import { sameSecret } from "./secrets";

// Expiry moves in steps, so that a URL stays the same, and cached, for hours. It is good for one to two steps.
const STEP_MS = 6 * HOUR_MS;

export interface Signature {
  expires: string;
  signature: string;
}

/** A link to one of our paths for what can't send a header: a player, an image tag, a browser tab. */
export function signedUrl({ settings, secrets, clock }: Context, path: string): string {
  const expires = (Math.floor(clock.now().getTime() / STEP_MS) + 2) * (STEP_MS / 1000);
  return `${settings.publicUrl}${path}?expires=${expires}&signature=${secrets.sign("url", `${path} ${expires}`)}`;
}

export function isSigned(
  { secrets, clock }: Context,
  path: string,
  { expires, signature }: Partial<Signature>,
): boolean {
  const inTime = Number(expires) * 1000 > clock.now().getTime();
  return inTime && sameSecret(signature ?? "", secrets.sign("url", `${path} ${expires}`));
}

export function fileUrl(ctx: Context, key: string): string;
export function fileUrl(ctx: Context, key: string | null): string | null;
export function fileUrl(ctx: Context, key: string | null): string | null {
  return key && signedUrl(ctx, `/files/${key}`);
}
