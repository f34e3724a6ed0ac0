import { useState } from "react";
import { useKept } from "@/features/recipients";
import { EMPTY_DRAFT, type Draft } from "./draft";

/** A hall's draft, kept across restarts. The kept copy lags a tick, too late for a field that is composing Hangul. */
export function useDraft(hallId: string): [Draft, (draft: Draft) => void] {
  const [kept, keep] = useKept(`thanks:${hallId}`, EMPTY_DRAFT);
  const [latest, setLatest] = useState<{ hallId: string; draft: Draft }>();
  return [
    latest?.hallId === hallId ? latest.draft : kept,
    (draft) => {
      setLatest({ hallId, draft });
      keep(draft);
    },
  ];
}
