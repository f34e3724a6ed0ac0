import type { GuestToThank } from "@memorial/domain";
import { useCallback, useState } from "react";

/** The chosen records, across both lists and all their pages. */
export function useSelection() {
  const [chosen, setChosen] = useState<ReadonlyMap<string, GuestToThank>>(new Map());

  const choose = useCallback((guests: readonly GuestToThank[], checked: boolean) => {
    setChosen((before) => {
      const after = new Map(before);
      for (const guest of guests) {
        if (checked) after.set(guest.id, guest);
        else after.delete(guest.id);
      }
      return after;
    });
  }, []);

  /** The chosen guests, with any correction made since they were chosen. */
  function asOf(latest: readonly GuestToThank[]): GuestToThank[] {
    const current = new Map(latest.map((guest) => [guest.id, guest]));
    return [...chosen.values()].map((guest) => current.get(guest.id) ?? guest);
  }

  return { chosen, choose, asOf, clear: () => setChosen(new Map()) };
}
