import {
  addVisit,
  changeCondolence,
  getCondolenceSummary,
  LIMITS,
  listCondolences,
  listGuestsToThank,
  searchCondolences,
  wholeList,
  type Condolence,
  type CondolenceFilter,
  type CondolenceTab,
  type Visitor,
} from "@memorial/domain";
import { useMemo } from "react";
import { call, everyPage, useEdits, useList, useOnline, useResource, type EditOf } from "@/services";
import { useHallId } from "@/state";

export interface ShownRecord extends Condolence {
  /** A queued edit to it has not reached the server. */
  pending?: boolean;
  /** The whole record is still in the queue, so the server doesn't know its id. */
  unsent?: boolean;
}

export interface Narrowing {
  search: string;
  onlyUnthanked: boolean;
}

export const scopeOf = (hallId: string) => [hallId, "condolences"] as const;

export const filterOf = (tab: CondolenceTab, { search, onlyUnthanked }: Narrowing) => ({
  kind: tab,
  q: search.slice(0, LIMITS.searchCharacters) || undefined,
  thanked: onlyUnthanked ? ("false" as const) : undefined,
});

export function useSummary() {
  const id = useHallId();
  return useResource(getCondolenceSummary, { params: { id } }, { scope: scopeOf(id), offline: true });
}

/** A whole list, in pages large enough that most funerals fit in the first, which is kept on the device. */
function useWholeList(tab: CondolenceTab) {
  const id = useHallId();
  const query = { kind: tab, limit: LIMITS.pageSize.max };
  return useList(listCondolences, { params: { id }, query }, { scope: scopeOf(id), offline: true });
}

/** Keeps the open hall's condolences on the device, whether or not their screen has been opened. */
export function useCondolencesKeptOffline(): void {
  useSummary();
  useWholeList("message");
  useWholeList("visit");
}

function recordOfQueuedVisit({ id, request, madeAt, answer }: EditOf<typeof addVisit>): ShownRecord {
  const { kind = "inperson", name, phone = null, relation = null, body = null } = request.body;
  const flags = { phoneFromGuest: false, byGuest: false, hidden: false, familyOnly: false, thanked: false };
  const place = { id, seq: 0, hallId: request.params.id, createdAt: new Date(madeAt).toISOString() };
  return answer ?? { ...place, ...flags, kind, name, phone, relation, body, pending: true, unsent: true };
}

/** Lays the queued hiding and corrections over records from the server. */
export function useWithQueuedChanges<Shown extends { id: string }>(
  records: readonly Shown[],
): readonly (Shown & Partial<ShownRecord>)[] {
  const edits = useEdits(changeCondolence, useHallId());
  return useMemo(() => {
    const changes = new Map<string, Partial<ShownRecord>>();
    for (const { request, state } of edits.filter((edit) => edit.state !== "refused")) {
      const { id } = request.params;
      changes.set(id, { ...changes.get(id), ...request.body, pending: state === "waiting" });
    }
    if (changes.size === 0) return records;
    return records.map((record) => (changes.has(record.id) ? { ...record, ...changes.get(record.id) } : record));
  }, [records, edits]);
}

/** One list as the person knows it: the server's records under whatever is queued. */
export function useTabRecords(tab: CondolenceTab) {
  const query = useWholeList(tab);
  const visits = useEdits(addVisit, useHallId());
  const queued = useMemo(() => {
    const added = tab === "visit" ? visits.filter((edit) => edit.state !== "refused").map(recordOfQueuedVisit) : [];
    return added.filter(({ id, unsent }) => unsent || !query.items.some((item) => item.id === id)).reverse();
  }, [tab, visits, query.items]);
  const records = useWithQueuedChanges(useMemo(() => [...queued, ...query.items], [queued, query.items]));
  return { query, records, queuedCount: queued.length };
}

/** Narrows a list on the device when all of it is there or there is no connection, and otherwise on the server. */
export function useNarrowed(whole: ReturnType<typeof useTabRecords>, tab: CondolenceTab, narrowing: Narrowing) {
  const id = useHallId();
  const { search, onlyUnthanked } = narrowing;
  const asksServer = useOnline() && whole.query.hasNextPage && (search !== "" || onlyUnthanked);
  const request = { params: { id }, query: filterOf(tab, narrowing) };
  const found = useList(listCondolences, request, { scope: scopeOf(id), enabled: asksServer });
  const fromServer = useWithQueuedChanges(found.items);
  const atHand = useMemo(() => {
    const records = onlyUnthanked ? whole.records.filter((record) => !record.thanked) : whole.records;
    return search ? searchCondolences(records, search) : records;
  }, [whole.records, search, onlyUnthanked]);
  if (!asksServer) return { query: whole.query, records: atHand };
  return { query: found, records: found.data ? fromServer : atHand };
}

/** Every record that matches, in brief. */
export async function readGuests(id: string, filter: CondolenceFilter, signal?: AbortSignal) {
  const pages = await everyPage((paging) =>
    call(listGuestsToThank, { params: { id }, query: { ...filter, ...paging } }, { signal }),
  );
  return wholeList(pages.flatMap((page) => page.items));
}

/** Everyone whose visit is recorded or queued, to point out duplicates. */
export function useKnownVisitors(): readonly Visitor[] {
  const id = useHallId();
  const { records, query } = useTabRecords("visit");
  // Outside the live scope: the list above has the newest, and this one can be long.
  const { data: everyone } = useResource(
    listGuestsToThank,
    { params: { id }, query: { kind: "visit" } },
    {
      scope: "known-visitors",
      enabled: query.hasNextPage,
      queryFn: ({ signal }) => readGuests(id, { kind: "visit" }, signal),
    },
  );
  return useMemo(() => {
    const atHand = new Set(records.map((record) => record.id));
    return [...(everyone?.items.filter((guest) => !atHand.has(guest.id)) ?? []), ...records];
  }, [everyone, records]);
}
