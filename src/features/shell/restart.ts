import { reloadAppAsync } from "expo";
import { Platform } from "react-native";
import { discardCache } from "@/services/cache";

/** Starts afresh, without the cache, which may be what broke the screen. Queued edits stay. */
export async function restartAtLanding(): Promise<void> {
  await discardCache();
  if (Platform.OS === "web") window.location.assign(`${process.env.EXPO_BASE_URL ?? ""}/`);
  else await reloadAppAsync();
}
