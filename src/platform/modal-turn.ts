import { useLayoutEffect, useState } from "react";
import { Platform } from "react-native";

const MODAL_CLOSING_MS = 50;
const TAKES_TURNS = Platform.OS === "ios";

let heldUntil = 0;

export function holdModals(ms: number): void {
  heldUntil = Math.max(heldUntil, Date.now() + ms);
}

/**
 * A Modal's `visible`. iOS may refuse to present one while a picker or another modal is closing, and React Native then
 * takes it for shown and never tries again.
 */
export function useModalTurn(): boolean {
  const [visible, setVisible] = useState(!TAKES_TURNS);
  useLayoutEffect(() => {
    if (!TAKES_TURNS) return undefined;
    const show = () => setVisible(true);
    const waitMs = heldUntil - Date.now();
    const waiting = waitMs > 0 ? setTimeout(show, waitMs) : void show();
    return () => {
      clearTimeout(waiting);
      holdModals(MODAL_CLOSING_MS);
    };
  }, []);
  return visible;
}
