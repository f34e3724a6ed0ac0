import { getHall } from "@memorial/domain";
import { Redirect, router, Stack, useLocalSearchParams } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen, Surround, Unanswered, type DockItem } from "@/components";
import { queryClient, refresh } from "@/services";
import { followHall } from "@/services/live";
import { HallIdContext, useHall, useHallId, useUser } from "@/state";
import { KeptOffline } from "./KeptOffline";
import { backOr, HEADERLESS, TabDock } from "./navigation";
import { StatusBanners } from "./StatusBanners";

/** Where a person who has other halls goes to see them. */
function useHallList() {
  const user = useUser();
  if (user?.role === "admin") return "/halls";
  return user && user.hallIds.length > 1 ? "/choose" : null;
}

function HallGone() {
  const { t } = useTranslation();
  const id = useHallId();
  const list = useHallList();

  useEffect(() => {
    void refresh("me");
    // The refused hall itself stays in memory while this shows, or it would be asked for again.
    queryClient.removeQueries({ queryKey: [id], predicate: ({ queryKey }) => queryKey[2] !== getHall.path });
    return () => queryClient.removeQueries({ queryKey: [id] });
  }, [id]);

  return (
    <Screen title={t("appName")} onBack={null}>
      <EmptyState
        icon="lock-closed-outline"
        title={t("hallGone.title")}
        message={t("hallGone.message")}
        action={{ label: t("toStart"), onPress: () => router.dismissTo(list ?? "/choose") }}
      />
    </Screen>
  );
}

function OpenHall() {
  const { t } = useTranslation();
  const { id, hall, query, overline, readOnly, may } = useHall();
  const gone = query.error?.retryable === false;

  useEffect(() => (gone ? undefined : followHall(id)), [id, gone]);

  if (gone) return <HallGone />;
  if (!hall) {
    return (
      <Screen title={t("appName")}>
        <Unanswered query={query} />
      </Screen>
    );
  }
  return (
    <Surround overline={overline} banners={<StatusBanners archived={readOnly} />} onBack={backOr(`/hall/${id}`)}>
      <KeptOffline />
      <Stack
        screenOptions={HEADERLESS}
        screenLayout={({ route, children }) =>
          route.name === "monitor" && !may("monitor.read") ? <Redirect href={`/hall/${id}`} /> : children
        }
      />
    </Surround>
  );
}

export function HallLayout() {
  const { hallId } = useLocalSearchParams<{ hallId: string }>();
  return (
    <HallIdContext key={hallId} value={hallId}>
      <OpenHall />
    </HallIdContext>
  );
}

export function HallDockLayout() {
  const { t } = useTranslation();
  const hallId = useHallId();
  const list = useHallList();
  const items: DockItem[] = [
    { name: "index", label: t("dock.home"), icon: "home-outline" },
    { name: "notice", label: t("dock.notice"), icon: "document-text-outline" },
    { name: "video", label: t("dock.video"), icon: "film-outline" },
    { name: "condolences", label: t("dock.condolences"), icon: "chatbubble-ellipses-outline" },
    { name: "thanks", label: t("dock.thanks"), icon: "gift-outline" },
  ];
  return (
    <Tabs
      screenOptions={HEADERLESS}
      tabBar={(bar) => <TabDock {...bar} items={items} params={{ hallId }} />}
      screenLayout={({ route, children }) => (
        <Surround docked onBack={route.name === "index" && list ? () => router.dismissTo(list) : undefined}>
          {children}
        </Surround>
      )}
    >
      {items.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
