import { setMaxListeners } from "node:events";
import type PgBoss from "pg-boss";
import type { Context } from "../context";
import { wakeWorkers } from "../events";
import { SILENCE_SECONDS, type Queue } from "./queue";

const HEARTBEAT_MS = (SILENCE_SECONDS * 1000) / 5;
// New jobs wake a worker at once. Polling finds only retries and scheduled jobs.
const POLL_MS = 1000;

/** Works the queues until stopped. pg-boss's own loop would rest between jobs and can't tell a crash from a long job. */
export function startWorker(ctx: Context, queues: Queue[]): { stop(): Promise<void> } {
  const { jobStore, log } = ctx;
  const stopping = new AbortController();
  const running = new Map<string, Promise<void>>();
  const fetching = new Set<Promise<void>>();
  const warn = (err: unknown) => log.warn({ err }, "job store");
  setMaxListeners(0, stopping.signal);

  /** Being interrupted is no failure of the job's, so it uses up no retry and another worker takes it at once. */
  async function handBack({ name }: Queue, { id }: PgBoss.Job) {
    const requeue =
      "update pgboss.job set state = 'created', started_on = null where name = $1 and id = $2 and state = 'active'";
    await ctx.pool.query(requeue, [name, id]);
    await wakeWorkers(ctx, name);
  }

  async function perform(queue: Queue, job: PgBoss.JobWithMetadata) {
    try {
      // A job that was being fetched as the stop came would never hear of it.
      stopping.signal.throwIfAborted();
      await queue.run(ctx, job.data, { signal: stopping.signal, isLast: job.retryCount >= job.retryLimit });
    } catch (err) {
      if (stopping.signal.aborted) return handBack(queue, job);
      log.warn({ err, queue: queue.name, job: job.id }, "job failed");
      return void (await jobStore.fail(queue.name, job.id));
    }
    await jobStore.complete(queue.name, job.id);
  }

  function work(queue: Queue) {
    let free = queue.concurrency ?? 1;
    let woken = false;
    let busy = false;

    async function takeJobs() {
      while (woken && free > 0 && !stopping.signal.aborted) {
        woken = false;
        for (const job of await jobStore.fetch<object>(queue.name, { batchSize: free, includeMetadata: true })) {
          free--;
          const done = () => {
            running.delete(job.id);
            free++;
            wake();
          };
          running.set(job.id, perform(queue, job).catch(warn).finally(done));
        }
      }
      busy = false;
    }

    function wake() {
      woken = true;
      if (busy) return;
      busy = true;
      const taking = takeJobs()
        .catch((err: unknown) => {
          busy = false;
          warn(err);
        })
        .finally(() => fetching.delete(taking));
      fetching.add(taking);
    }

    stopping.signal.addEventListener("abort", ctx.events.onQueued(queue.name, wake));
    wake();
    return wake;
  }

  /** One question for all queues, since nearly always none has anything. */
  async function wakeDueQueues() {
    const due = "select distinct name from pgboss.job where state < 'active' and start_after < now()";
    for (const { name } of (await ctx.pool.query<{ name: string }>(due)).rows) wakers.get(name)?.();
  }

  async function beat() {
    if (running.size > 0) {
      const alive =
        "update pgboss.job set started_on = now() where name = any($1) and id = any($2) and state = 'active'";
      await ctx.pool.query(alive, [queues.map((queue) => queue.name), [...running.keys()]]);
    }
    await jobStore.expire();
  }

  const heartbeat = setInterval(() => void beat().catch(warn), HEARTBEAT_MS);
  const wakers = new Map(queues.map((queue) => [queue.name, work(queue)]));
  const poll = setInterval(() => void wakeDueQueues().catch(warn), POLL_MS);
  return {
    async stop() {
      stopping.abort();
      clearInterval(poll);
      await Promise.all(fetching);
      await Promise.all(running.values());
      clearInterval(heartbeat);
    },
  };
}
