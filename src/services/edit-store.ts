import type { Endpoint, LiveTopic } from "@memorial/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import type { AnyRequest } from "./call";

export interface Edit<Request = AnyRequest, Answer = unknown> {
  /** Also its Idempotency-Key. */
  id: string;
  route: Pick<Endpoint, "method" | "path">;
  request: Request;
  scope: readonly [hallId: string, topic: LiveTopic];
  /** Names the edit to the person if it is refused. */
  label: string;
  madeAt: number;
  withAge?: boolean;
  /** A saved edit stays listed until its scope has been read again, so that nothing flickers back. */
  state: "waiting" | "saved" | "refused";
  answer?: Answer;
  refusal?: { code: string; message: string; fields: Record<string, string> };
}

interface EditState {
  userId: string | null;
  edits: Edit[];
  /** The last try got no verdict from the server. */
  stalled: boolean;
  /** The device refused to store an edit, which now lives only in memory. */
  unstored: boolean;
}

const EMPTY: EditState = { userId: null, edits: [], stalled: false, unstored: false };

export const useEditStore = create<EditState>(() => EMPTY);

// One entry for each edit, so that two browser tabs never overwrite each other's.
const prefixOf = (userId: string | null) => `edit:${userId}:`;
const storageKey = (id: string) => prefixOf(useEditStore.getState().userId) + id;

const storedKeys = async (userId: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));

const changeEdits = (change: (edits: Edit[]) => Edit[]) =>
  useEditStore.setState(({ edits }) => ({ edits: change(edits) }));

export async function putEdit(edit: Edit): Promise<void> {
  changeEdits((edits) =>
    edits.some(({ id }) => id === edit.id) ? edits.map((old) => (old.id === edit.id ? edit : old)) : [...edits, edit],
  );
  const key = storageKey(edit.id);
  const write = edit.state === "saved" ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, JSON.stringify(edit));
  await write.catch(() => useEditStore.setState({ unstored: true }));
}

export async function dismissEdit(id: string): Promise<void> {
  changeEdits((edits) => edits.filter((edit) => edit.id !== id));
  await AsyncStorage.removeItem(storageKey(id));
}

export async function loadEdits(userId: string): Promise<void> {
  useEditStore.setState({ userId });
  const entries = await AsyncStorage.multiGet(await storedKeys(userId));
  const stored = entries.flatMap(([, text]) => (text ? [JSON.parse(text) as Edit] : []));
  stored.sort((a, b) => a.madeAt - b.madeAt);
  changeEdits((edits) => [...stored.filter(({ id }) => !edits.some((edit) => edit.id === id)), ...edits]);
}

export async function unloadEdits({ erase }: { erase: boolean }): Promise<void> {
  const { userId } = useEditStore.getState();
  useEditStore.setState(EMPTY);
  if (erase && userId) await AsyncStorage.multiRemove(await storedKeys(userId));
}
