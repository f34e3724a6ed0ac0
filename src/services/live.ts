import { LIMITS, liveEventSchema, streamHallEvents, type LiveTopic } from "@memorial/domain";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { createParser, type EventSourceMessage } from "eventsource-parser";
import { fetch } from "expo/fetch";
import { checkAlerts, streamedHalls } from "./alerts";
import { queryClient } from "./cache";
import { requestHeaders, urlOf } from "./call";

const BURST_MS = 150;
const SILENCE_MS = LIMITS.heartbeatMs * 1.5;

/** Refreshes at once, then at most once a round trip however many events arrive. */
function burstRefresher(hallId: string) {
  const due = new Set<LiveTopic | "everything">();
  let running = false;
  return async (topic: LiveTopic | "everything") => {
    due.add(topic).add("hall");
    if (running) return;
    running = true;
    while (due.size > 0) {
      const topics = new Set<unknown>(due);
      due.clear();
      const filters = {
        queryKey: [hallId],
        predicate: ({ queryKey }: { queryKey: readonly unknown[] }) =>
          topics.has("everything") || topics.has(queryKey[1]),
      };
      // A read under way may have been answered before the change, so it is let finish and then repeated.
      if (queryClient.isFetching(filters)) await queryClient.invalidateQueries(filters, { cancelRefetch: false });
      await queryClient.invalidateQueries(filters, { cancelRefetch: false });
      if (due.size > 0) await new Promise((resolve) => setTimeout(resolve, BURST_MS));
    }
    running = false;
  };
}

async function readStream(hallId: string, signal: AbortSignal, onEvent: (message: EventSourceMessage) => void) {
  const url = urlOf(streamHallEvents, { params: { id: hallId } });
  const response = await fetch(url, { headers: { ...requestHeaders(), Accept: "text/event-stream" }, signal });
  if (!response.ok || !response.body) return;
  const parser = createParser({ onEvent });
  const decoder = new TextDecoder();
  const reader = response.body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}

/** Keeps a hall's queries current: by the stream, and by polling whenever that is silent. */
export function followHall(hallId: string): () => void {
  const refreshSoon = burstRefresher(hallId);
  let stream: AbortController | null = null;
  let silence: ReturnType<typeof setTimeout> | undefined;

  function disconnect() {
    clearTimeout(silence);
    stream?.abort();
    stream = null;
    streamedHalls.delete(hallId);
  }

  function expectSignOfLife() {
    clearTimeout(silence);
    silence = setTimeout(lose, SILENCE_MS);
  }

  // The stream also ends when access does, which the next read then shows.
  function lose() {
    if (streamedHalls.has(hallId)) void refreshSoon("everything");
    disconnect();
  }

  function hear({ event, data }: EventSourceMessage) {
    streamedHalls.add(hallId);
    expectSignOfLife();
    if (event !== "ready" && event !== "change") return;
    // A stream that has just opened may have missed anything.
    const change = event === "change" ? liveEventSchema.safeParse(JSON.parse(data)).data : undefined;
    void refreshSoon(change?.topic ?? "everything");
    if (!change || change.alert) checkAlerts();
  }

  function connect() {
    if (stream || !onlineManager.isOnline()) return;
    const attempt = (stream = new AbortController());
    const ended = () => stream === attempt && lose();
    expectSignOfLife();
    readStream(hallId, attempt.signal, hear).then(ended, ended);
  }

  function poll() {
    if (streamedHalls.has(hallId) || !onlineManager.isOnline()) return;
    connect();
    void refreshSoon("everything");
  }

  const polling = setInterval(poll, LIMITS.pollingMs);
  const stopOnline = onlineManager.subscribe((online) => (online ? connect() : disconnect()));
  const stopFocus = focusManager.subscribe((focused) => focused && connect());
  connect();

  return () => {
    clearInterval(polling);
    stopOnline();
    stopFocus();
    disconnect();
  };
}
