import { hallAlertSchema, savePushToken, type Alert } from "@memorial/domain";
import { useQuery } from "@tanstack/react-query";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { toast } from "@/components";
import { notifications } from "@/platform/notifications";
import { call, reportError } from "@/services";
import { followAlerts } from "@/services/alerts";
import { pushGateway, type PushEvent } from "@/services/push";
import { useIsAdmin } from "@/state";

const SCREENS: Record<Alert, { name: string; docked: boolean }> = {
  new_condolence: { name: "condolences", docked: true },
  video_ready: { name: "video", docked: true },
  gift_delivered: { name: "deliveries", docked: false },
};

const pathOf = ({ hallId, alert }: PushEvent) => `/hall/${encodeURIComponent(hallId)}/${SCREENS[alert].name}`;

/** Registers this device once a session, shows each alert, and opens its screen on a tap. */
export function usePush(): void {
  const { t } = useTranslation();
  const pathname = usePathname();
  // Not from the search params, which keep the id of a hall that the app started in.
  const openHallId = /^\/hall\/([^/]+)/.exec(pathname)?.[1];

  // As a query, it waits for the network and is tried again on reconnecting.
  useQuery({
    queryKey: ["push-token"],
    staleTime: ({ state }) => (state.data === undefined ? 0 : "static"),
    async queryFn() {
      const token = await pushGateway.register();
      return token && call(savePushToken, { body: { token } });
    },
  });

  const hallList = useIsAdmin() ? "/halls" : "/choose";
  const toOpenNext = useRef<PushEvent>(null);
  useEffect(() => {
    const event = toOpenNext.current;
    toOpenNext.current = null;
    if (event && !openHallId) router.navigate(pathOf(event));
  }, [pathname, openHallId]);

  const open = useEffectEvent((event: PushEvent) => {
    // The router takes two halls for one screen, and would change only the address. So the open one is left first.
    if (openHallId && openHallId !== event.hallId) {
      toOpenNext.current = event;
      return router.dismissTo(hallList);
    }
    const inDock = /^\/hall\/[^/]+(\/(notice|video|condolences|thanks))?$/.test(pathname);
    const dockIsBelow = openHallId && !inDock && SCREENS[event.alert].docked;
    if (dockIsBelow) router.dismissTo(pathOf(event));
    else router.navigate(pathOf(event));
  });

  const show = useEffectEvent((event: PushEvent) => {
    const news = t(`alerts.${event.alert}`);
    const whose = `${t("deceased", { name: event.deceasedName })} · ${event.room}`;
    if (AppState.currentState === "background") {
      notifications
        .show(`${event.hallId}:${event.alert}`, { title: whose, body: news, data: event })
        .catch(reportError);
    }
    const message = event.hallId === openHallId ? news : `${whose}\n${news}`;
    toast(message, pathname === pathOf(event) ? undefined : { label: t("open"), onPress: () => open(event) });
  });

  useEffect(() => {
    const stopReceiving = pushGateway.onReceive((event) => show(event));
    const stopFollowing = followAlerts();
    const tapping = notifications.onTap((data) => {
      const event = hallAlertSchema.safeParse(data).data;
      if (event) open(event);
    });
    tapping.catch(reportError);
    return () => {
      stopFollowing();
      stopReceiving();
      tapping.then(
        (stop) => stop(),
        () => undefined,
      );
    };
  }, []);
}
