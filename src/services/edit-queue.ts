import { LIMITS, type Endpoint, type RequestOf, type ResponseOf } from "@memorial/domain";
import { randomUUID } from "expo-crypto";
import { useMemo } from "react";
import { refresh, untilRead } from "./cache";
import { callRoute, type AnyRequest } from "./call";
import { toCallError } from "./call-error";
import { dismissEdit, putEdit, useEditStore, type Edit } from "./edit-store";

export type EditOf<E extends Endpoint> = Edit<RequestOf<E>, ResponseOf<E>>;

const FIRST_RETRY_MS = 1000;

let sending = false;
let failures = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

const isFor = ({ method, path }: Endpoint, { route }: Edit) => route.method === method && route.path === path;
const nextWaiting = () => useEditStore.getState().edits.find((edit) => edit.state === "waiting");
const isListed = ({ id }: Edit) => useEditStore.getState().edits.some((edit) => edit.id === id);

/** The queued pattern: stores the edit, lists it at once, and sends it in its turn. Resolves to its id once stored. */
export async function queueEdit<E extends Endpoint>(
  { method, path }: E,
  request: RequestOf<E>,
  options: Pick<Edit, "scope" | "label" | "withAge">,
): Promise<string> {
  const id = randomUUID();
  // Strictly rising, since this is also the order after a restart.
  const madeAt = Math.max(Date.now(), (useEditStore.getState().edits.at(-1)?.madeAt ?? 0) + 1);
  await putEdit({ ...options, id, route: { method, path }, request: request as AnyRequest, madeAt, state: "waiting" });
  void sendEdits();
  return id;
}

export async function resendEdit(edit: Edit): Promise<void> {
  await putEdit({ ...edit, state: "waiting", refusal: undefined });
  await sendEdits();
}

function deliver({ id, route, request, madeAt, withAge }: Edit) {
  if (!withAge) return callRoute(route, request, { idempotencyKey: id });
  // The age differs on each try, so it can't go under one key. It makes a repeat harmless by itself.
  const ageMs = Math.max(0, Date.now() - madeAt);
  return callRoute(route, { ...request, body: { ...(request.body as object), ageMs } });
}

async function settle(edit: Edit, answer: unknown) {
  await putEdit({ ...edit, state: "saved", answer });
  void refresh(edit.scope)
    .then(() => untilRead(edit.scope))
    .then(() => dismissEdit(edit.id));
}

/** Resolves to whether the server gave a verdict. */
async function sendOne(edit: Edit): Promise<boolean> {
  try {
    const answer = await deliver(edit);
    if (isListed(edit)) await settle(edit, answer);
  } catch (thrown) {
    const { retryable, status, code, message, fields } = toCallError(thrown);
    if (retryable || status === 401) return false;
    if (isListed(edit)) await putEdit({ ...edit, state: "refused", refusal: { code, message, fields } });
  }
  return true;
}

/** Sends what is waiting, in order. With no verdict on an edit it stops there, and tries again later. */
export async function sendEdits(): Promise<void> {
  if (sending) return;
  sending = true;
  clearTimeout(retryTimer);
  let edit = nextWaiting();
  while (edit && (await sendOne(edit))) edit = nextWaiting();
  sending = false;

  const stalled = nextWaiting() !== undefined;
  useEditStore.setState(stalled ? { stalled } : { stalled, unstored: false });
  failures = stalled ? failures + 1 : 0;
  if (stalled) retryTimer = setTimeout(sendEdits, Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LIMITS.pollingMs));
}

export const stopRetrying = (): void => clearTimeout(retryTimer);

/** A hall's edits through one endpoint, oldest first, to lay over what the server last said. */
export function useEdits<E extends Endpoint>(endpoint: E, hallId: string): EditOf<E>[] {
  const edits = useEditStore((state) => state.edits);
  return useMemo(
    () => edits.filter((edit) => isFor(endpoint, edit) && edit.scope[0] === hallId) as EditOf<E>[],
    [edits, endpoint, hallId],
  );
}

/** How many edits the server has not taken. Signing out discards them. */
export const useUnsavedEditCount = (): number =>
  useEditStore(({ edits }) => edits.filter((edit) => edit.state !== "saved").length);
