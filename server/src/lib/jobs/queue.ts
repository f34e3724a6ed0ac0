import { CompiledQuery } from "kysely";
import type { Context } from "../context";
import { withSchemaLock } from "../database";
import { wakeWorkers } from "../events";

/** A job whose worker has been silent this long is taken as crashed, and runs again. */
export const SILENCE_SECONDS = 15;

export interface Attempt {
  /** Aborted when the process is shutting down: stop soon and throw, and the job runs again. */
  signal: AbortSignal;
  isLast: boolean;
}

/** Background work. A job can run more than once, so `run` must be safe to repeat. Throwing tries it again. */
export interface Queue<Data extends object = object> {
  name: string;
  /** Jobs at once in each worker process. */
  concurrency?: number;
  retries?: number;
  /** The wait before the first retry. It doubles each time. */
  retryDelaySeconds?: number;
  /** Also queues a job on this schedule, in Seoul time. */
  cron?: string;
  run(ctx: Context, data: Data, attempt: Attempt): Promise<void>;
}

interface EnqueueOptions {
  /** Higher runs first. */
  priority?: number;
  startAfter?: Date;
}

/** Queues jobs in the context's transaction, so that they exist exactly when its data does. */
export async function enqueue<Data extends object>(
  ctx: Context,
  { name }: Queue<Data>,
  jobs: Data[],
  options: EnqueueOptions = {},
): Promise<void> {
  if (jobs.length === 0) return;
  const db = { executeSql: (text: string, values: unknown[]) => ctx.db.executeQuery(CompiledQuery.raw(text, values)) };
  await ctx.jobStore.insert(
    jobs.map((data) => ({ name, data, ...options })),
    { db },
  );
  await wakeWorkers(ctx, name);
}

export function registerQueues({ pool, jobStore }: Context, queues: Queue[]): Promise<void> {
  return withSchemaLock(pool, async () => {
    const existing = new Set((await jobStore.getQueues()).map((queue) => queue.name));
    for (const { name, retries = 5, retryDelaySeconds = 1, cron } of queues) {
      const policy = {
        name,
        retryLimit: retries,
        retryDelay: retryDelaySeconds,
        retryBackoff: true,
        expireInSeconds: SILENCE_SECONDS,
      };
      await (existing.has(name) ? jobStore.updateQueue(name, policy) : jobStore.createQueue(name, policy));
      if (cron) await jobStore.schedule(name, cron, {}, { tz: "Asia/Seoul" });
    }
  });
}
