import { createVideo, listVideos, type MediaItem, type MemorialVideo, type MusicId } from "@memorial/domain";
import { useEffect, useEffectEvent, useState } from "react";
import { isOnline, refresh, useAction, useResource } from "@/services";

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
  const action = useAction(createVideo, { scope: false, onSuccess: () => refresh([hallId, "video"]) });
  const [waiting, setWaiting] = useState(false);
  const create = () => action.run({ body: { hallId, itemIds: items.map((item) => item.id), musicId } });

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
    start: () => (isOnline() ? setWaiting(true) : create()),
    cancel: () => setWaiting(false),
  };
}
