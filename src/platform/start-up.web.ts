import { currentLanguage, i18n } from "@/locales";

/** Browsers allow a service worker only on HTTPS and on loopback. */
async function keepAppFiles() {
  await navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL ?? ""}/service-worker.js`);
  const { active } = await navigator.serviceWorker.ready;
  const observer = new PerformanceObserver((loaded) =>
    active?.postMessage(loaded.getEntries().map(({ name }) => name)),
  );
  observer.observe({ type: "resource", buffered: true });
  await document.fonts.ready;
  setTimeout(() => observer.disconnect(), 5000);
}

export function preparePlatform(): void {
  document.documentElement.lang = currentLanguage();
  document.title = i18n.t("appName");
  // Without the worker the app still runs; only a cold start needs the network.
  if (!__DEV__ && "serviceWorker" in navigator) keepAppFiles().catch(() => undefined);
}
