import { getMe } from "@memorial/domain";
import { Stack } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Surround, type DockItem } from "@/components";
import { openUploads } from "@/features/video";
import { reportError, useInstallation, useResource } from "@/services";
import { updateUser, useIsAdmin } from "@/state";
import { Landing } from "./Landing";
import { backOr, HEADERLESS, TabDock } from "./navigation";
import { StatusBanners } from "./StatusBanners";
import { usePush } from "./use-push";

const ADMIN_ROUTES = ["halls", "halls/new", "sales", "catalogue", "staff"];

/** Apart from the layout, which would otherwise render again at each change of address. */
function Push() {
  usePush();
  return null;
}

export const SignedOutLayout = () => <Stack screenOptions={HEADERLESS} />;

export function SignedInLayout() {
  const admin = useIsAdmin();
  const { data: me } = useResource(getMe, {}, { scope: "me" });
  const { data: installation } = useInstallation();

  useEffect(() => void openUploads(), []);
  useEffect(() => {
    if (me) updateUser(me).catch(reportError);
  }, [me]);

  return (
    <Surround overline={installation?.funeralHome?.name} banners={<StatusBanners />}>
      <Push />
      <Stack
        screenOptions={HEADERLESS}
        screenLayout={({ route, children }) => {
          if (!admin && ADMIN_ROUTES.includes(route.name)) return <Landing />;
          return <Surround onBack={route.name === "choose" ? undefined : backOr("/")}>{children}</Surround>;
        }}
      />
    </Surround>
  );
}

/** Outside a hall. Staff get a dock; a family has only Settings here. */
export function OfficeLayout() {
  const { t } = useTranslation();
  const admin = useIsAdmin();
  const items: DockItem[] = [
    { name: "halls", label: t("dock.halls"), icon: "business-outline" },
    { name: "sales", label: t("dock.sales"), icon: "receipt-outline" },
    { name: "settings", label: t("dock.settings"), icon: "settings-outline" },
  ];
  return (
    <Surround docked={admin} {...(admin && { onBack: undefined })}>
      <Tabs
        screenOptions={HEADERLESS}
        backBehavior={admin ? "firstRoute" : "none"}
        tabBar={(bar) => admin && <TabDock {...bar} items={items} />}
        screenLayout={({ route, children }) => (!admin && ADMIN_ROUTES.includes(route.name) ? <Landing /> : children)}
      >
        {items.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </Surround>
  );
}
