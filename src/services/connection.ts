import { LIMITS } from "@memorial/domain";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

export const isOnline = (): boolean => onlineManager.isOnline();

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

export const useOnline = (): boolean => useSyncExternalStore(subscribe, isOnline);

/** Tells the cache when the network or the app comes back. Returns a function that stops it. */
export function watchConnection(): () => void {
  let reports = 0;

  // Not `isInternetReachable`: a funeral home's server may be on a network with no way out.
  function report({ isConnected }: NetworkState) {
    reports++;
    onlineManager.setOnline(isConnected !== false);
  }

  async function ask() {
    const before = reports;
    const state = await getNetworkStateAsync().catch(() => ({}));
    if (reports === before) report(state);
  }

  const network = addNetworkStateListener(report);
  // Android cuts a dozing app off, which reads as offline, and sends no event when it lets it back on.
  const asking = setInterval(() => isOnline() || ask(), LIMITS.pollingMs);
  const app = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state !== "background");
    if (state === "active") void ask();
  });
  void ask();
  return () => {
    clearInterval(asking);
    network.remove();
    app.remove();
  };
}
