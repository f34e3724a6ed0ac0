import { router } from "expo-router";

const IN_DOCK = ["notice", "video", "condolences", "thanks"] as const;

export type HallScreen =
  (typeof IN_DOCK)[number] | "send" | "deliveries" | "keepsake" | "monitor" | "members" | "activity" | "details";

export function openScreen(hallId: string, screen: HallScreen): void {
  const go = IN_DOCK.some((name) => name === screen) ? router.navigate : router.push;
  go(`/hall/${hallId}/${screen}`);
}
