import { getNotice } from "@memorial/domain";
import { useCondolencesKeptOffline } from "@/features/condolences";
import { useResource } from "@/services";
import { useHallId } from "@/state";

/** Reads what must be there offline, whether or not its screen is ever opened. */
export function KeptOffline() {
  const id = useHallId();
  useResource(getNotice, { params: { id } }, { scope: [id, "notice"], offline: true });
  useCondolencesKeptOffline();
  return null;
}
