import type { SessionGrant, User } from "@memorial/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { vault } from "@/platform/vault";

const TOKEN_KEY = "session-token";
const USER_KEY = "session-user";

export interface Session {
  token: string;
  user: User;
}

interface SessionState {
  session: Session | null;
  /** The server ended the last session; the person did not ask to leave. */
  expired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, expired: false }));

export const currentSession = (): Session | null => useSessionStore.getState().session;

/** The signed-in person, or null. */
export const useUser = (): User | null => useSessionStore((state) => state.session?.user ?? null);

export const useIsAdmin = (): boolean => useSessionStore((state) => state.session?.user.role === "admin");

export async function restoreSession(): Promise<void> {
  const [token, user] = await Promise.all([vault.read(TOKEN_KEY), AsyncStorage.getItem(USER_KEY)]);
  if (token && user) useSessionStore.setState({ session: { token, user: JSON.parse(user) as User } });
}

export async function startSession({ token, user }: SessionGrant): Promise<void> {
  await Promise.all([vault.write(TOKEN_KEY, token), AsyncStorage.setItem(USER_KEY, JSON.stringify(user))]);
  useSessionStore.setState({ session: { token, user }, expired: false });
}

export async function updateUser(user: User): Promise<void> {
  const session = currentSession();
  if (session?.user.id !== user.id) return;
  useSessionStore.setState({ session: { ...session, user } });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

/** Forgets the session on this device. The account's cache is wiped with it. */
export async function endSession({ expired = false } = {}): Promise<void> {
  useSessionStore.setState({ session: null, expired });
  await Promise.all([vault.erase(TOKEN_KEY), AsyncStorage.removeItem(USER_KEY)]);
}
