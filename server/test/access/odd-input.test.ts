import { LIMITS } from "@memorial/domain";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { z } from "zod";
import { ROUTES } from "../../src/features";
import { MOURNER } from "../notice/support";
import { serverForThisFile } from "../support";
import { giftsOn } from "../thanks/gifts";
import { flat } from "../video/support";
import { goodValues, oddValue, spoiled, type Pick } from "./odd-input";
import { newScene } from "./scene";

// FUZZ_SEED and FUZZ_ROUNDS look further than the suite has time for.
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const ROUNDS_A_FIELD = Number(process.env.FUZZ_ROUNDS ?? 4);
/** Their good input holds a secret, or follows from a state, that this test doesn't set up. */
const NEVER_ACCEPTED =
  /\/(auth\/verify|setup|me\/email|display\/pair|vendor|report|preview|reassign|correction)$|^GET \/files/;

/** Good input with every optional field, and with none. */
const FULLEST: Pick = (...items) => items[0];
const BAREST: Pick = (...items) => items.at(-1);

const server = await serverForThisFile();
const manager = await server.newAdmin();
const colleague = await server.newAdmin();
const picture = new Blob([await flat({ r: 9, g: 9, b: 9 }, 64, 64).jpeg().toBuffer()]);

const jsonSchemaOf = (schema) => schema && z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });
const fieldCount = (schema) =>
  Object.values(schema?.properties ?? {}).reduce<number>((sum, field) => sum + 1 + fieldCount(field), 0);
const asText = (value) => (typeof value === "string" ? value : JSON.stringify(value));
const entriesOf = (fields): [string, string][] =>
  Object.entries(fields ?? {}).flatMap(([key, value]) =>
    [value].flat().flatMap((one) => (one === undefined ? [] : [[key, asText(one)] as [string, string]])),
  );

/** A hall with a published notice, the route's path in it, and good values for the ids that its body names. */
async function stage({ endpoint, access }, schemas: string) {
  const scene = await newScene(server, manager.phone);
  const { hall, admin, chief, things } = scene;
  await admin.patch(`/halls/${hall.id}/notice`, { changes: { mourners: [MOURNER] } });
  // An earlier case may have retired it.
  await admin.patch("/gift-items/towels", { active: true });
  const { publicUrl } = (await admin.post(`/halls/${hall.id}/notice/publish`)).body;
  const [funeral, gifts] = [{ hall, admin, family: chief }, giftsOn(server)];

  let { path } = await scene.requestFor(`GET ${endpoint.path}`);
  if (path.startsWith("/n/")) path = path.replace("/n/wrong", new URL(publicUrl).pathname);
  if (path.startsWith("/g/")) path = path.replace("/g/wrong", (await gifts.newOrder(funeral)).path);
  if (path.startsWith("/vendor/orders/")) path = endpoint.path.replace(":id", (await gifts.orderToShip(funeral)).id);

  const condolenceId = schemas.includes("recipients") && (await things.condolences());
  const itemIds = schemas.includes("itemIds") && [await things.media()];
  const known = {
    hallId: () => hall.id,
    userId: () => colleague.user.id,
    videoId: () => null,
    condolenceId: () => condolenceId,
    itemIds: () => itemIds,
    key: () => server.vendor.token,
  };
  const strangers = { anyone: () => server.nobody, vendor: () => server.vendor, display: scene.pairDisplay };
  return { path, known, caller: (await strangers[access]?.()) ?? admin };
}

function encoded(pick: Pick, { endpoint, options }, body) {
  if (body === undefined && !options.upload) return undefined;
  if (options.upload) {
    const form = new FormData();
    for (const [name, value] of entriesOf(body)) if (name !== "fileName") form.append(name, value);
    form.set("file", picture, asText(body?.fileName));
    return form;
  }
  const takesForms = /^\/(n\/|g\/|vendor$)/.test(endpoint.path);
  return takesForms && pick(true, false) ? new URLSearchParams(entriesOf(body)) : body;
}

const UPLOAD = z.object({
  hallId: z.uuid(),
  kind: z.enum(["photo", "onsite"]),
  order: z.int(),
  caption: z.string(),
  fileName: z.string(),
});

const withInput = ROUTES.filter(({ endpoint }) => endpoint.query || endpoint.body || endpoint.path.includes(":"));
const cases = [...new Set([...withInput, ...ROUTES.filter(({ options }) => options.upload)])].map(
  (route) => [`${route.endpoint.method} ${route.endpoint.path}`, route] as const,
);

test.each(cases)("%s takes odd input without a fault", async (name, route) => {
  const { endpoint, options } = route;
  const [query, body] = [endpoint.query, options.upload ? UPLOAD : endpoint.body].map(jsonSchemaOf);
  const { path, known, caller } = await stage(route, JSON.stringify(body ?? {}));
  const parameters = endpoint.path.split("/").flatMap((part, index) => (part.startsWith(":") ? [index] : []));
  const statuses: number[] = [];
  const faults: string[] = [];

  async function send(pick: Pick, odd?: string) {
    const good = goodValues(pick, known);
    const input = { query: query && good(query), body: body && good(body) };
    const parts = path.split("/");
    if (odd === "path") {
      const index = pick(...parameters);
      parts[index] = encodeURIComponent(String(asText(oddValue(pick, parts[index]))).toWellFormed());
    } else if (odd) input[odd] = spoiled(pick, input[odd]);
    const address = `${parts.join("/")}?${new URLSearchParams(entriesOf(input.query))}`;
    const { status } = await caller.request(endpoint.method, address, encoded(pick, route, input.body));
    statuses.push(status);
    if (status >= 500) faults.push(`${address} ${JSON.stringify(input.body)}`.slice(0, 600));
  }

  // An export takes a process of its own, and has only its format to vary.
  const rounds = name.endsWith("/export") ? 2 : ROUNDS_A_FIELD;
  if (query || body) for (const pick of [FULLEST, BAREST]) await send(pick);
  const plan = [
    { odd: undefined, numRuns: query || body ? Math.min(rounds, 3) : 0 },
    { odd: "query", numRuns: fieldCount(query) * rounds },
    { odd: "body", numRuns: fieldCount(body) * rounds },
    { odd: "path", numRuns: parameters.length * rounds },
  ];
  for (const { odd, numRuns } of plan.filter((step) => step.numRuns > 0)) {
    const request = fc.asyncProperty(fc.gen(), (draw) =>
      send((...items) => items[draw(fc.nat, items.length - 1)], odd),
    );
    await fc.assert(request, {
      seed: SEED + cases.findIndex(([one]) => one === name),
      numRuns,
      unbiased: true,
      endOnFailure: true,
    });
  }
  expect(faults).toEqual([]);
  // Input that is always turned away at the door would prove nothing.
  if ((query || body) && !NEVER_ACCEPTED.test(name)) expect(Math.min(...statuses)).toBeLessThan(400);
});

/** Each of these takes minutes, or the whole stack, from code that walks or normalises it carelessly. */
const HEAVY_JSON = [
  "[".repeat(20_000) + "]".repeat(20_000),
  '{"a":'.repeat(20_000) + "1" + "}".repeat(20_000),
  JSON.stringify(Array(20_000).fill({})),
  JSON.stringify("e" + "\u0301\u0323".repeat(120_000)),
];
const SLOT = "(slot)";

/** The value with each of its parts in turn, at any depth, replaced by the slot. */
const withSlots = (value) => [
  SLOT,
  ...Object.keys(typeof value === "object" ? (value ?? {}) : {}).flatMap((key) =>
    withSlots(value[key]).map((part) => Object.assign(structuredClone(value), { [key]: part })),
  ),
];

const withJson = cases.filter(([, { endpoint, options }]) => endpoint.body && !options.upload);

test.each(withJson)("%s takes oversized, deep and wide input without a fault", async (_name, route) => {
  const schema = jsonSchemaOf(route.endpoint.body);
  const { path, known, caller } = await stage(route, JSON.stringify(schema));
  async function answerTo(body: string) {
    const headers = { "content-type": "application/json", "idempotency-key": randomUUID() };
    const authorization = `Bearer ${caller.token}`;
    const { method } = route.endpoint;
    const answer = await fetch(server.url + path, { method, body, headers: { ...headers, authorization } });
    return { status: answer.status, text: (await answer.text()).slice(0, 2000) };
  }

  for (const body of withSlots(goodValues(FULLEST, known)(schema))) {
    for (const heavy of HEAVY_JSON) {
      const { status } = await answerTo(JSON.stringify(body).replace(`"${SLOT}"`, heavy));
      expect(status, `${heavy.slice(0, 8)} in ${JSON.stringify(body)}`).toBeLessThan(500);
    }
  }
  const oversized = await answerTo(" ".repeat((route.options.bodyLimit ?? LIMITS.jsonBodyBytes) + 1));
  expect(oversized).toEqual({ status: 413, text: expect.stringContaining("too_large") });
});
