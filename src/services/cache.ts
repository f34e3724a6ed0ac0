import { DAY_MS, type LiveTopic } from "@memorial/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";
import type { CallError } from "./call-error";

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: CallError;
    queryMeta: { offline?: boolean };
  }
}

/** What a query is about: one topic of a hall, which live events refresh, or a name for anything outside a hall. */
export type Scope = readonly [hallId: string, topic: LiveTopic] | string;

export const keyOf = (scope: Scope): readonly string[] => (typeof scope === "string" ? [scope] : scope);

// Raise this when a stored answer's shape changes.
const CACHE_FORMAT = "1";
const KEPT_FOR_MS = 90 * DAY_MS;
const FRESH_FOR_MS = 5000;
const SAVE_EVERY_MS = 250;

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

/** Reads a scope again, with its hall's counts. With no scope, everything. */
export async function refresh(scope?: Scope): Promise<void> {
  if (scope === undefined) return queryClient.invalidateQueries();
  const withCounts = typeof scope !== "string" && scope[1] !== "hall";
  const keys = withCounts ? [scope, [scope[0], "hall"]] : [keyOf(scope)];
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** A failed refresh must not cost the last good answer, and whatever is restored is due for a refresh. */
function serialize(stored: PersistedClient): string {
  const queries = stored.clientState.queries.map((query) => ({
    ...query,
    promise: undefined,
    state: { ...query.state, status: "success", error: null, fetchFailureReason: null, isInvalidated: true },
  }));
  return JSON.stringify({ ...stored, clientState: { mutations: [], queries } });
}

/** Restores an account's cache and keeps saving it. Returns a function that wipes it. */
export async function openCache(userId: string): Promise<() => Promise<void>> {
  let wiped = false;
  const persister = createAsyncStoragePersister({
    key: `cache:${userId}`,
    throttleTime: SAVE_EVERY_MS,
    serialize,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      // A throttled save may come due after the wipe.
      setItem: async (key, value) => (wiped ? undefined : AsyncStorage.setItem(key, value)),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  });
  const options = { queryClient, persister, buster: CACHE_FORMAT };
  // An unreadable cache is discarded, and the server has it all.
  await persistQueryClientRestore({ ...options, maxAge: KEPT_FOR_MS }).catch(() => undefined);
  const stopSaving = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: ({ meta, state }) => meta?.offline === true && state.data !== undefined },
  });
  return async () => {
    wiped = true;
    stopSaving();
    queryClient.clear();
    await persister.removeClient();
  };
}
