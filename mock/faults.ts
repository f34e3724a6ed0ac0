import { DONE, forbidden, parseOrRefuse, serverFault } from "@memorial/domain";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";

const faultSchema = z.strictObject({
  fault: z.literal([403, 500, "timeout"]),
  method: z.string().toUpperCase().optional(),
  /** As it is declared, such as /halls/:id/notice, or as it is called. */
  path: z.string().optional(),
  times: z.int().min(1).default(Infinity),
});

/** Mounts /mock/faults, and returns the hook that makes a call fail as it was asked to. */
export function mountFaults(app: FastifyInstance) {
  let faults: z.output<typeof faultSchema>[] = [];
  app.post("/mock/faults", async ({ body }) => {
    faults.push(parseOrRefuse(faultSchema, body));
    return DONE;
  });
  app.delete("/mock/faults", async () => {
    faults = [];
    return DONE;
  });

  return async (request: FastifyRequest, reply: FastifyReply) => {
    const paths = [request.routeOptions.url, request.url.split("?")[0]];
    const due = faults.find(
      ({ method = request.method, path, times }) =>
        times > 0 && method === request.method && (!path || paths.includes(path)),
    );
    if (!due) return;
    due.times--;
    if (due.fault !== "timeout") throw due.fault === 403 ? forbidden() : serverFault();
    // Nothing is ever written, so the caller waits until it gives up.
    reply.hijack();
  };
}
