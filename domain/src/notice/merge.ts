import type { Account } from "./account";
import { placeFor, type Mourner } from "./mourner";
import type { NoticeChanges, NoticeContent, NoticeFields } from "./notice";

/** Who made an edit and when, in the server's milliseconds. */
export interface EditStamp {
  at: number;
  userId: string;
  sourceId?: string;
}

/** The last edit of each field (`message`), row (`accounts.<id>`), order (`mourners:order`) and whole list. */
export type EditStamps = Record<string, EditStamp>;

export interface LostEdit {
  key: string;
  value: unknown;
  loserId: string;
  winnerId: string;
}

export interface MergedNotice {
  content: NoticeContent;
  stamps: EditStamps;
  lost: LostEdit[];
}

interface Row {
  id: string;
}
type Unnamed<R extends Row> = Omit<R, "id"> & { id?: string };
type ListChange<R extends Row> = Unnamed<R>[] | { put?: R[]; remove?: string[]; order?: string[] };

/** Compares plain values whatever the order of their keys, which a database doesn't keep. */
export function sameValue(one: unknown, other: unknown): boolean {
  if (!one || !other || typeof one !== "object" || typeof other !== "object") return one === other;
  const entries = Object.entries(one);
  return (
    entries.length === Object.keys(other).length &&
    entries.every(([key, value]) => sameValue(value, (other as Record<string, unknown>)[key]))
  );
}

const isBlank = (value: unknown) => value === null || value === "" || (Array.isArray(value) && value.length === 0);

/** Decides each contest between one edit and the edits before it, and keeps the score. */
function refereeOf(stored: EditStamps, edit: EditStamp) {
  const stamps = { ...stored };
  const lost: LostEdit[] = [];
  // A slow request makes an edit look later than it was, so one sender's edits go by their order of arrival.
  const beats = (rival: EditStamp) => edit.at >= rival.at || (!!edit.sourceId && edit.sourceId === rival.sourceId);

  function wins(key: string, current: unknown, proposed: unknown, rivalKeys = [key]): boolean {
    const rivals = rivalKeys.flatMap((each) => stored[each] ?? []).sort((one, other) => other.at - one.at);
    const [last] = rivals;
    const later = rivals.find((rival) => !beats(rival));
    const differs = !sameValue(current, proposed);
    if (later) {
      if (differs) lost.push({ key, value: proposed, loserId: edit.userId, winnerId: later.userId });
      return false;
    }
    if (differs && last && last.userId !== edit.userId && !isBlank(current)) {
      lost.push({ key, value: current, loserId: last.userId, winnerId: edit.userId });
    }
    stamps[key] = { ...edit, at: Math.max(edit.at, last?.at ?? 0) };
    return true;
  }
  return { stamps, lost, wins };
}
type Referee = ReturnType<typeof refereeOf>;

/** Gives each row of a bare list an id: its own, or that of the stored row which it repeats. */
function nameRows<R extends Row>(given: Unnamed<R>[], stored: R[], newId: () => string): R[] {
  const taken = new Set<string>();
  return given.map((row) => {
    const twin = stored.find(({ id, ...fields }) => !taken.has(id) && sameValue(fields, row));
    const id = row.id && !taken.has(row.id) ? row.id : (twin?.id ?? newId());
    taken.add(id);
    return { ...row, id } as R;
  });
}

interface ListRules<R extends Row> {
  name: string;
  newId: () => string;
  placeOf: (rows: R[], row: R) => number;
}

function mergeList<R extends Row>(referee: Referee, stored: R[], change: ListChange<R>, rules: ListRules<R>): R[] {
  const { name, newId, placeOf } = rules;
  if (Array.isArray(change)) {
    const whole = nameRows(change, stored, newId);
    const everyKey = Object.keys(referee.stamps).filter((key) => key.startsWith(name));
    return referee.wins(name, stored, whole, everyKey) ? whole : stored;
  }

  let rows = [...stored];
  const winsRow = (id: string, proposed: R | null) =>
    referee.wins(`${name}.${id}`, rows.find((row) => row.id === id) ?? null, proposed, [`${name}.${id}`, name]);
  for (const id of change.remove ?? []) {
    if (winsRow(id, null)) rows = rows.filter((row) => row.id !== id);
  }
  for (const row of change.put ?? []) {
    if (!winsRow(row.id, row)) continue;
    const at = rows.findIndex(({ id }) => id === row.id);
    if (at >= 0) rows[at] = row;
    else rows.splice(placeOf(rows, row), 0, row);
  }
  const { order } = change;
  if (order && referee.wins(`${name}:order`, null, null, [`${name}:order`, name])) {
    const rankOf = ({ id }: R) => (order.includes(id) ? order.indexOf(id) : order.length);
    rows.sort((one, other) => rankOf(one) - rankOf(other));
  }
  return rows;
}

/** Applies an edit. On each field and each row, the edit that was made last wins, whenever it arrives. */
export function mergeNotice(
  stored: { content: NoticeContent; stamps: EditStamps },
  changes: NoticeChanges,
  edit: EditStamp,
  newId: () => string,
): MergedNotice {
  const referee = refereeOf(stored.stamps, edit);
  const { mourners, accounts, ...fields } = changes;
  const won = Object.entries(fields).filter(
    ([key, value]) => value !== undefined && referee.wins(key, stored.content[key as keyof NoticeFields], value),
  );
  const content = { ...stored.content, ...Object.fromEntries(won) };
  if (mourners) {
    const rules = { name: "mourners", newId, placeOf: placeFor };
    content.mourners = mergeList<Mourner>(referee, content.mourners, mourners, rules);
  }
  if (accounts) {
    const rules = { name: "accounts", newId, placeOf: (rows: Account[]) => rows.length };
    content.accounts = mergeList<Account>(referee, content.accounts, accounts, rules);
  }
  return { content, stamps: referee.stamps, lost: referee.lost };
}

/** A notice as it will read once an edit is accepted. */
export function withChanges<Given extends NoticeContent>(notice: Given, changes: NoticeChanges): Given {
  let rows = 0;
  const newId = () => `unsaved-${++rows}`;
  return { ...notice, ...mergeNotice({ content: notice, stamps: {} }, changes, { at: 0, userId: "" }, newId).content };
}

export interface AccountDifference {
  before: Account | null;
  after: Account | null;
}

export function accountDifferences(before: Account[], after: Account[]): AccountDifference[] {
  const ids = new Set([...before, ...after].map(({ id }) => id));
  const rowIn = (rows: Account[], id: string) => rows.find((row) => row.id === id) ?? null;
  return [...ids]
    .map((id) => ({ before: rowIn(before, id), after: rowIn(after, id) }))
    .filter((pair) => !sameValue(pair.before, pair.after));
}
