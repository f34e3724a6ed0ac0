import { router, type Href } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { Dock, type DockItem } from "@/components";

export const HEADERLESS = { headerShown: false } as const;

/** Goes back, or after a reload or a link, to the screen that this one belongs under. */
export const backOr = (fallback: Href) => () => (router.canGoBack() ? router.back() : router.replace(fallback));

interface TabDockProps extends Pick<BottomTabBarProps, "state" | "navigation"> {
  items: readonly DockItem[];
  params?: object;
}

export function TabDock({ state, navigation, items, params }: TabDockProps) {
  return (
    <Dock
      items={items}
      current={state.routes[state.index]?.name}
      onSelect={(name) => navigation.navigate(name, params)}
    />
  );
}
