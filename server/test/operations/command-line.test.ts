import { once } from "node:events";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { openSecrets } from "../../src/lib/secrets";
import { openServices } from "../../src/lib/services";
import { readSettings } from "../../src/lib/settings";
import { createClient, newDatabaseUrl, peopleOn } from "../support";
import { runCommand } from "../support/command";
import { databasePid, killOutright, stillRunning, withDescendants } from "../support/processes";
import { scratchForThisFile } from "./scratch";

const scratch = scratchForThisFile();
const DATA_DIR = scratch.path("장례식장 자료");

describe("a mistake gets one clear line and touches nothing", () => {
  const untouched = scratch.path("untouched");
  const aFile = scratch.path("a file");
  writeFileSync(aFile, "text");

  test.each([
    [["sevre"], {}, /no command "sevre"/],
    [["serve", "--no-workers"], {}, /Unknown option '--no-workers'/],
    [["check", "--email", "a@b.example"], {}, /check has no option --email/],
    [["admin", "add"], {}, /needs a mobile number/],
    [["admin", "add", "02-123-4567"], {}, /Check the phone: .*010/],
    [["admin", "add", "01012345678", "--email", "nobody"], {}, /Check the email/],
    [["serve"], { PORT: "http" }, /PORT: must be a number/],
    [["serve"], { PUBLIC_URL: "https://memorial.example" }, /needs SMS_URL/],
    [["serve"], { DATA_DIR: aFile }, /a file is in the way/],
    [["check"], {}, /no installation in/],
    [["backup", aFile], {}, /exists.*--force/],
    [["restore", scratch.path("absent.tar")], {}, /absent\.tar: there is no such file/],
  ])("%j %j", async (args, settings, reason) => {
    const { code, output } = await runCommand(args, { DATA_DIR: untouched, ...settings });
    expect(output).toMatch(reason);
    expect(output.trim().split("\n")).toHaveLength(1);
    expect(code).toBeGreaterThan(0);
    expect(existsSync(untouched)).toBe(false);
  });
});

test("help names every command", async () => {
  const { code, output } = await runCommand(["--help"]);
  expect(code).toBe(0);
  for (const command of ["serve", "worker", "admin add", "backup", "restore", "check"])
    expect(output).toContain(command);
});

test("the first start says where to go and where codes appear, and Ctrl-C leaves no process", async () => {
  const server = await scratch.serve({ DATA_DIR });
  expect(server.output()).toContain(`${server.url}/app/setup`);
  expect(server.output()).toMatch(/Sign-in codes .* this terminal/);
  expect((await createClient(server.url).get("/health")).body).toMatchObject({
    database: { status: "ok" },
    jobs: { status: "ok" },
  });

  const second = await runCommand(["serve"], { DATA_DIR, PORT: new URL(server.url).port });
  expect(second).toEqual({ code: 1, output: expect.stringMatching(/Port \d+ is in use/) });

  const processes = withDescendants([server.pid, databasePid(DATA_DIR)]);
  // npm passes the terminal's Ctrl-C on, so it arrives twice.
  void server.stop("SIGINT");
  expect(await server.stop("SIGINT")).toEqual({ code: 0, output: expect.stringMatching(/Ctrl-C to stop\.\s*$/) });
  expect(stillRunning(processes)).toEqual([]);
});

test("admin add works whether or not the server runs, and ends the offer to set up", async () => {
  expect((await runCommand(["admin", "add", "010-1234-5678", "--name", "김직원"], { DATA_DIR })).code).toBe(0);
  expect(databasePid(DATA_DIR)).toBeUndefined();

  const server = await scratch.serve({ DATA_DIR });
  expect(server.output()).not.toContain("/setup");
  expect(
    (await runCommand(["admin", "add", "+82 10 2222 3333", "--email", "Lee@home.example"], { DATA_DIR })).code,
  ).toBe(0);
  expect((await createClient(server.url).get("/health")).status).toBe(200);

  const services = await openServices(readSettings({ DATA_DIR }));
  const admins = await services.db
    .selectFrom("users")
    .select(["role", "phone", "email", "name"])
    .orderBy("phone")
    .execute();
  await services.close();
  await server.stop();
  expect(admins).toEqual([
    { role: "admin", phone: "01012345678", email: null, name: "김직원" },
    { role: "admin", phone: "01022223333", email: "lee@home.example", name: null },
  ]);
});

test("vendor-key prints the key that the server expects", async () => {
  const { vendorKey } = await openSecrets(readSettings({ DATA_DIR }));
  expect(await runCommand(["vendor-key"], { DATA_DIR })).toEqual({ code: 0, output: `${vendorKey}\n` });
});

test("a forgotten DATABASE_URL is refused, and gives no empty backup", async () => {
  const settings = { DATA_DIR: scratch.path("own database") };
  const addAdmin = ["admin", "add", "01012345678"];
  expect((await runCommand(addAdmin, { ...settings, DATABASE_URL: await newDatabaseUrl() })).code).toBe(0);
  for (const args of [["backup", scratch.path("empty.tar")], addAdmin])
    expect(await runCommand(args, settings)).toEqual({ code: 1, output: expect.stringContaining("Set DATABASE_URL") });
});

test("systemd is told once that the server is ready", async () => {
  const bin = scratch.path("bin");
  const told = join(bin, "told");
  mkdirSync(bin);
  writeFileSync(join(bin, "systemd-notify"), `#!/bin/sh\necho "$NOTIFY_SOCKET $1" >> '${told}'`, { mode: 0o755 });
  const NOTIFY_SOCKET = scratch.path("notify");
  const server = await scratch.serve({ DATA_DIR, NOTIFY_SOCKET, PATH: `${bin}:${process.env.PATH}` });
  await server.stop();
  expect(readFileSync(told, "utf8")).toBe(`${NOTIFY_SOCKET} --ready\n`);
});

test("after kill -9 of the server alone, the next start takes over its database", async () => {
  const killed = await scratch.serve({ DATA_DIR });
  const database = databasePid(DATA_DIR);
  killOutright([killed.pid]);
  await killed.ended;

  const server = await scratch.serve({ DATA_DIR });
  expect((await createClient(server.url).get("/health")).status).toBe(200);
  await server.stop();
  expect(stillRunning([database])).toEqual([]);
});

test("a write under way at shutdown is finished and answered", async () => {
  const server = await scratch.serve({ DATA_DIR, LOG_LEVEL: "info" });
  const services = await openServices(readSettings({ DATA_DIR }));
  const { hall, admin } = await peopleOn(server.url, services).newHall();
  const stream = await admin.listen(`/halls/${hall.id}/events`);

  const write = request(`${server.url}/halls/${hall.id}`, {
    method: "PATCH",
    headers: { authorization: `Bearer ${admin.token}`, "content-type": "application/json", expect: "100-continue" },
  });
  await once(write, "continue");
  const stopped = server.stop();
  await server.printed(/"stopping"/);
  write.end(JSON.stringify({ room: "2호실" }));
  const [answer] = await once(write, "response");

  expect(answer.statusCode).toBe(200);
  expect((await stopped).code).toBe(0);
  await expect.poll(() => stream.ended).toBe(true);
  await services.close();
});
