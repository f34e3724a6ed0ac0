import { i18n } from "@/locales";
import { confirm } from "./confirm";

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t("discard.title"),
    message: i18n.t("discard.message"),
    confirmLabel: i18n.t("discard.confirm"),
    cancelLabel: i18n.t("discard.cancel"),
    destructive: true,
  });
