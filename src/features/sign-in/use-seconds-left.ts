import { useEffect, useState } from "react";

export const inSeconds = (seconds = 0): number => Date.now() + seconds * 1000;

/** Counts down to a moment on this device's clock, so that time spent in the background counts too. */
export function useSecondsLeft(deadline: number): number {
  const [, tick] = useState(0);
  const left = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
  const running = left > 0;
  useEffect(() => {
    if (!running) return undefined;
    const timer = setInterval(() => tick((count) => count + 1), 1000);
    return () => clearInterval(timer);
  }, [running]);
  return left;
}
