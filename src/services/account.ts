import { onlineManager } from "@tanstack/react-query";
import { eraseAccountFiles } from "@/platform/device-files";
import { restoreSession, useSessionStore } from "@/state/session";
import { discardCache, openCache } from "./cache";
import { reportError } from "./crash-reports";
import { sendEdits, stopRetrying } from "./edit-queue";
import { loadEdits, unloadEdits } from "./edit-store";
import { finishSignOuts } from "./sign-out";

/** Loads what the device keeps for one person. Returns a function that removes it. */
async function openAccount(userId: string) {
  await Promise.all([openCache(userId), loadEdits(userId).catch(reportError)]);
  const stopWatching = onlineManager.subscribe((online) => void (online && sendEdits()));
  void sendEdits();
  return async ({ expired }: { expired: boolean }) => {
    stopWatching();
    stopRetrying();
    // After an expiry the edits wait for the same person to sign in again.
    await Promise.all(
      [discardCache(), unloadEdits({ erase: !expired }), eraseAccountFiles()].map((step) => step.catch(reportError)),
    );
  };
}

/** Restores the last session with its cache and edits, then follows each sign-in and sign-out until stopped. */
export async function followAccount(): Promise<() => void> {
  await restoreSession().catch(reportError);
  let close: Awaited<ReturnType<typeof openAccount>> | undefined;
  let turn = Promise.resolve();

  function switchTo(userId: string | undefined, expired: boolean) {
    turn = turn
      .then(async () => {
        await close?.({ expired });
        close = userId ? await openAccount(userId) : undefined;
      })
      .catch(reportError);
  }

  switchTo(useSessionStore.getState().session?.user.id, false);
  const stop = useSessionStore.subscribe(({ session, expired }, before) => {
    if (session?.user.id !== before.session?.user.id) switchTo(session?.user.id, expired);
  });
  const stopRevoking = finishSignOuts();
  await turn;
  return () => {
    stop();
    stopRevoking();
  };
}
