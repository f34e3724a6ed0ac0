import { LIMITS, MINUTE_MS, type LiveEvent, type LiveTopic } from "@memorial/domain";
import { PassThrough, type Readable } from "node:stream";
import type { RequestContext } from "./route";

// A listener this far behind has stalled. It reconnects and reads afresh.

export type SendEvent = (name: string, data: unknown) => void;

interface Listener {
  hallId: string;
  /** Throws once the listener has lost access. It runs each minute, and before an event of the `guardedBy` topic. */
  checkAccess(): Promise<unknown>;
  guardedBy: LiveTopic;
  onOpen(send: SendEvent): unknown;
  /** Gets together all that happened while it was busy. */
  onEvents(send: SendEvent, events: LiveEvent[]): unknown;
  onHeartbeat(send: SendEvent): unknown;
}

/** A hall's live events as a server-sent stream. It ends when access does, or when events may have been missed. */
export function eventStream({ reply, events }: RequestContext, listener: Listener): Readable {
  const stream = new PassThrough();
  let steps: Promise<unknown> = Promise.resolve();

  const send: SendEvent = (name, data) => {
    if (stream.writableLength > LIMITS.unreadEventBytes) stream.destroy();
    else if (stream.writable) stream.write(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
  };
  const inTurn = (step: () => unknown) => {
    steps = steps.then(() => stream.writable && step()).catch(() => stream.end());
  };

  const waiting: LiveEvent[] = [];
  async function passOnWaiting() {
    const batch = waiting.splice(0);
    if (batch.some(({ topic }) => topic === listener.guardedBy)) await listener.checkAccess();
    await listener.onEvents(send, batch);
  }

  const timers = [
    setInterval(() => inTurn(() => listener.onHeartbeat(send)), LIMITS.heartbeatMs),
    setInterval(() => inTurn(() => listener.checkAccess()), MINUTE_MS),
  ];
  const subscriptions = [
    events.onGap(() => stream.end()),
    events.onHall(listener.hallId, (event) => {
      if (waiting.push(event) === 1) inTurn(passOnWaiting);
    }),
  ];
  stream.once("close", () => {
    timers.forEach(clearInterval);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  });

  // Access may have ended between the route's own check and the subscription.
  inTurn(() => listener.checkAccess());
  inTurn(() => listener.onOpen(send));
  if (reply.request.method === "HEAD" || reply.raw.destroyed) stream.end().resume();
  reply.type("text/event-stream; charset=utf-8").header("x-accel-buffering", "no");
  return stream;
}
