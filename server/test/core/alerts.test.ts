import { expect, test } from "vitest";
import { raiseAlert } from "../../src/lib/alerts";
import { serverForThisFile } from "../support";

const server = await serverForThisFile();

const raise = ({ hall }, alert) => raiseAlert(server.services, { hallId: hall.id, topic: "hall", alert });
const read = async (person, after) => (await person.get(`/me/alerts?after=${after}`)).body;

test("a person hears once of each kind of news in each of their halls, and of nobody else's", async () => {
  const first = await server.newHall();
  const second = await server.newHall({ deceasedName: "성춘향", room: "2호실" }, first.admin);
  const strangers = await server.newHall();
  await raise(first, "gift_delivered");
  const { body: start } = await first.admin.get("/me/alerts");
  expect(start.alerts).toEqual([]);

  await raise(first, "new_condolence");
  await raise(second, "video_ready");
  await raise(strangers, "new_condolence");
  await raise(first, "new_condolence");
  const heard = await read(first.admin, start.latest);
  expect(heard.alerts).toEqual([
    { hallId: second.hall.id, alert: "video_ready", deceasedName: "성춘향", room: "2호실" },
    { hallId: first.hall.id, alert: "new_condolence", deceasedName: "홍길동", room: "특1호실" },
  ]);
  expect((await read(second.family, start.latest)).alerts).toEqual([heard.alerts[0]]);
  expect(await read(first.admin, heard.latest)).toEqual({ alerts: [], latest: heard.latest });
});

test("a reader that is ahead, as after a restore, is set back", async () => {
  const { admin } = await server.newHall();
  const { body: now } = await admin.get("/me/alerts");
  expect(await read(admin, now.latest + 1000)).toEqual(now);
});
