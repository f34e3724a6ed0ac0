import formBody from "@fastify/formbody";
import multipart from "@fastify/multipart";
import swagger from "@fastify/swagger";
import { LIMITS, notFound } from "@memorial/domain";
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { Context } from "./lib/context";
import type { Route } from "./lib/http";
import { finishWritesOnClose } from "./lib/http/drain";
import { refusalSender } from "./lib/http/errors";
import { addGuards } from "./lib/http/guards";
import { mountRoute } from "./lib/http/mount";
import { serveWebApp } from "./lib/http/web-app";
import { refusalPage } from "./pages";

const STALLED_CONNECTION_MS = 120_000;

export async function createHttpApp(ctx: Context, routes: Route[]): Promise<FastifyInstance> {
  const sendRefusal = refusalSender((reply, refusal) =>
    refusalPage({ ...ctx, reply, request: reply.request, language: "ko" }, refusal),
  );
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    // Fastify's own lines quote the URL, which can hold a private link or a searched name.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: ctx.settings.trustProxy ?? false,
    bodyLimit: LIMITS.jsonBodyBytes,
    connectionTimeout: STALLED_CONNECTION_MS,
    forceCloseConnections: true,
    frameworkErrors: sendRefusal,
    routerOptions: { ignoreTrailingSlash: true },
  });
  // Routes check their input and output themselves, in the order that access needs. Their schemas here feed OpenAPI.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => JSON.stringify);
  finishWritesOnClose(app);
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler((request, reply) => sendRefusal(notFound(), request, reply));
  if (ctx.log.isLevelEnabled("info")) {
    app.addHook("onResponse", async ({ log, method, routeOptions }, { statusCode: status, elapsedTime }) => {
      log.info({ method, route: routeOptions.url, status, ms: Math.round(elapsedTime) }, "request");
    });
  }

  // Many clients name JSON on a call that has no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, text, done) =>
    text ? void parseJson(request, text, done) : done(null),
  );
  await app.register(formBody);
  await app.register(multipart, { limits: { files: 1, fileSize: LIMITS.uploadBytes, fields: 16, fieldSize: 16_384 } });
  await addGuards(app, ctx.settings);
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Funeral Memorial", version: "1" },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });

  for (const route of routes) mountRoute(app, ctx, route);
  await serveWebApp(app, ctx.settings);
  return app;
}
