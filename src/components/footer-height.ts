import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { create } from "zustand";

/** How much of the window's foot the screen in view covers with its footer. A toast stays above it. */
export const useFooterHeight = create<number>(() => 0);

export function ReportFooter({ height }: { height: number }) {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    useFooterHeight.setState(height, true);
    return () => useFooterHeight.setState(0, true);
  }, [focused, height]);
  return null;
}
