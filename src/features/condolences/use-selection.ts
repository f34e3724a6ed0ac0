import { useCallback, useState } from "react";

/** The ids of the chosen records, across both lists and all their pages. */
export function useSelection() {
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set());

  const choose = useCallback((records: readonly { id: string }[], checked: boolean) => {
    setChosen((before) => {
      const after = new Set(before);
      for (const { id } of records) {
        if (checked) after.add(id);
        else after.delete(id);
      }
      return after;
    });
  }, []);

  return { chosen, choose, clear: () => setChosen(new Set()) };
}
