import {
  getCondolenceSummary,
  markCondolencesSeen,
  type CondolenceSummary,
  type CondolenceTab,
} from "@memorial/domain";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { call, setResource, useOnline } from "@/services";
import { useHall } from "@/state";
import { scopeOf, useSummary } from "./records";

/**
 * What has arrived since the last look. It stays marked for as long as this look lasts, though the server is told at
 * once that the list on screen has been seen up to `newestSeq`.
 */
export function useNews(tab: CondolenceTab, newestSeq: number) {
  const { id, readOnly } = useHall();
  const { data: summary } = useSummary();
  const looking = useIsFocused() && !readOnly;
  const online = useOnline();
  const [before, setBefore] = useState<CondolenceSummary>();
  if (looking && summary && !before) setBefore(summary);
  if (!looking && before) setBefore(undefined);

  const unmarked = online && before && summary && newestSeq > summary[tab].seenSeq ? summary : undefined;
  useEffect(() => {
    if (!unmarked) return;
    const show = (marked: CondolenceSummary) =>
      setResource(getCondolenceSummary, { params: { id } }, scopeOf(id), marked);
    // On a slow network the next look may begin before the server has answered.
    show({ ...unmarked, [tab]: { ...unmarked[tab], unseen: 0, seenSeq: newestSeq } });
    call(markCondolencesSeen, { params: { id }, body: { tab, seq: newestSeq } }).then(
      show,
      // The records then count as new once more, when the summary is next read.
      () => undefined,
    );
  }, [id, tab, newestSeq, unmarked]);

  return {
    counts: summary,
    seenSeq: before?.[tab].seenSeq ?? Infinity,
    // No record is ever deleted, so whatever the count has grown by is new.
    freshIn: (list: CondolenceTab) =>
      before && summary ? before[list].unseen + summary[list].count - before[list].count : 0,
  };
}
