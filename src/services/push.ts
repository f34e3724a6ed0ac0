import type { HallAlert } from "@memorial/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { i18n } from "@/locales";
import { notifications } from "@/platform/notifications";

export type PushEvent = HallAlert;

export interface PushGateway {
  /** This device's token, or null where it can't or may not be notified. */
  register(): Promise<string | null>;
  /** Returns a function that stops it. */
  onReceive(handler: (event: PushEvent) => void): () => void;
  simulate(event: PushEvent): void;
}

const TOKEN_KEY = "push-token";

/** Has no delivery service: `followAlerts` feeds it through `simulate`. */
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
