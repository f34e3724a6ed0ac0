import { getAlerts, serverFault } from "@memorial/domain";
import { useSessionStore } from "@/state";
import { aUser, cannedServer, HALL_ID } from "@/test";
import { checkAlerts, followAlerts, streamedHalls } from "./alerts";
import { pushGateway } from "./push";

const VIDEO = { hallId: "another", alert: "video_ready", deceasedName: "성춘향", room: "2호실" };

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let server, heard, stops;
const asked = () => server.requestsTo(getAlerts).map(({ query }) => query.after);
const raise = () => server.answer(getAlerts, ({ query }) => ({ alerts: query.after < 8 ? [VIDEO] : [], latest: 8 }));

async function follow(role) {
  jest.useFakeTimers();
  server = cannedServer([[getAlerts, { alerts: [], latest: 7 }]]);
  useSessionStore.setState({ session: { token: "token", user: aUser({ role }) } });
  streamedHalls.add(HALL_ID);
  heard = [];
  stops = [pushGateway.onReceive((event) => heard.push(event)), followAlerts()];
  await pass();
}

afterEach(() => stops.forEach((stop) => stop()));

it("tells an admin once of news in a hall that is not open", async () => {
  await follow("admin");
  raise();
  await pass(15_000);
  expect(heard).toEqual([VIDEO]);
  expect(asked()).toEqual([undefined, 7, 8, 8]);
});

it("does not poll for a family while its hall's stream is alive", async () => {
  await follow("family");
  await pass(60_000);
  expect(asked()).toHaveLength(1);
  streamedHalls.clear();
  await pass(5000);
  expect(asked()).toHaveLength(2);
});

it("reads again after a read that failed", async () => {
  await follow("family");
  server.answer(getAlerts, serverFault());
  checkAlerts();
  await pass();
  raise();
  await pass(5000);
  expect(heard).toEqual([VIDEO]);
});

it("drops an answer that arrives after it was stopped", async () => {
  await follow("admin");
  raise();
  checkAlerts();
  stops[1]();
  await pass();
  expect(heard).toEqual([]);
});
