import * as SecureStore from "expo-secure-store";

// iOS may start the app while the phone is locked, to finish an upload. The default would then read as signed out.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps a secret in the phone's keychain. */
export const vault = {
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key),
  write: (key: string, value: string): Promise<void> => SecureStore.setItemAsync(key, value, OPTIONS),
  erase: (key: string): Promise<void> => SecureStore.deleteItemAsync(key),
};
