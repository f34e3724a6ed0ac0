import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet } from "react-native";
import { create } from "zustand";
import { color, radius, shadow, space } from "@/theme/tokens";
import { Button } from "./Button";
import type { Question } from "./confirm.types";
import { Column } from "./Layout";
import { SideBySide } from "./SideBySide";
import { Text } from "./Text";

const useAsked = create<{ asked: (Question & { resolve: (agreed: boolean) => void }) | null }>(() => ({ asked: null }));

function answer(agreed: boolean) {
  useAsked.getState().asked?.resolve(agreed);
  useAsked.setState({ asked: null });
}

export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useAsked.setState({ asked: { ...question, resolve } }));
}

export function ConfirmHost() {
  const { t } = useTranslation();
  const { asked } = useAsked();
  if (!asked) return null;
  return (
    <Modal transparent aria-label={asked.title} onRequestClose={() => answer(false)}>
      <ScrollView contentContainerStyle={styles.scrim}>
        <Column gap="xl" testID="confirm" style={styles.dialog}>
          <Column gap="sm">
            <Text variant="heading" heading={2}>
              {asked.title}
            </Text>
            {!!asked.message && <Text tone="secondary">{asked.message}</Text>}
          </Column>
          <SideBySide>
            <Button grow variant="secondary" label={asked.cancelLabel ?? t("cancel")} onPress={() => answer(false)} />
            <Button
              grow
              variant={asked.destructive ? "danger" : "primary"}
              label={asked.confirmLabel}
              onPress={() => answer(true)}
            />
          </SideBySide>
        </Column>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.gutter,
    backgroundColor: color.scrim,
  },
  dialog: {
    ...shadow.raised,
    width: "100%",
    maxWidth: 400,
    padding: space.xl,
    borderRadius: radius.panel,
    backgroundColor: color.sheet,
  },
});
