import type { DisplayFeed } from "@memorial/domain";
import { createParser } from "eventsource-parser";

// Polling runs beside the stream, since a stream can stall without a sign. With these two figures a hidden message is
// gone within 5 s, whatever has failed.
const POLL_MS = 2000;
const LOST_AFTER_MS = 4800;
const REOPEN_MS = 1000;

interface Listener {
  onFeed(feed: DisplayFeed): void;
  onLost(): void;
  onUnpaired(): void;
}

/** Follows the hall's feed until the display is unpaired. Returns a function that stops it. */
export function follow(token: string, listener: Listener): () => void {
  const init = { headers: { authorization: `Bearer ${token}` } };
  let stopped = false;
  let newestAskedAt = 0;
  let lost: number | undefined;
  let reader: ReadableStreamDefaultReader<Uint8Array> | undefined;

  /** An answer that was asked for before the last one shown could bring a hidden message back. */
  function take(feed: DisplayFeed, askedAt: number) {
    if (stopped || askedAt < newestAskedAt) return;
    newestAskedAt = askedAt;
    clearTimeout(lost);
    lost = window.setTimeout(listener.onLost, askedAt + LOST_AFTER_MS - performance.now());
    listener.onFeed(feed);
  }

  async function poll() {
    const askedAt = performance.now();
    const response = await fetch("/display/feed", init);
    if (response.ok) take(await response.json(), askedAt);
    else if (response.status === 401 && !stopped) listener.onUnpaired();
  }

  async function stream() {
    const response = await fetch("/display/events", init);
    if (!response.ok || !response.body) return;
    const parser = createParser({
      onEvent: ({ event, data }) => event === "feed" && take(JSON.parse(data), performance.now()),
    });
    const decoder = new TextDecoder();
    reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done && !stopped; chunk = await reader.read()) {
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
    await reader.cancel();
  }

  function keepStreaming() {
    const reopen = () => setTimeout(keepStreaming, REOPEN_MS);
    if (!stopped) stream().then(reopen, reopen);
  }

  const tryPoll = () => void poll().catch(() => undefined);
  const polling = setInterval(tryPoll, POLL_MS);
  tryPoll();
  keepStreaming();
  return () => {
    stopped = true;
    clearInterval(polling);
    clearTimeout(lost);
    reader?.cancel().catch(() => undefined);
  };
}
