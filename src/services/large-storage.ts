import AsyncStorage from "@react-native-async-storage/async-storage";

// Android can't read back a row of more than 2 MB, and Hangul takes three bytes a character.
const PIECE = /[^]{1,400000}/gu;

const piecesOf = async (key: string) =>
  (await AsyncStorage.getAllKeys()).filter((stored) => stored.startsWith(`${key}#`)).sort();

/** AsyncStorage for a value of up to a few megabytes. */
export const largeStorage = {
  async getItem(key: string): Promise<string | null> {
    const pieces = await AsyncStorage.multiGet(await piecesOf(key));
    return pieces.map(([, piece]) => piece).join("") || null;
  },

  async setItem(key: string, value: string): Promise<void> {
    const pieces = value.match(PIECE) ?? [];
    const count = Math.max(pieces.length, (await piecesOf(key)).length);
    // Pieces left from a longer value are emptied in the same write.
    await AsyncStorage.multiSet(
      Array.from({ length: count }, (_, index) => [`${key}#${String(index).padStart(3, "0")}`, pieces[index] ?? ""]),
    );
  },

  async removeItem(key: string): Promise<void> {
    const pieces = await piecesOf(key);
    if (pieces.length > 0) await AsyncStorage.multiRemove(pieces);
  },
};
