import { Platform } from "react-native";

const CHANNEL = "hall-updates";

// Importing it throws in Expo Go on Android, so it loads on first use.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const load = async () => require("expo-notifications") as typeof import("expo-notifications");

/** The phone's own notifications, posted by the app itself. */
export const notifications = {
  /** Asks for as long as the system lets it: once on iOS, twice on Android. */
  async allow(channelName: string): Promise<boolean> {
    const sdk = await load();
    // Android asks for permission only once a channel exists.
    if (Platform.OS === "android") {
      await sdk.setNotificationChannelAsync(CHANNEL, {
        name: channelName,
        importance: sdk.AndroidImportance.DEFAULT,
        sound: null,
      });
    }
    const known = await sdk.getPermissionsAsync();
    // Not `status`: Android says "denied" before it has ever asked.
    return !known.granted && known.canAskAgain ? (await sdk.requestPermissionsAsync()).granted : known.granted;
  },

  /** A later one with the same identifier replaces it. Silent, since the phone is at a funeral. */
  async show(
    identifier: string,
    content: { title: string; body: string; data: Record<string, unknown> },
  ): Promise<void> {
    const trigger = Platform.OS === "android" ? { channelId: CHANNEL } : null;
    await (await load()).scheduleNotificationAsync({ identifier, content: { ...content, sound: false }, trigger });
  },

  /** Also hears the tap that started the app. Resolves to a function that stops it. */
  async onTap(handler: (data: unknown) => void): Promise<() => void> {
    const sdk = await load();
    const hear = (response: ReturnType<typeof sdk.getLastNotificationResponse>) => {
      if (!response) return;
      sdk.clearLastNotificationResponse();
      handler(response.notification.request.content.data);
    };
    hear(sdk.getLastNotificationResponse());
    const subscription = sdk.addNotificationResponseReceivedListener(hear);
    return () => subscription.remove();
  },
};
