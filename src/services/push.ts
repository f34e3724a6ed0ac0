import type { Alert, HallDetail } from "@memorial/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { i18n } from "@/locales";
import { notifications } from "@/platform/notifications";

export interface PushEvent {
  hallId: string;
  alert: Alert;
}

export interface PushGateway {
  /** This device's token, or null where it can't or may not be notified. */
  register(): Promise<string | null>;
  /** Returns a function that stops it. */
  onReceive(handler: (event: PushEvent) => void): () => void;
  simulate(event: PushEvent): void;
}

const TOKEN_KEY = "push-token";

/** Has no delivery service: the open hall's live updates feed it through `simulate`. */
function localGateway(): PushGateway {
  const handlers = new Set<(event: PushEvent) => void>();
  return {
    async register() {
      if (!(await notifications.allow(i18n.t("alerts.channel")).catch(() => false))) return null;
      const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local:${randomUUID()}`;
      await AsyncStorage.setItem(TOKEN_KEY, token);
      return token;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    simulate: (event) => handlers.forEach((handler) => handler(event)),
  };
}

export const pushGateway: PushGateway = localGateway();

/** What a poll can tell of the alerts that the stream would have brought. */
export function alertsBetween(before: HallDetail, after: HallDetail): Alert[] {
  const raised: Record<Alert, boolean> = {
    new_condolence: after.counts.messages > before.counts.messages,
    video_ready: after.videoState === "ready" && before.videoState !== "ready",
    gift_delivered: after.counts.giftsDelivered > before.counts.giftsDelivered,
  };
  return (Object.keys(raised) as Alert[]).filter((alert) => raised[alert]);
}
