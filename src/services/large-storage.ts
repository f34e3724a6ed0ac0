import AsyncStorage from "@react-native-async-storage/async-storage";

// Android can't read back a row of more than 2 MB, and Hangul takes three bytes a character.
const PIECE_LENGTH = 400_000;

/** Never cuts through an emoji, whose halves could not be stored. */
function split(value: string): string[] {
  const pieces = [];
  for (let start = 0, end = 0; start < value.length; start = end) {
    end = start + PIECE_LENGTH;
    if (Number(value.codePointAt(end - 1)) > 0xffff) end++;
    pieces.push(value.slice(start, end));
  }
  return pieces;
}

const piecesOf = async (key: string) =>
  (await AsyncStorage.getAllKeys()).filter((stored) => stored.startsWith(`${key}#`)).sort();

const remove = async (keys: string[]) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined);

/** AsyncStorage for a value of up to a few megabytes. */
export const largeStorage = {
  async getItem(key: string): Promise<string | null> {
    const pieces = await AsyncStorage.multiGet(await piecesOf(key));
    return pieces.map(([, piece]) => piece).join("") || null;
  },

  async setItem(key: string, value: string): Promise<void> {
    const entries = split(value).map((piece, index): [string, string] => [
      `${key}#${String(index).padStart(3, "0")}`,
      piece,
    ]);
    await AsyncStorage.multiSet(entries);
    await remove((await piecesOf(key)).slice(entries.length));
  },

  removeItem: async (key: string): Promise<void> => remove(await piecesOf(key)),
};
