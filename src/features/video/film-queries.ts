import {
  createVideo,
  getVideoPrice,
  listVideos,
  type MediaItem,
  type MemorialVideo,
  type MusicId,
} from "@memorial/domain";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { getResource, isOnline, refresh, useAction, useResource } from "@/services";

// Enough to reach the last finished film behind a few failed tries.
const RECENT = 10;

export const isInTheMaking = (video?: MemorialVideo): boolean =>
  video?.state === "queued" || video?.state === "rendering";

export function useVideos(hallId: string) {
  const request = { params: { id: hallId }, query: { limit: RECENT } };
  const query = useResource(listVideos, request, { scope: [hallId, "video"], offline: true });
  const videos = query.data?.items ?? [];
  return { query, latest: videos[0], finished: videos.find((video) => video.state === "ready") };
}

interface Plan {
  hallId: string;
  items: readonly MediaItem[];
  musicId: MusicId;
  /** Every upload and edit has reached the server. */
  settled: boolean;
}

/** Create can be tapped straight after picking: it waits for the uploads, then queues the render. */
export function useCreation({ hallId, items, musicId, settled }: Plan) {
  const scope = [hallId, "video"] as const;
  const readAgain = () => refresh(scope);
  const action = useAction(createVideo, { scope: false, onSuccess: readAgain, onError: readAgain });
  const [waiting, setWaiting] = useState(false);
  // The price that was on screen at the tap, whatever it has become by the end of the uploads.
  const agreedPrice = useRef(0);
  const create = () =>
    action.run({
      body: { hallId, itemIds: items.map((item) => item.id), musicId, expectedPrice: agreedPrice.current },
    });

  function start() {
    agreedPrice.current = getResource(getVideoPrice, { params: { id: hallId } }, scope)?.price ?? 0;
    return isOnline() ? setWaiting(true) : create();
  }

  const stopWaiting = useEffectEvent(() => {
    setWaiting(false);
    if (items.length > 0) void create();
  });
  useEffect(() => {
    if (waiting && settled) stopWaiting();
  }, [waiting, settled]);

  return {
    action,
    waiting,
    start,
    cancel: () => setWaiting(false),
  };
}
