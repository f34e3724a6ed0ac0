import { getHall, getInstallation, getMe, type HallDetail, type Language, type Role } from "@memorial/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { act, cleanupAsync, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ToastHost } from "@/components";
import { i18n } from "@/locales";
import { queryClient, setResource } from "@/services";
import { sendEdits, stopRetrying } from "@/services/edit-queue";
import { unloadEdits } from "@/services/edit-store";
import { HallIdContext, useSessionStore } from "@/state";
import { hideToast } from "@/state/toast";
import { cannedServer, type Canned } from "./canned-server";
import { aHall, anInstallation, aUser } from "./fixtures";

export * from "./canned-server";
export * from "./fixtures";
export { sizeOf, willPick } from "./photo-library";

interface Situation {
  /** `null` is signed out. */
  as?: Role | null;
  hall?: Partial<HallDetail>;
  answers?: Canned[];
  language?: Language;
  offline?: boolean;
  /** The route's search parameters. */
  params?: Record<string, string>;
}

notifyManager.setNotifyFunction((notify) => void act(notify));

beforeEach(() => void jest.useRealTimers());

afterEach(async () => {
  await cleanupAsync();
  stopRetrying();
  hideToast();
  queryClient.clear();
  onlineManager.setOnline(true);
  useSessionStore.setState({ session: null, expired: false });
  await unloadEdits({ erase: false });
  await AsyncStorage.clear();
  await i18n.changeLanguage("ko");
});

export const setOnline = (online: boolean) =>
  act(async () => {
    onlineManager.setOnline(online);
    if (online) void sendEdits();
  });

/** Renders a screen under a real router, inside an open hall. Timers are fake from here on. */
export async function renderScreen(element: ReactElement, situation: Situation = {}) {
  const { as = "family", answers = [], language = "ko", offline = false, params = {} } = situation;
  const hall = aHall({ standing: as === "admin" ? "admin" : "chief", ...situation.hall });
  const user = aUser({ role: as ?? "family", hallIds: [hall.id] });
  const server = cannedServer([[getHall, hall], [getMe, user], [getInstallation, anInstallation()], ...answers]);

  await i18n.changeLanguage(language);
  onlineManager.setOnline(!offline);
  useSessionStore.setState({ session: as && { token: "test-token", user } });
  setResource(getHall, { params: { id: hall.id } }, [hall.id, "hall"], hall);

  const view = renderRouter(
    { index: () => element, "[...elsewhere]": () => null },
    {
      initialUrl: `/?${new URLSearchParams(params)}`,
      wrapper: ({ children }) => (
        <GestureHandlerRootView>
          <QueryClientProvider client={queryClient}>
            <HallIdContext value={hall.id}>{children}</HallIdContext>
            <ToastHost />
          </QueryClientProvider>
        </GestureHandlerRootView>
      ),
    },
  );
  await act(async () => undefined);
  return { ...server, hall, user, screen, router, pathname: () => view.getPathname() };
}
