import { LIMITS, type LiveEvent } from "@memorial/domain";
import type { FastifyReply } from "fastify";
import { PassThrough } from "node:stream";
import type { Hall, Store } from "./store";

type Send = (name: string, data?: object) => void;

interface Listener {
  hall: Hall;
  hasAccess(): boolean;
  onOpen(send: Send): void;
  onEvent(send: Send, event: LiveEvent): void;
  onHeartbeat?(): void;
}

/** A hall's live events as a server-sent stream, which ends when access does. */
export function eventStream({ store, reply }: { store: Store; reply: FastifyReply }, listener: Listener) {
  const stream = new PassThrough();
  const send: Send = (name, data = {}) =>
    void (stream.writable && stream.write(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`));
  const onChange = (event: LiveEvent) => (listener.hasAccess() ? listener.onEvent(send, event) : stream.end());
  const heartbeat = setInterval(() => {
    listener.onHeartbeat?.();
    send("heartbeat");
  }, LIMITS.heartbeatMs);
  store.events.on(listener.hall.id, onChange);
  reply.type("text/event-stream; charset=utf-8").raw.once("close", () => {
    clearInterval(heartbeat);
    store.events.off(listener.hall.id, onChange);
  });
  listener.onOpen(send);
  return stream;
}
