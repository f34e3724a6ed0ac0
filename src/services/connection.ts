import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

export const isOnline = (): boolean => onlineManager.isOnline();

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

export const useOnline = (): boolean => useSyncExternalStore(subscribe, isOnline);

/** Tells the cache when the network or the app comes back. Returns a function that stops it. */
export function watchConnection(): () => void {
  // Not `isInternetReachable`: a funeral home's server may be on a network with no way out.
  const report = ({ isConnected }: NetworkState) => onlineManager.setOnline(isConnected !== false);
  getNetworkStateAsync().then(report, () => onlineManager.setOnline(true));
  const network = addNetworkStateListener(report);
  const app = AppState.addEventListener("change", (state) => focusManager.setFocused(state !== "background"));
  return () => {
    network.remove();
    app.remove();
  };
}
