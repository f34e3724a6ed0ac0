import { endpoint } from "@memorial/domain";
import type { Feature } from "../lib/feature";
import { route } from "../lib/http";
import { healthSchema, readHealth } from "./report";

const getHealth = endpoint({
  method: "GET",
  path: "/health",
  summary: "The database, the disk and the job backlog. 503 when the server can't work",
  response: healthSchema,
});

const getOpenApi = endpoint({ method: "GET", path: "/openapi.json", summary: "This API's description" });

export const healthFeature: Feature = {
  routes: [
    route(getHealth, "anyone", async (ctx) => {
      const health = await readHealth(ctx);
      if (health.status === "down") ctx.reply.code(503);
      return health;
    }),
    route(getOpenApi, "anyone", ({ request }) => request.server.swagger()),
  ],
};
