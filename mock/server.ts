import cors from "@fastify/cors";
import multipart from "@fastify/multipart";
import fastifyStatic from "@fastify/static";
import { DONE, keyReused, languageOf, LIMITS, Refusal, serverFault, type RefusalStatus } from "@memorial/domain";
import Fastify, { type FastifyError, type FastifyInstance } from "fastify";
import { fileURLToPath } from "node:url";
import { fillWithCannedHalls } from "./canned";
import { mountFaults } from "./faults";
import { condolenceRoutes } from "./features/condolences";
import { advanceOrders, deliveryRoutes } from "./features/deliveries";
import { hallRoutes } from "./features/halls";
import { mediaRoutes } from "./features/media";
import { memberRoutes } from "./features/members";
import { monitorRoutes } from "./features/monitor";
import { noticeRoutes } from "./features/notice";
import { salesRoutes } from "./features/sales";
import { advanceSends, sendingRoutes } from "./features/sending";
import { settingsRoutes } from "./features/settings";
import { signInRoutes } from "./features/sign-in";
import { thanksRoutes } from "./features/thanks";
import { advanceRenders, videoRoutes } from "./features/video";
import { tokenOf } from "./route";
import { found, Store } from "./store";

const ROUTES = [
  signInRoutes,
  settingsRoutes,
  hallRoutes,
  memberRoutes,
  noticeRoutes,
  sendingRoutes,
  mediaRoutes,
  videoRoutes,
  condolenceRoutes,
  thanksRoutes,
  deliveryRoutes,
  monitorRoutes,
  salesRoutes,
].flat();

const inProject = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

const notInMock = () =>
  new Refusal(409, "not_in_mock", {
    ko: "모의 서버에서는 쓸 수 없는 기능입니다. 실제 서버에서 이용해 주세요.",
    en: "The mock server doesn't do this. Use the real server.",
  });

function refusalOf(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode as RefusalStatus, "invalid_input", {
      ko: "요청을 읽을 수 없습니다.",
      en: error.message,
    });
  }
  console.error(error);
  return serverFault();
}

function mountCalls(app: FastifyInstance, store: Store) {
  const preHandler = mountFaults(app);
  const answered = new Map<string, { asked: string; answer: unknown }>();
  for (const { endpoint, answer } of ROUTES) {
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      preHandler,
      async handler(request, reply) {
        const given = request.headers["idempotency-key"];
        const key = given && `${tokenOf(request)} ${given}`;
        const asked = JSON.stringify([request.method, request.url, request.body]);
        const earlier = key ? answered.get(key) : undefined;
        if (earlier && earlier.asked !== asked) throw keyReused();
        const result = earlier ?? { asked, answer: await answer(store, request, reply) };
        if (key) answered.set(key, result);
        return reply.status(endpoint.status ?? 200).send(result.answer);
      },
    });
  }
}

async function mountFiles(app: FastifyInstance, store: Store) {
  app.get<{ Params: { key: string } }>("/mock/files/:key", ({ params }, reply) => {
    const { type, bytes } = found(store.files.get(params.key));
    return reply.type(type).send(bytes);
  });
  for (const folder of ["pictures", "music"]) {
    await app.register(fastifyStatic, {
      root: inProject(`assets/${folder}`),
      prefix: `/${folder}/`,
      decorateReply: false,
    });
  }
  app.get("/", (_request, reply) => reply.redirect("/app/"));
  await app.register(
    async (scope) => {
      await scope.register(fastifyStatic, { root: inProject("dist/web"), preCompressed: true });
      scope.setNotFoundHandler((_request, reply) => reply.sendFile("index.html"));
    },
    { prefix: "/app" },
  );
}

/** Starts the mock on loopback. Texts, renders and orders move one step every `stepMs`. */
export async function startMock({ port = 0, stepMs = 3000 } = {}) {
  const store = new Store();
  const app = Fastify({ forceCloseConnections: true, bodyLimit: LIMITS.jsonBodyBytes });
  app.setErrorHandler<FastifyError | Refusal>((error, request, reply) => {
    const refusal = refusalOf(error);
    return reply.status(refusal.status).send(refusal.toBody(languageOf(request.headers["accept-language"])));
  });
  app.setNotFoundHandler(() => {
    throw notInMock();
  });
  // For Expo's development server, which has a port of its own.
  await app.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, methods: "GET,POST,PATCH,PUT,DELETE" });
  await app.register(multipart, { limits: { fileSize: LIMITS.uploadBytes } });
  app.get("/health", async () => DONE);
  mountCalls(app, store);
  await mountFiles(app, store);

  store.url = await app.listen({ host: "127.0.0.1", port });
  fillWithCannedHalls(store);
  const timer = setInterval(() => {
    for (const hall of store.halls) [advanceSends, advanceRenders, advanceOrders].forEach((step) => step(store, hall));
  }, stepMs);
  return {
    url: store.url,
    async close() {
      clearInterval(timer);
      await app.close();
    },
  };
}
