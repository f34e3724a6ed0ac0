import { DAY_MS, type LiveTopic } from "@memorial/domain";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, type InfiniteData, type Query } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";
import { CallError } from "./call-error";
import { largeStorage } from "./large-storage";

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: CallError;
    /** `offline` is the allow-list. A `draft` is the person's own input, which the server can't give again. */
    queryMeta: { offline?: boolean; draft?: boolean };
  }
}

/** What a query is about: one topic of a hall, which live events refresh, or a name for anything outside a hall. */
export type Scope = readonly [hallId: string, topic: LiveTopic] | string;

export const keyOf = (scope: Scope): readonly string[] => (typeof scope === "string" ? [scope] : scope);

// Raise this when a stored answer's shape changes.
const CACHE_FORMAT = "1";
const KEPT_FOR_MS = 90 * DAY_MS;
const FRESH_FOR_MS = 5000;
const MOST_PAGES_KEPT = 5;
const SAVE_EVERY_MS = 250;
// Leaves room for queued edits within the 5 to 6 MB that browsers and Android allow.
const MOST_CHARACTERS_KEPT = 1_600_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: FRESH_FOR_MS,
      // A timeout has already cost 15 s, so the person decides about another try.
      retry: (failures, error) => failures < 1 && error.retryable && error.code !== "timedOut",
    },
    hydrate: { queries: { gcTime: Infinity } },
  },
});

const isRefused = (error: unknown) => error instanceof CallError && !error.retryable;

/** Reads a scope again, with its hall's counts. With no scope, everything. */
export async function refresh(scope?: Scope): Promise<void> {
  if (scope === undefined) return queryClient.invalidateQueries();
  const withCounts = typeof scope !== "string" && scope[1] !== "hall";
  const keys = withCounts ? [scope, [scope[0], "hall"]] : [keyOf(scope)];
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Resolves once no screen shows the scope from before its last refresh, however long the network takes. */
export function untilRead(scope: Scope): Promise<void> {
  const cache = queryClient.getQueryCache();
  const predicate = ({ state }: Query) => state.isInvalidated && !isRefused(state.error);
  return new Promise((resolve) => {
    const check = () => {
      if (cache.findAll({ queryKey: keyOf(scope), type: "active", predicate }).length > 0) return;
      stopChecking();
      resolve();
    };
    const stopChecking = cache.subscribe(check);
    check();
  });
}

/** A list that was scrolled a long way is kept, and later read again, only as far as its first pages. */
function firstPages(data: unknown): unknown {
  if (typeof data !== "object" || data === null || !("pageParams" in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, MOST_PAGES_KEPT), pageParams: pageParams.slice(0, MOST_PAGES_KEPT) };
}

type StoredQuery = PersistedClient["clientState"]["queries"][number];

const textsByAnswer = new WeakMap<object, string>();

/** One answer changes at a time, and a phone is slow to write out all the others again. */
function textOfAnswer(data: unknown): string {
  if (typeof data !== "object" || data === null) return JSON.stringify(data);
  const text = textsByAnswer.get(data) ?? JSON.stringify(firstPages(data));
  textsByAnswer.set(data, text);
  return text;
}

function textOfQuery({ promise: _promise, state: { data, ...state }, ...query }: StoredQuery): string {
  // A failed refresh must not cost the last good answer, and whatever is restored is due for a refresh.
  const settled = { ...state, status: "success", error: null, fetchFailureReason: null, isInvalidated: true };
  const unclosed = JSON.stringify({ ...query, state: settled }).slice(0, -"}}".length);
  return `${unclosed},"data":${textOfAnswer(data)}}}`;
}

const worthKeepingFirst = (a: StoredQuery, b: StoredQuery) =>
  Number(!a.meta?.draft) - Number(!b.meta?.draft) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** Keeps the drafts, then the most recently read answers that fit. */
function serialize({ buster, timestamp, clientState }: PersistedClient): string {
  let room = MOST_CHARACTERS_KEPT;
  const queries = [...clientState.queries].sort(worthKeepingFirst).flatMap((query) => {
    const text = textOfQuery(query);
    if (text.length > room) return [];
    room -= text.length;
    return [text];
  });
  return `{"buster":"${buster}","timestamp":${timestamp},"clientState":{"mutations":[],"queries":[${queries.join()}]}}`;
}

/** On the allow-list, and not since refused by the server. */
const isKept = ({ meta, state }: Query) =>
  meta?.offline === true && state.data !== undefined && !isRefused(state.error);

let wipeOpenCache: (() => Promise<void>) | undefined;

/** Empties the cache, in memory and on the device, and stops saving it. */
export async function discardCache(): Promise<void> {
  const wipe = wipeOpenCache;
  wipeOpenCache = undefined;
  await wipe?.();
}

/** Restores an account's cache, and keeps saving it until it is discarded. */
export async function openCache(userId: string): Promise<void> {
  let wiped = false;
  let saving: Promise<void> | undefined;
  const persister = createAsyncStoragePersister({
    key: `cache:${userId}`,
    throttleTime: SAVE_EVERY_MS,
    serialize,
    storage: {
      ...largeStorage,
      // A throttled save may come due after the wipe.
      setItem: async (key, value) => (wiped ? undefined : (saving = largeStorage.setItem(key, value))),
    },
  });
  const options = { queryClient, persister, buster: CACHE_FORMAT };
  // An unreadable cache is discarded, and the server has it all.
  await persistQueryClientRestore({ ...options, maxAge: KEPT_FOR_MS }).catch(() => undefined);
  const save = () => void persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery: isKept } });
  // A poll that finds nothing new gives the same object again, and writes nothing.
  const lastSaved = new WeakMap<Query, unknown>();
  const stopSaving = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (!query.meta?.offline || (type !== "updated" && type !== "removed")) return;
    const kept = type === "updated" && isKept(query) ? query.state.data : null;
    if (lastSaved.get(query) === kept) return;
    lastSaved.set(query, kept);
    save();
  });
  wipeOpenCache = async () => {
    wiped = true;
    stopSaving();
    queryClient.clear();
    await saving?.catch(() => undefined);
    await persister.removeClient();
  };
}
