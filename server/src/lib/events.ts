import type { LiveEvent } from "@memorial/domain";
import { sql } from "kysely";
import { EventEmitter } from "node:events";
import pg from "pg";
import type { Logger } from "pino";
import { batched } from "./batched";
import type { Database } from "./database";

const HALL_CHANNEL = "hall_events";
const JOB_CHANNEL = "jobs_queued";
const HOME_CHANNEL = "funeral_home_changed";
const RECONNECT_MS = 500;
const PATIENCE_MS = 1000;

/** Tells every process of a change, once the transaction commits. Equal events in one transaction arrive once. */
export async function publish({ db }: { db: Database }, event: LiveEvent): Promise<void> {
  await sql`select pg_notify(${HALL_CHANNEL}, ${JSON.stringify(event)})`.execute(db);
}

export async function wakeWorkers({ db }: { db: Database }, queue: string): Promise<void> {
  await sql`select pg_notify(${JOB_CHANNEL}, ${queue})`.execute(db);
}

export async function announceFuneralHome({ db }: { db: Database }): Promise<void> {
  await sql`select pg_notify(${HOME_CHANNEL}, '')`.execute(db);
}

export type Events = Awaited<ReturnType<typeof openEvents>>;

export async function openEvents(databaseUrl: string, log: Logger) {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;
  let listening = false;

  function dispatch({ channel, payload = "" }: pg.Notification) {
    if (channel === JOB_CHANNEL) return emitter.emit(`queue:${payload}`);
    if (channel === HOME_CHANNEL) return emitter.emit("home");
    const event = JSON.parse(payload) as LiveEvent;
    emitter.emit("change", event);
    return emitter.emit(`hall:${event.hallId}`, event);
  }

  async function listen() {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on("notification", dispatch).on("error", (err) => log.warn({ err }, "live events interrupted"));
    await client.connect();
    await client.query(`listen ${HALL_CHANNEL}; listen ${JOB_CHANNEL}; listen ${HOME_CHANNEL}`);
    listening = true;
    client.once("end", listenAgain);
    emitter.emit("gap");
  }

  function listenAgain() {
    listening = false;
    if (closed) return;
    emitter.emit("gap");
    retry = setTimeout(() => void listen().catch(listenAgain), RECONNECT_MS);
  }

  /** PostgreSQL hands a listener its pending notifications before it finishes answering a query. */
  function roundTrip(): Promise<boolean> {
    if (!listening) return Promise.resolve(false);
    return new Promise((resolve) => {
      const patience = setTimeout(resolve, PATIENCE_MS, false);
      void client
        .query("select")
        .then(
          () => resolve(true),
          () => resolve(false),
        )
        .finally(() => clearTimeout(patience));
    });
  }

  function subscribe(name: string, listener: (event: LiveEvent) => void): () => void {
    emitter.on(name, listener);
    return () => emitter.off(name, listener);
  }

  await listen();
  return {
    onHall: (hallId: string, listener: (event: LiveEvent) => void) => subscribe(`hall:${hallId}`, listener),
    onAnyHall: (listener: (event: LiveEvent) => void) => subscribe("change", listener),
    onQueued: (queue: string, listener: () => void) => subscribe(`queue:${queue}`, listener),
    onFuneralHome: (listener: () => void) => subscribe("home", listener),
    /** Waits until every event committed so far has been heard, and says whether it was. */
    caughtUp: batched(roundTrip),
    /** Events may have been missed: drop whatever relies on having seen them all. */
    onGap: (listener: () => void) => subscribe("gap", listener),
    async close() {
      closed = true;
      clearTimeout(retry);
      emitter.emit("gap");
      await client.end();
    },
  };
}
