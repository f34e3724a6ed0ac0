import type { Endpoint, RequestOf, ResponseOf } from "@memorial/domain";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { refresh, type Scope } from "./cache";
import { call } from "./call";
import { CallError, toCallError } from "./call-error";
import { reportError } from "./crash-reports";

export interface ActionOptions<Answer, Input> {
  /** What to read again after success. Left out, everything on screen is; `false` reads nothing. */
  scope?: Scope | false;
  onSuccess?: (answer: Answer, input: Input) => unknown;
  onError?: (error: CallError, input: Input) => void;
}

export interface Action<Answer = unknown, Input = never> {
  /** Never rejects: on a failure it resolves to undefined and sets `error`. */
  run: (input: Input) => Promise<Answer | undefined>;
  retry: () => Promise<Answer | undefined>;
  reset: () => void;
  busy: boolean;
  error: CallError | null;
}

/** Any work that the person waits for. A second press while it runs does nothing. */
export function useTask<Answer, Input = void>(
  work: (input: Input) => Promise<Answer>,
  { scope = false, onSuccess, onError }: ActionOptions<Answer, Input> = {},
): Action<Answer, Input> {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<CallError | null>(null);
  const last = useRef<{ input: Input; running: boolean }>(null);

  async function run(input: Input) {
    if (last.current?.running) return undefined;
    const attempt = { input, running: true };
    last.current = attempt;
    setBusy(true);
    setError(null);
    try {
      const answer = await work(input);
      if (scope) void refresh(scope);
      await onSuccess?.(answer, input);
      return answer;
    } catch (thrown) {
      if (!(thrown instanceof CallError)) reportError(thrown);
      const failure = toCallError(thrown);
      setError(failure);
      onError?.(failure, input);
      return undefined;
    } finally {
      attempt.running = false;
      setBusy(false);
    }
  }

  const retry = async () => (last.current ? run(last.current.input) : undefined);
  return { run, retry, reset: () => setError(null), busy, error };
}

/** The blocking pattern. A request keeps its Idempotency-Key until it succeeds, so a retry can't do the work twice. */
export function useAction<E extends Endpoint>(endpoint: E, options: ActionOptions<ResponseOf<E>, RequestOf<E>> = {}) {
  const unsettledKeys = useRef(new Map<string, string>());
  return useTask(async (request: RequestOf<E>) => {
    const fingerprint = JSON.stringify(request);
    const idempotencyKey = unsettledKeys.current.get(fingerprint) ?? randomUUID();
    unsettledKeys.current.set(fingerprint, idempotencyKey);
    const answer = await call(endpoint, request, { idempotencyKey });
    unsettledKeys.current.delete(fingerprint);
    if (options.scope === undefined) void refresh();
    return answer;
  }, options);
}
