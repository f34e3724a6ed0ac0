import fastifyStatic from "@fastify/static";
import { notFound } from "@memorial/domain";
import type { FastifyInstance } from "fastify";
import { packagePath } from "../package-path";
import type { Settings } from "../settings";

const HASHED_FILE = /^\/app\/(_expo|assets)\//;

/** Serves the app's web build at /app/. Any path that is not a file is a screen, and gets the app's one page. */
export async function serveWebApp(app: FastifyInstance, settings: Settings): Promise<void> {
  app.get("/", { schema: { hide: true } }, (_request, reply) => reply.redirect("/app/"));
  await app.register(fastifyStatic, { root: packagePath("dist/browser"), prefix: "/scripts/", decorateReply: false });
  await app.register(
    async (scope) => {
      scope.addHook("onRequest", async (request, reply) => {
        const ours = `'self' ${settings.publicUrl} blob: data:`;
        reply.header(
          "content-security-policy",
          `default-src ${ours}; script-src 'self'; style-src 'self' 'unsafe-inline'; object-src 'none'; base-uri 'self'; frame-ancestors 'none'`,
        );
        reply.header(
          "cache-control",
          HASHED_FILE.test(request.url) ? "public, max-age=31536000, immutable" : "no-cache",
        );
      });
      await scope.register(fastifyStatic, {
        root: packagePath("dist/web"),
        preCompressed: true,
        cacheControl: false,
      });
      scope.setNotFoundHandler((request, reply) => {
        if (request.method !== "GET" || HASHED_FILE.test(request.url)) throw notFound();
        return request.url === "/app" ? reply.redirect("/app/") : reply.sendFile("index.html");
      });
    },
    { prefix: "/app" },
  );
}
