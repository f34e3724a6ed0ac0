import { Alert } from "react-native";
import { i18n } from "@/locales";
import type { Question } from "./confirm.types";

/** Asks before something that is hard to undo. Resolves to whether the person agreed. */
export function confirm({ title, message, confirmLabel, cancelLabel, destructive }: Question): Promise<boolean> {
  return new Promise((resolve) =>
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel ?? i18n.t("cancel"), style: "cancel", onPress: () => resolve(false) },
        { text: confirmLabel, style: destructive ? "destructive" : "default", onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    ),
  );
}

/** A phone draws the dialog itself. */
export const ConfirmHost = () => null;
