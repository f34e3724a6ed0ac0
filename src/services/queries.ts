import { getInstallation, type Endpoint, type List, type RequestOf, type ResponseOf } from "@memorial/domain";
import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { keyOf, queryClient, type Scope } from "./cache";
import { call, callRoute, type AnyRequest } from "./call";

export interface ReadOptions {
  scope: Scope;
  /** Puts the answer on the allow-list of what is kept on the device. Leave it off for searches. */
  offline?: boolean;
  enabled?: boolean;
  /** Keeps showing the last answer while a changed search or filter loads. */
  keepPrevious?: boolean;
  refetchInterval?: number | false;
  staleTime?: number;
}

type ItemOf<E extends Endpoint> = ResponseOf<E> extends List<infer Item> ? Item : never;

const resourceKey = (endpoint: Endpoint, request: unknown, scope: Scope) => [...keyOf(scope), endpoint.path, request];

function settingsOf({ scope: _scope, offline, keepPrevious, ...rest }: ReadOptions) {
  return {
    ...rest,
    ...(offline && { meta: { offline }, gcTime: Infinity }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
}

/** `queryFn` replaces the one call, where the answer is put together from several. */
export function useResource<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options: ReadOptions & { queryFn?: (reading: { signal: AbortSignal }) => Promise<ResponseOf<E>> },
) {
  return useQuery<ResponseOf<E>>({
    queryKey: resourceKey(endpoint, request, options.scope),
    queryFn: ({ signal }) => call(endpoint, request, { signal }),
    ...(settingsOf(options) as object),
  });
}

export const getResource = <E extends Endpoint>(endpoint: E, request: RequestOf<E>, scope: Scope) =>
  queryClient.getQueryData<ResponseOf<E>>(resourceKey(endpoint, request, scope));

/** Puts an answer where `useResource` with the same arguments reads it. */
export function setResource<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  scope: Scope,
  answer: ResponseOf<E>,
) {
  queryClient.setQueryData<unknown>(resourceKey(endpoint, request, scope), answer);
}

/** A list that the server gives in pages. `data` is every item so far, and undefined until the first page. */
export function useList<E extends Endpoint>(endpoint: E, request: RequestOf<E>, options: ReadOptions) {
  const { query: filters, ...rest } = request as AnyRequest;
  const query = useInfiniteQuery({
    queryKey: [...resourceKey(endpoint, request, options.scope), "pages"],
    queryFn: ({ pageParam: cursor, signal }) =>
      callRoute(endpoint, { ...rest, query: { ...filters, cursor: cursor ?? undefined } }, { signal }) as Promise<
        List<ItemOf<E>>
      >,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    ...(settingsOf(options) as object),
  });
  const { data: paged, error, fetchStatus, isPlaceholderData, refetch, hasNextPage, isFetchingNextPage } = query;
  const data = useMemo(() => paged?.pages.flatMap((page) => page.items), [paged]);
  return {
    data,
    items: data ?? (NO_ITEMS as ItemOf<E>[]),
    error,
    fetchStatus,
    isPlaceholderData,
    refetch,
    hasNextPage,
    isFetchingNextPage,
    loadMore: () => void (hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
  };
}

const NO_ITEMS: unknown[] = [];

export const useInstallation = () => useResource(getInstallation, {}, { scope: "installation", offline: true });
