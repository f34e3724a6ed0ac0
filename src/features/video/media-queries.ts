import { arrange, changeMedia, listMedia, reorderMedia, wholeList, type MediaItem } from "@memorial/domain";
import { useMemo } from "react";
import { i18n } from "@/locales";
import { getResource, queueEdit, setResource, useEdits, useResource } from "@/services";

const scopeOf = (hallId: string) => [hallId, "media"] as const;

const requestOf = (id: string, onsite: boolean) => ({
  params: { id },
  query: onsite ? { kind: "onsite" as const } : {},
});

export const useMediaQuery = (hallId: string, { onsite = false } = {}) =>
  useResource(listMedia, requestOf(hallId, onsite), { scope: scopeOf(hallId), offline: true });

/** Lists a finished upload at once, so that its tile doesn't vanish until the list is read again. */
export function showUploadedItem(item: MediaItem): void {
  const [request, scope] = [requestOf(item.hallId, item.kind === "onsite"), scopeOf(item.hallId)];
  const others = getResource(listMedia, request, scope)?.items.filter(({ id }) => id !== item.id);
  if (others) setResource(listMedia, request, scope, wholeList([...others, item].sort((a, b) => a.order - b.order)));
}

/** The film's items, with the edits that are still on their way laid over them. */
export function useFilmItems(hallId: string) {
  const query = useMediaQuery(hallId);
  const arrangements = useEdits(reorderMedia, hallId);
  const captions = useEdits(changeMedia, hallId);
  const stored = query.data?.items;

  const items = useMemo(() => {
    const stands = ({ state }: { state: string }) => state !== "refused";
    const arranged = arrangements
      .filter(stands)
      .reduce((list, edit) => arrange(list, edit.request.body.itemIds), stored ?? []);
    const captionOf = new Map(captions.filter(stands).map(({ request }) => [request.params.id, request.body.caption]));
    return arranged.map((item) =>
      captionOf.has(item.id) ? { ...item, caption: captionOf.get(item.id) || null } : item,
    );
  }, [stored, arrangements, captions]);

  return { query, items, isSaving: [...arrangements, ...captions].some((edit) => edit.state !== "refused") };
}

export function saveArrangement(hallId: string, items: readonly { id: string }[]) {
  const request = { params: { id: hallId }, body: { itemIds: items.map((item) => item.id) } };
  return queueEdit(reorderMedia, request, { scope: scopeOf(hallId), label: i18n.t("video:items.order") });
}

export function saveCaption({ id, hallId }: MediaItem, caption: string) {
  const request = { params: { id }, body: { caption } };
  return queueEdit(changeMedia, request, { scope: scopeOf(hallId), label: i18n.t("video:item.caption") });
}
