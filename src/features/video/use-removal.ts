import { removeMedia, type MediaItem } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { confirm } from "@/components";
import { useAction } from "@/services";

/** Removes an item from its hall, after asking. */
export function useRemoval(onRemoved?: () => void) {
  const { t } = useTranslation("video");
  const action = useAction(removeMedia, { onSuccess: onRemoved });

  async function remove({ id }: MediaItem) {
    const question = { title: t("item.removeTitle"), message: t("item.removeMessage"), confirmLabel: t("item.remove") };
    if (await confirm({ ...question, destructive: true })) await action.run({ params: { id } });
  }

  return { action, remove };
}
