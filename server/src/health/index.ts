import { endpoint } from "@memorial/domain";
import { sql } from "kysely";
import { z } from "zod";
import type { Feature } from "../lib/feature";
import { route } from "../lib/http";

const getHealth = endpoint({
  method: "GET",
  path: "/health",
  summary: "Whether the server can work",
  response: z.object({ status: z.literal("ok") }),
});

const getOpenApi = endpoint({ method: "GET", path: "/openapi.json", summary: "This API's description" });

export const healthFeature: Feature = {
  routes: [
    route(getHealth, "anyone", async ({ db }) => {
      await sql`select 1`.execute(db);
      return { status: "ok" as const };
    }),
    route(getOpenApi, "anyone", ({ request }) => request.server.swagger()),
  ],
};
