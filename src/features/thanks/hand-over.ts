import { router } from "expo-router";
import { create } from "zustand";

/** Records chosen on another screen, until Thanks & Gifts takes them into its draft. */
export const useHandOver = create<{ hallId?: string; chosen?: string[] | "everyone" }>(() => ({}));

function handOver(hallId: string, chosen: string[] | "everyone") {
  useHandOver.setState({ hallId, chosen });
  router.navigate(`/hall/${hallId}/thanks`);
}

export const openThanksWith = (hallId: string, records: readonly { id: string }[]): void =>
  handOver(
    hallId,
    records.map((record) => record.id),
  );

/** Opens Thanks & Gifts with everyone who has not been thanked yet. */
export const openThanksForEveryone = (hallId: string): void => handOver(hallId, "everyone");
