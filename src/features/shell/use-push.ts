import { liveEventSchema, savePushToken, type Alert } from "@memorial/domain";
import { useQuery } from "@tanstack/react-query";
import { router, useGlobalSearchParams, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { toast } from "@/components";
import { notifications } from "@/platform/notifications";
import { call, reportError } from "@/services";
import { pushGateway, type PushEvent } from "@/services/push";

const SCREENS: Record<Alert, { name: string; docked: boolean }> = {
  new_condolence: { name: "condolences", docked: true },
  video_ready: { name: "video", docked: true },
  gift_delivered: { name: "deliveries", docked: false },
};

const pushEventSchema = liveEventSchema.pick({ hallId: true, alert: true }).required();

const pathOf = ({ hallId, alert }: PushEvent) => `/hall/${encodeURIComponent(hallId)}/${SCREENS[alert].name}`;

/** Registers this device once a session, shows each alert, and opens its screen on a tap. */
export function usePush(): void {
  const { t } = useTranslation();
  const pathname = usePathname();
  const { hallId: openHallId } = useGlobalSearchParams();

  // As a query, it waits for the network and is tried again on reconnecting.
  useQuery({
    queryKey: ["push-token"],
    staleTime: ({ state }) => (state.data === undefined ? 0 : "static"),
    async queryFn() {
      const token = await pushGateway.register();
      return token && call(savePushToken, { body: { token } });
    },
  });

  const open = useEffectEvent((event: PushEvent) => {
    const inDock = /^\/hall\/[^/]+(\/(notice|video|condolences|thanks))?$/.test(pathname);
    const dockIsBelow = event.hallId === openHallId && !inDock && SCREENS[event.alert].docked;
    if (dockIsBelow) router.dismissTo(pathOf(event));
    else router.navigate(pathOf(event));
  });

  const show = useEffectEvent((event: PushEvent) => {
    const message = t(`alerts.${event.alert}`);
    if (AppState.currentState === "background") {
      notifications.show(`${event.hallId}:${event.alert}`, message, { ...event }).catch(reportError);
    }
    toast(message, pathname === pathOf(event) ? undefined : { label: t("open"), onPress: () => open(event) });
  });

  useEffect(() => {
    const stopReceiving = pushGateway.onReceive((event) => show(event));
    const tapping = notifications.onTap((data) => {
      const event = pushEventSchema.safeParse(data).data;
      if (event) open(event);
    });
    tapping.catch(reportError);
    return () => {
      stopReceiving();
      tapping.then(
        (stop) => stop(),
        () => undefined,
      );
    };
  }, []);
}
