import { changeCondolence, type Condolence } from "@memorial/domain";
import { toast } from "@/components";
import { i18n } from "@/locales";
import { queueEdit } from "@/services";
import { scopeOf } from "./records";

/** Hides a message from the public page and the display, or shows it again. It is queued, and can be undone. */
export async function setMessageHidden(message: Pick<Condolence, "id" | "hallId" | "name">, hidden: boolean) {
  const label = i18n.t("condolences:record.hiding", { name: message.name });
  const request = { params: { id: message.id }, body: { hidden } };
  await queueEdit(changeCondolence, request, { scope: scopeOf(message.hallId), label });
  toast(i18n.t(hidden ? "condolences:record.hidden" : "condolences:record.shown"), {
    label: i18n.t("condolences:record.undo"),
    onPress: () => void setMessageHidden(message, !hidden),
  });
}
