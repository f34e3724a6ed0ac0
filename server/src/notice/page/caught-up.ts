import type { Context } from "../../lib/context";
import { wakeWorkers } from "../../lib/events";
import { randomToken } from "../../lib/secrets";

const PATIENCE_MS = 1000;

/** Shares one run among all who ask while another is under way. No caller gets a run that began before it asked. */
function batched<Result>(run: () => Promise<Result>): () => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  let next: Promise<Result> | undefined;
  return () => {
    next ??= last.then(() => {
      next = undefined;
      return run();
    });
    last = next;
    return next;
  };
}

/** Notifications arrive in the order of their commits, so hearing our own means that we have heard all before it. */
function hearOwnEcho(ctx: Pick<Context, "db" | "events">): Promise<boolean> {
  return new Promise((resolve) => {
    const echo = `echo-${randomToken(9)}`;
    const finish = (heard: boolean) => {
      clearTimeout(patience);
      stopListening();
      resolve(heard);
    };
    const patience = setTimeout(finish, PATIENCE_MS, false);
    const stopListening = ctx.events.onQueued(echo, () => finish(true));
    wakeWorkers(ctx, echo).catch(() => finish(false));
  });
}

/** Gives a function that waits until every live event committed so far has been heard, and says whether it was. */
export const catchingUp = ({ db, events }: Context) => batched(() => hearOwnEcho({ db, events }));
