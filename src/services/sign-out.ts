import { MINUTE_MS, signOut } from "@memorial/domain";
import { onlineManager } from "@tanstack/react-query";
import { vault } from "@/platform/vault";
import { currentSession, endSession } from "@/state/session";
import { callRoute } from "./call";
import { toCallError } from "./call-error";
import { reportError } from "./crash-reports";

const UNREVOKED_KEY = "unrevoked-tokens";

let turn = Promise.resolve();

const unrevoked = async () => (await vault.read(UNREVOKED_KEY))?.split(" ") ?? [];

function changeUnrevoked(change: (tokens: string[]) => string[]): Promise<void> {
  turn = turn
    .then(async () => {
      const tokens = change(await unrevoked());
      await (tokens.length > 0 ? vault.write(UNREVOKED_KEY, tokens.join(" ")) : vault.erase(UNREVOKED_KEY));
    })
    .catch(reportError);
  return turn;
}

async function revoke(token: string) {
  const isOver = await callRoute(signOut, {}, { token }).then(
    () => true,
    (error) => toCallError(error).status === 401,
  );
  if (isOver) await changeUnrevoked((tokens) => tokens.filter((other) => other !== token));
}

// An unreadable keychain is read again at the next try.
const revokeAll = async () => Promise.all((await unrevoked().catch(() => [])).map(revoke));

/** Signs out on this device at once. The token is kept, for nothing else, until the server has ended its session. */
export async function signOutHere(): Promise<void> {
  const token = currentSession()?.token;
  if (!token) return;
  await changeUnrevoked((tokens) => [...tokens, token]);
  void revoke(token);
  await endSession();
}

/** Tells the server of the sign-outs that it has missed. Returns a function that stops it. */
export function finishSignOuts(): () => void {
  const trying = setInterval(revokeAll, MINUTE_MS);
  const stopWatching = onlineManager.subscribe((online) => void (online && revokeAll()));
  void revokeAll();
  return () => {
    clearInterval(trying);
    stopWatching();
  };
}
