import { getHall, listHalls } from "@memorial/domain";
import { act } from "@testing-library/react-native";
import { fetch } from "expo/fetch";
import { useEffect } from "react";
import { useHall } from "@/state";
import { HALL_ID, renderScreen, setOnline } from "@/test";
import { checkAlerts } from "./alerts";
import { followHall } from "./live";
import { useResource } from "./queries";

jest.mock("./alerts", () => ({ checkAlerts: jest.fn(), streamedHalls: new Set() }));

let streams;

beforeEach(() => {
  streams = [];
  fetch.mockImplementation(async (_url, { signal }) => ({
    ok: true,
    body: new ReadableStream({ start: (controller) => void streams.push({ controller, signal }) }),
  }));
});

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

function emit(event, data = {}) {
  streams.at(-1).controller.enqueue(new TextEncoder().encode(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`));
}

function Orders() {
  useHall();
  useResource(listHalls, {}, { scope: [HALL_ID, "orders"] });
  useEffect(() => followHall(HALL_ID), []);
  return null;
}

async function openHall({ ready = true } = {}) {
  const server = await renderScreen(<Orders />, { answers: [[listHalls, { items: [], nextCursor: null }]] });
  if (ready) emit("ready");
  await pass(1000);
  const counted = () => [getHall, listHalls].map((endpoint) => server.requestsTo(endpoint).length);
  const [hallBefore, ordersBefore] = counted();
  return { ...server, reads: () => ({ hall: counted()[0] - hallBefore, orders: counted()[1] - ordersBefore }) };
}

it("reads a change's topic and the hall's counts, and nothing else", async () => {
  const { reads } = await openHall();
  checkAlerts.mockClear();
  emit("change", { hallId: HALL_ID, topic: "notice" });
  await pass(1000);
  expect(reads()).toEqual({ hall: 1, orders: 0 });
  emit("change", { hallId: HALL_ID, topic: "orders", alert: "gift_delivered" });
  await pass(1000);
  expect(reads()).toEqual({ hall: 2, orders: 1 });
  expect(checkAlerts).toHaveBeenCalledTimes(1);
});

it("answers a burst of 100 changes with two reads", async () => {
  const { reads } = await openHall();
  for (let count = 0; count < 100; count++) emit("change", { hallId: HALL_ID, topic: "orders" });
  await pass(1000);
  expect(reads().orders).toBe(2);
});

it("does not poll while heartbeats come", async () => {
  const { reads } = await openHall();
  for (let beat = 0; beat < 6; beat++) {
    emit("heartbeat");
    await pass(10_000);
  }
  expect(reads()).toEqual({ hall: 0, orders: 0 });
  expect(streams).toHaveLength(1);
});

it("polls every 5 s on a stream that opens and says nothing", async () => {
  const { reads } = await openHall({ ready: false });
  await pass(20_000);
  expect(reads().orders).toBe(4);
});

it("drops a stream that misses its heartbeat, and polls until a new one is ready", async () => {
  const { reads } = await openHall();
  await pass(25_000);
  expect(streams[0].signal.aborted).toBe(true);
  expect(reads().orders).toBeGreaterThanOrEqual(2);

  emit("ready");
  await pass(1000);
  const caughtUp = reads();
  await pass(10_000);
  expect(reads()).toEqual(caughtUp);
});

it("reads the hall at once when the stream ends, since access may have ended", async () => {
  const { reads } = await openHall();
  streams[0].controller.close();
  await pass();
  expect(reads().hall).toBe(1);
});

it("rests offline, and reconnects with the network", async () => {
  const { reads } = await openHall();
  await setOnline(false);
  await pass(30_000);
  expect(reads()).toEqual({ hall: 0, orders: 0 });
  await setOnline(true);
  expect(streams).toHaveLength(2);
});
