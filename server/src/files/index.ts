import { endpoint, notFound } from "@memorial/domain";
import { z } from "zod";
import type { Feature } from "../lib/feature";
import { fileAnswer, route } from "../lib/http";
import { isSigned } from "../lib/signed-url";
import { FILE_KEY, storedPath } from "../lib/storage";

const getFile = endpoint({
  method: "GET",
  path: "/files/:key",
  summary: "A stored picture or video, by a signed link that expires. Takes Range",
  query: z.object({ expires: z.string(), signature: z.string() }).partial(),
});

export const filesFeature: Feature = {
  routes: [
    route(getFile, "anyone", (ctx) => {
      const { key } = ctx.params;
      if (!FILE_KEY.test(key) || !isSigned(ctx, `/files/${key}`, ctx.query)) throw notFound();
      return fileAnswer(ctx, storedPath(ctx.settings, key), "private, max-age=21600, immutable");
    }),
  ],
};
