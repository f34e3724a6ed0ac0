import { getStringAsync, setStringAsync } from "expo-clipboard";
import { openBrowserAsync } from "expo-web-browser";
import { Platform, Share } from "react-native";
import { i18n } from "@/locales";
import { toast } from "@/state/toast";
import { absoluteUrl } from "./server-address";

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  toast(i18n.t(copied ? "copied" : "unexpected"));
}

/** Empty where the person does not allow pasting. */
export const readClipboard = (): Promise<string> => getStringAsync().catch(() => "");

/** Opens the share sheet. A browser that has none copies the text. */
export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    const dismissed = error instanceof Error && error.name === "AbortError";
    if (!dismissed) await copyText(message);
  }
}

export async function openLink(url: string): Promise<void> {
  if (Platform.OS === "web") window.open(absoluteUrl(url), "_blank", "noopener");
  else await openBrowserAsync(absoluteUrl(url));
}
