import { getAlerts, LIMITS } from "@memorial/domain";
import { focusManager } from "@tanstack/react-query";
import { currentSession } from "@/state/session";
import { call } from "./call";
import { pushGateway } from "./push";

/** The halls whose event stream is alive, and so says at once when there is an alert to read. */
export const streamedHalls = new Set<string>();

let readNow: (() => Promise<void>) | undefined;

export const checkAlerts = (): void => void readNow?.();

function isAllStreamed(): boolean {
  const user = currentSession()?.user;
  return user?.role === "family" && user.hallIds.every((id) => streamedHalls.has(id));
}

/** Feeds the local gateway with what happens in any of this person's halls from now on, until it is stopped. */
export function followAlerts(): () => void {
  let after: number | undefined;
  let behind = false;
  let reading = false;

  // Uses no timer, since Android holds those back while the app is in the background.
  async function read() {
    behind = true;
    if (reading) return;
    reading = true;
    while (behind) {
      behind = false;
      const news = await call(getAlerts, { query: { after } }).catch(() => null);
      behind ||= news === null;
      if (!news || readNow !== read) break;
      after = news.latest;
      for (const alert of news.alerts) pushGateway.simulate(alert);
    }
    reading = false;
  }

  const poll = () => focusManager.isFocused() && (behind || !isAllStreamed()) && read();
  const polling = setInterval(poll, LIMITS.pollingMs);
  readNow = read;
  checkAlerts();
  return () => {
    clearInterval(polling);
    readNow = undefined;
  };
}
