import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useModalTurn } from "@/platform/modal-turn";
import { color, radius, size, space } from "@/theme/tokens";
import { Button, IconButton } from "./Button";
import { Card } from "./Card";
import { confirmDiscard } from "./discard";
import { InSheetContext } from "./Input";
import { Column, Inline } from "./Layout";
import { SideBySide } from "./SideBySide";
import { Text } from "./Text";
import { ToastHost } from "./ToastHost";
import { useLargeText } from "./use-large-text";

export interface SheetProps {
  /** The children exist only while it is open. Left out, the sheet is open for as long as it is rendered. */
  open?: boolean;
  title: string;
  description?: string;
  onClose: () => void;
  /** Adds equal Cancel and Save buttons. Saving does not close the sheet. */
  onSave?: () => unknown;
  saveLabel?: string;
  saveDisabled?: boolean;
  busy?: boolean;
  /** Something has been typed, so closing asks first. */
  dirty?: boolean;
  /** Leaves out the card around the children. */
  bare?: boolean;
  /** The children are Rows, as in a picker. */
  rows?: boolean;
  /** Between the card and the buttons: an ActionError, a Delete button. */
  footer?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

const ON_WEB = Platform.OS === "web";

// The usual spring advances by frames, so a busy device showed the backdrop alone for seconds. This goes by the clock.
const SLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };

const Paper = ({ style }: BottomSheetBackgroundProps) => <View pointerEvents="none" style={[style, styles.paper]} />;

const Grip = () => <View style={styles.grip} />;

export const Sheet = ({ open = true, ...props }: SheetProps) => (open ? <OpenSheet {...props} /> : null);

function OpenSheet(props: SheetProps) {
  const { title, description, onClose, onSave, saveLabel, saveDisabled, busy, dirty, bare, footer, children } = props;
  const { t } = useTranslation();
  const visible = useModalTurn();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // A large heading that stayed in view would leave no room for the form.
  const pinned = useLargeText() ? [] : [0];

  async function askToClose() {
    if (!busy && (!dirty || (await confirmDiscard()))) onClose();
  }

  // The modal brings the focus trap, Escape and Android's back button, and keeps the screen's React context.
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={askToClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={askToClose} style={StyleSheet.absoluteFill} />
        <BottomSheet
          // Otherwise a browser scrolls the sheet's clipped frame to a field that is focused while it slides in.
          detached={ON_WEB}
          animationConfigs={SLIDE}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          backgroundComponent={Paper}
          handleComponent={Grip}
          topInset={insets.top + size.touch}
          // A browser's drag selects text or scrolls.
          enableContentPanningGesture={!ON_WEB}
          enablePanDownToClose={!dirty && !busy}
          keyboardBlurBehavior="restore"
          onClose={onClose}
          style={{ marginHorizontal: Math.max(0, (width - size.readable) / 2) }}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={pinned} testID={props.testID}>
            <View>
              <Inline style={styles.heading}>
                <Column gap="xs" grow>
                  <Text variant="heading" heading={2}>
                    {title}
                  </Text>
                  {!!description && <Text variant="secondary">{description}</Text>}
                </Column>
                {!onSave && <IconButton icon="close" label={t("close")} onPress={askToClose} />}
              </Inline>
            </View>
            <InSheetContext value>
              <Column style={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}>
                {bare || !children ? (
                  children
                ) : (
                  <Card rows={props.rows} style={!props.rows && styles.card}>
                    {children}
                  </Card>
                )}
                {footer}
                {onSave && (
                  <SideBySide>
                    <Button grow variant="secondary" label={t("cancel")} disabled={busy} onPress={askToClose} />
                    <Button grow label={saveLabel ?? t("save")} busy={busy} disabled={saveDisabled} onPress={onSave} />
                  </SideBySide>
                )}
              </Column>
            </InSheetContext>
          </BottomSheetScrollView>
        </BottomSheet>
        <ToastHost overSheet />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: color.scrim, overflow: (ON_WEB ? "clip" : "hidden") as "hidden" },
  paper: { borderTopLeftRadius: radius.hero, borderTopRightRadius: radius.hero, backgroundColor: color.sheet },
  grip: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: color.hairline,
  },
  content: { paddingHorizontal: space.gutter },
  heading: {
    paddingLeft: space.gutter + space.xs,
    paddingRight: space.gutter,
    paddingBottom: space.md,
    backgroundColor: color.sheet,
  },
  card: { gap: space.lg },
});
