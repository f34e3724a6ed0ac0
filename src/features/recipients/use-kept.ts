import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";

/** State that outlives its screen and the app. It is kept in the account's cache, so a sign-out wipes it. */
export function useKept<Value>(name: string, initial: Value): [Value, (value: Value) => void] {
  const client = useQueryClient();
  const queryKey = ["kept", name];
  const { data } = useQuery<Value>({
    queryKey,
    queryFn: skipToken,
    gcTime: Infinity,
    structuralSharing: false,
    meta: { offline: true, draft: true },
  });
  return [data ?? initial, (value) => void client.setQueryData<Value>(queryKey, () => value)];
}
