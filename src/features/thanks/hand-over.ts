import { router } from "expo-router";
import { create } from "zustand";

/** Records chosen on another screen, until Thanks & Gifts takes them into its draft. */
export const useHandOver = create<{ hallId?: string; recordIds?: string[] }>(() => ({}));

export function openThanksWith(hallId: string, records: readonly { id: string }[]): void {
  useHandOver.setState({ hallId, recordIds: records.map((record) => record.id) });
  router.navigate(`/hall/${hallId}/thanks`);
}
