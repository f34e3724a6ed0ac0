import { useEffect, useId, useLayoutEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { hideToast, useToastStore } from "@/state/toast";
import { color, radius, shadow, size, space } from "@/theme/tokens";
import { dockClearance } from "./Dock";
import { useFooterHeight } from "./footer-height";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useKeyboardShown } from "./use-keyboard-shown";

const SHOWN_MS = { plain: 4000, withAction: 8000 };

const useHosts = create<string[]>(() => []);

/** A sheet covers the app's own host and brings another. Only the newest speaks. */
function useIsTopmost(): boolean {
  const id = useId();
  useLayoutEffect(() => {
    useHosts.setState((hosts) => [...hosts, id], true);
    return () => useHosts.setState((hosts) => hosts.filter((host) => host !== id), true);
  }, [id]);
  return useHosts((hosts) => hosts.at(-1) === id);
}

/** Clear of the title, the main action and the dock. A sheet or the keyboard leaves room only at the top. */
export function ToastHost({ overSheet }: { overSheet?: boolean }) {
  const topmost = useIsTopmost();
  const shown = useToastStore((state) => (topmost ? state.shown : null));
  const { top, bottom } = useSafeAreaInsets();
  const atTop = useKeyboardShown() || overSheet;
  const covered = Math.max(useFooterHeight(), dockClearance(bottom) + space.md);
  const place = atTop ? { top: top + space.md } : { bottom: covered };
  const action = shown?.action;

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(hideToast, shown.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View aria-live="polite" pointerEvents="box-none" style={[styles.berth, place]}>
      {shown && (
        <View role="status" testID="toast" pointerEvents={action ? "box-none" : "none"} style={styles.toast}>
          <Text variant="secondary" tone="onDark" style={styles.message}>
            {shown.message}
          </Text>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <Text variant="secondary" tone="onDark" strong style={styles.actionLabel}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  berth: { position: "absolute", left: space.gutter, right: space.gutter, alignItems: "center" },
  toast: {
    ...shadow.raised,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    width: "100%",
    maxWidth: 480,
    paddingHorizontal: space.gutter,
    borderRadius: radius.tile,
    backgroundColor: color.dark,
  },
  message: { flex: 1, paddingVertical: space.card, pointerEvents: "none" },
  action: { minWidth: size.touch, minHeight: size.touch, alignItems: "flex-end", justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
});
