import { getNotice, LIMITS, updateNotice, withChanges, type Notice, type NoticeChanges } from "@memorial/domain";
import { randomUUID } from "expo-crypto";
import { i18n } from "@/locales";
import { dismissEdit, isOnline, mishap, queueEdit, setResource, useEdits, useResource, type EditOf } from "@/services";
import { useEditStore } from "@/services/edit-store";
import { useHallId } from "@/state";

export type NoticeField = keyof NoticeChanges;
type NoticeEdit = EditOf<typeof updateNotice>;

const SOURCE_ID = randomUUID();

const changesOf = (edit: NoticeEdit) => edit.request.body.changes as NoticeChanges;
const fieldsOf = (changes: NoticeChanges) => Object.keys(changes) as NoticeField[];
const isList = (field: NoticeField) => field === "accounts" || field === "mourners";

const waitingIn = (hallId: string) =>
  useEditStore
    .getState()
    .edits.filter(
      ({ route, scope, state }) => state === "waiting" && scope[0] === hallId && route.path === updateNotice.path,
    ) as NoticeEdit[];

/** Queues an edit. It takes the place of any that it wholly overwrites, so an hour's typing offline is one edit. */
export async function saveNotice(hallId: string, changes: NoticeChanges): Promise<void> {
  const overwritten = waitingIn(hallId).filter((edit) =>
    fieldsOf(changesOf(edit)).every((field) => field in changes && !isList(field)),
  );
  const label = fieldsOf(changes)
    .map((field) => i18n.t(`notice:fields.${field}`))
    .join(", ");
  const request = { params: { id: hallId }, body: { changes, sourceId: SOURCE_ID } };
  await queueEdit(updateNotice, request, { scope: [hallId, "notice"], label, withAge: true });
  await Promise.all(overwritten.map(({ id }) => dismissEdit(id)));
}

export const isSaved = (hallId: string): boolean => waitingIn(hallId).length === 0;

/** Resolves once the server has every edit made so far, as a preview and publishing need. */
export function untilSaved(hallId: string): Promise<void> {
  return new Promise((resolve, reject) => {
    if (!isOnline()) throw mishap("offline");
    const finish = (outcome: () => void) => {
      clearTimeout(patience);
      stopWatching();
      outcome();
    };
    const check = () => isSaved(hallId) && finish(resolve);
    const patience = setTimeout(() => finish(() => reject(mishap("timedOut"))), LIMITS.requestTimeoutMs);
    const stopWatching = useEditStore.subscribe(check);
    check();
  });
}

export const showNotice = (notice: Notice): void =>
  setResource(getNotice, { params: { id: notice.hallId } }, [notice.hallId, "notice"], notice);

function withEdits(read: Notice, edits: NoticeEdit[]): Notice {
  const latest = edits.reduce(
    (best, { answer }) => (answer && answer.updatedAt > best.updatedAt ? answer : best),
    read,
  );
  return edits.reduce(
    (notice, edit) => (edit.state === "waiting" ? withChanges(notice, changesOf(edit)) : notice),
    latest,
  );
}

/** The open hall's notice, with the edits that are still on their way. */
export function useNotice() {
  const id = useHallId();
  const query = useResource(getNotice, { params: { id } }, { scope: [id, "notice"], offline: true });
  const edits = useEdits(updateNotice, id);
  const waiting = edits.flatMap((edit) => (edit.state === "waiting" ? fieldsOf(changesOf(edit)) : []));
  return { query, notice: query.data && withEdits(query.data, edits), waiting };
}
