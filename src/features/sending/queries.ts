import { getNotice, getSendingSummary } from "@memorial/domain";
import { useEffect, useRef } from "react";
import { refresh, useResource } from "@/services";
import { useHall } from "@/state";

export function useNotice() {
  const { id } = useHall();
  return useResource(getNotice, { params: { id } }, { scope: [id, "notice"], offline: true });
}

export function useSendingSummary() {
  const { id } = useHall();
  return useResource(getSendingSummary, { params: { id } }, { scope: [id, "sends"], offline: true });
}

/** What the server says of sends, such as the correction that is due, follows the notice too. */
export function useSendsFollowNotice() {
  const { id } = useHall();
  const notice = useNotice().data;
  const seen = useRef(notice);
  useEffect(() => {
    if (seen.current && seen.current !== notice) void refresh([id, "sends"]);
    seen.current = notice;
  }, [id, notice]);
}
