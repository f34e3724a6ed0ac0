import { QueryClientProvider } from "@tanstack/react-query";
import { SplashScreen, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ConfirmHost, ToastHost } from "@/components";
import { useDeviceLanguage } from "@/locales";
import { useFontsSettled } from "@/platform/fonts";
import { preparePlatform } from "@/platform/start-up";
import { queryClient } from "@/services";
import { followAccount } from "@/services/account";
import { watchConnection } from "@/services/connection";
import { startCrashReports } from "@/services/crash-reports";
import { useUser } from "@/state";
import { HEADERLESS } from "./navigation";

startCrashReports();
preparePlatform();
void SplashScreen.preventAutoHideAsync();

// Once for the app's life: Retry on the crash screen mounts this layout again.
let following: Promise<unknown> | undefined;

function useAccountRestored(): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    following ??= followAccount();
    void following.finally(() => setRestored(true));
  }, []);
  return restored;
}

export function RootLayout() {
  const signedIn = useUser() !== null;
  const restored = useAccountRestored();
  const ready = useFontsSettled() && restored;

  useDeviceLanguage();
  useEffect(() => watchConnection(), []);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  // The guards wait for the stored session, or a reload would lose its address.
  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="dark" />
        <Stack screenOptions={HEADERLESS}>
          <Stack.Screen name="index" />
          <Stack.Protected guard={!signedIn}>
            <Stack.Screen name="(signed-out)" />
          </Stack.Protected>
          <Stack.Protected guard={signedIn}>
            <Stack.Screen name="(signed-in)" />
          </Stack.Protected>
        </Stack>
        <ToastHost />
        <ConfirmHost />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
