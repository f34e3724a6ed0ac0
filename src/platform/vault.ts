import * as SecureStore from "expo-secure-store";

/** Keeps a secret in the phone's keychain. */
export const vault = {
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key),
  write: (key: string, value: string): Promise<void> => SecureStore.setItemAsync(key, value),
  erase: (key: string): Promise<void> => SecureStore.deleteItemAsync(key),
};
