import { notFound, pageOf, type ListQuery } from "@memorial/domain";
import type * as domain from "@memorial/domain";
import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";

export type Row<Fields> = Fields & { seq: number };
export type Person = Omit<domain.User, "hallIds">;
export type Session = Omit<domain.OpenSession, "current"> & { person: Person };

/** A hall with everything in it. Lists that page are kept newest first. */
export interface Hall extends domain.EditedFacts, Row<Omit<domain.Hall, "standing">> {
  members: Set<Person>;
  history: Row<Omit<domain.HistoryEntry, "summary"> & { wording: domain.Wording }>[];
  notice: Omit<domain.NoticeContent, domain.HallFact> &
    Pick<domain.Notice, "id" | "state" | "portraitUrl" | "publicSlug" | "updatedAt"> & {
      stamps: domain.EditStamps;
      extendedUntil: string | null;
    };
  accountChanges: domain.AccountChange[];
  sends: Row<domain.NoticeSend & { told: domain.Arrangements }>[];
  media: domain.MediaItem[];
  videos: Row<Omit<domain.MemorialVideo, "isNoticeVideo" | "itemsOutdated">>[];
  condolences: Omit<domain.Condolence, "thanked">[];
  /** The newest record seen, by person and tab. */
  seen: Map<string, number>;
  cards: Row<domain.SentCard & { condolenceId: string | null }>[];
  orders: Row<domain.TrackedOrder>[];
  addOns: Row<Pick<domain.Sale, "id" | "price" | "settlement" | "createdAt"> & { kind: domain.AddOn }>[];
  pairing: domain.Monitor["pairing"];
  displays: { id: string; token: string; lastSeen: string }[];
}

export class Store {
  url = "";
  funeralHome: domain.FuneralHome | null = null;
  prices: domain.AddOnPrices = { video: 0, monitor: 0 };
  readonly people: Person[] = [];
  readonly halls: Hall[] = [];
  readonly gifts: domain.GiftItem[] = [];
  readonly alerts: { hall: Hall; alert: domain.Alert }[] = [];
  readonly sessions = new Map<string, Session>();
  readonly challenges = new Map<string, domain.Challenge>();
  readonly files = new Map<string, { type: string; bytes: Buffer }>();
  readonly events = new EventEmitter<Record<string, [domain.LiveEvent]>>().setMaxListeners(0);

  publish(hall: Hall, topic: domain.LiveTopic, alert?: domain.Alert) {
    if (alert) this.alerts.push({ hall, alert });
    this.events.emit(hall.id, { hallId: hall.id, topic, alert });
  }

  /** The person with this number, who is added if they are new. */
  person(phone: string, name?: string): Person {
    const known = this.people.find((person) => person.phone === phone);
    if (known) return known;
    const person: Person = { ...newRow(), role: "family", phone, email: null, name: name || null };
    this.people.push(person);
    return person;
  }

  hallsOf(person: Person): Hall[] {
    return this.halls.filter((hall) => hall.members.has(person));
  }

  /** The hall that has this id, or holds something that has it. */
  hallHolding(id: string | undefined): Hall | undefined {
    return this.halls.find((hall) => {
      const { media, videos, condolences, cards, orders, addOns, displays } = hall;
      return [hall, media, videos, condolences, cards, orders, addOns, displays].flat().some((row) => row.id === id);
    });
  }
}

let lastSeq = 0;
export const now = () => new Date().toISOString();
export const newRow = () => ({ id: randomUUID(), seq: ++lastSeq, createdAt: now() });

export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw notFound();
  return value;
}

export const byId = <Item extends { id: string }>(items: Item[], id: string) =>
  found(items.find((item) => item.id === id));

export function refuseIf(refusal: domain.Refusal | null) {
  if (refusal) throw refusal;
}

export function page<Item extends { seq: number }>(newestFirst: Item[], { cursor, limit }: ListQuery) {
  const rest = newestFirst.filter(({ seq }) => !cursor || seq < Number(cursor));
  return pageOf(rest, limit);
}

export const matches = (search: string | undefined, ...texts: (string | null)[]) =>
  texts.some((text) => (text ?? "").includes(search ?? ""));

export const countBy = <Status extends string>(statuses: Status[], rows: { status: Status }[]) =>
  Object.fromEntries(statuses.map((each) => [each, rows.filter(({ status }) => status === each).length])) as Record<
    Status,
    number
  >;
