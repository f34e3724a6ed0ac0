import {
  DONE,
  doneSchema,
  endpoint,
  getHall,
  hallArchived,
  serverFault,
  signInNeeded,
  signOut,
} from "@memorial/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager, QueryObserver } from "@tanstack/react-query";
import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { z } from "zod";
import { endSession, startSession, useSessionStore } from "@/state";
import { aUser, cannedServer, HALL_ID, willPick } from "@/test";
import { followAccount } from "./account";
import { discardCache, queryClient } from "./cache";
import { CallError, mishap } from "./call-error";
import { queueEdit, stopRetrying } from "./edit-queue";
import { dismissEdit, unloadEdits, useEditStore } from "./edit-store";
import { signOutHere } from "./sign-out";

const addNote = endpoint({
  method: "POST",
  path: "/notes",
  summary: "",
  body: z.object({ text: z.string() }),
  response: doneSchema,
});

const note = (text, options = {}) =>
  queueEdit(addNote, { body: { text } }, { scope: [HALL_ID, "notice"], label: text, ...options });
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const listed = () => useEditStore.getState().edits.map(({ label, state }) => `${label} ${state}`);
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const read = (name, data, offline = true) =>
  queryClient.fetchQuery({ queryKey: [name], queryFn: data, meta: { offline }, staleTime: 0, retry: false });

let server;
let stop;
const sent = () => server.requestsTo(addNote).map(({ body }) => body.text);

async function signIn(user = aUser()) {
  await startSession({ token: "token", role: "family", user });
  await pass();
}

/** Loses everything in memory and keeps what was on the device. */
async function restartApp() {
  const device = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  stop();
  stopRetrying();
  await Promise.all([discardCache(), unloadEdits({ erase: false })]);
  useSessionStore.setState({ session: null });
  await AsyncStorage.multiSet(device.reverse());
  stop = await followAccount();
  await pass();
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = cannedServer([[addNote, DONE]]);
  stop = await followAccount();
  await signIn();
});

afterEach(async () => {
  await endSession();
  await pass();
  stop();
});

describe("queued edits", () => {
  it("survive a restart offline, and go in order on reconnecting", async () => {
    onlineManager.setOnline(false);
    await Promise.all([note("a"), note("b"), note("c")]);
    await restartApp();
    expect(listed()).toEqual(["a waiting", "b waiting", "c waiting"]);
    expect(sent()).toEqual([]);

    onlineManager.setOnline(true);
    await pass();
    expect(sent()).toEqual(["a", "b", "c"]);
    expect(listed()).toEqual([]);
    expect(await stored()).not.toContain("edit:");
  });

  it("are stored before they are sent", async () => {
    let storedWhenSent;
    server.answer(addNote, async () => ((storedWhenSent = await stored()), DONE));
    await note("first words");
    await pass();
    expect(storedWhenSent).toContain("first words");
  });

  it("outlast server errors under one key, and hold back the edits behind them", async () => {
    server.answer(addNote, serverFault());
    const id = await note("a");
    await note("b");
    await pass(60_000);
    expect(new Set(server.requestsTo(addNote).map(({ headers }) => headers["Idempotency-Key"]))).toEqual(new Set([id]));

    server.answer(addNote, DONE);
    await pass(5000);
    expect(sent().slice(-2)).toEqual(["a", "b"]);
    expect(listed()).toEqual([]);
  });

  it("keep a refusal until it is dismissed, and go on past it", async () => {
    server.answer(addNote, ({ body }) => (body.text === "a" ? hallArchived() : DONE));
    const id = await note("a");
    await note("b");
    await pass();
    await restartApp();
    expect(sent()).toEqual(["a", "b"]);
    expect(useEditStore.getState().edits).toMatchObject([{ id, refusal: { message: hallArchived().wording.ko } }]);
    await dismissEdit(id);
    await restartApp();
    expect(listed()).toEqual([]);
  });

  it("carry their age at the moment of sending", async () => {
    onlineManager.setOnline(false);
    await note("a", { withAge: true });
    await pass(90_000);
    onlineManager.setOnline(true);
    await pass();
    expect(server.requestsTo(addNote)[0].body).toEqual({ text: "a", ageMs: 90_000 });
  });

  it("stay on show after saving until their scope has been read again", async () => {
    let reachable = true;
    const queryFn = async () => (reachable ? "notice" : Promise.reject(mishap("unreachable")));
    const observer = new QueryObserver(queryClient, { queryKey: [HALL_ID, "notice"], queryFn });
    const leaveScreen = observer.subscribe(() => undefined);
    await pass();
    reachable = false;
    await note("a");
    await pass(10_000);
    expect(listed()).toEqual(["a saved"]);

    reachable = true;
    await observer.refetch();
    await pass();
    expect(listed()).toEqual([]);
    leaveScreen();
  });

  it("wait for the same person after a session expires, and never go under another's name", async () => {
    server.answer(addNote, signInNeeded());
    await note("a");
    await pass();
    server.answer(addNote, DONE);
    await signIn(aUser({ id: "someone-else" }));
    await pass(10_000);
    expect(sent()).toEqual(["a"]);

    await endSession();
    await signIn();
    expect(sent()).toEqual(["a", "a"]);
  });
});

describe("the cache", () => {
  it("keeps only the allow-list over a restart, also after a failed refresh", async () => {
    await read("kept", () => "hall");
    await read("passing", () => "search", false);
    await read("kept", () => Promise.reject(new Error("down"))).catch(() => undefined);
    await pass(1000);
    await restartApp();
    expect(queryClient.getQueryState(["kept"])).toMatchObject({ data: "hall", status: "success", error: null });
    expect(queryClient.getQueryData(["passing"])).toBeUndefined();
  });

  it("keeps a large answer in rows that Android can read, and drops the oldest when full", async () => {
    const large = "삼가🙏".repeat(250_000);
    await read("older", () => large);
    await pass(1000);
    await read("newer", () => large);
    await pass(1000);
    const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(Math.max(...rows.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(2_000_000);
    await restartApp();
    expect(queryClient.getQueryData(["newer"]) === large).toBe(true);
    expect(queryClient.getQueryData(["older"])).toBeUndefined();
  });

  it("keeps a draft when it is full, however old the draft is", async () => {
    const meta = { offline: true, draft: true };
    await queryClient.fetchQuery({ queryKey: ["draft"], queryFn: () => "감사".repeat(400_000), meta });
    await pass(1000);
    await read("newer", () => "삼가".repeat(500_000));
    await pass(1000);
    await restartApp();
    expect(queryClient.getQueryData(["draft"])).toHaveLength(800_000);
  });

  it("writes only when an answer has changed, and forgets one that is refused", async () => {
    await read("kept", () => ({ name: "first" }));
    await pass(1000);
    AsyncStorage.multiSet.mockClear();
    await read("kept", () => ({ name: "first" }));
    await pass(1000);
    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();

    await read("kept", () => ({ name: "second" }));
    await pass(1000);
    expect(await stored()).toContain("second");
    await read("kept", () => Promise.reject(new CallError("not_found", "", { status: 404 }))).catch(() => undefined);
    await pass(1000);
    expect(await stored()).not.toContain("second");
  });

  it("is wiped at sign-out with the queue, even with a save still due", async () => {
    server.answer(addNote, serverFault());
    await note("a");
    await read(getHall.path, () => "first");
    await pass(1000);
    await read(getHall.path, () => "second");
    await endSession();
    await pass(10_000);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });
});

describe("signing out", () => {
  const revoked = () => server.requestsTo(signOut).map(({ headers }) => headers.Authorization);

  it("offline ends the session on the server later, over a restart and under the next person", async () => {
    server.answer(signOut, serverFault());
    onlineManager.setOnline(false);
    await signOutHere();
    await restartApp();
    expect(useSessionStore.getState().session).toBeNull();

    await startSession({ token: "next", role: "family", user: aUser({ id: "someone-else" }) });
    onlineManager.setOnline(true);
    await pass();
    server.answer(signOut, DONE);
    await pass(5 * 60_000);
    expect(revoked()).toEqual(["Bearer token", "Bearer token"]);
  });

  it("stops at a session that has ended already, and leaves the next one alone", async () => {
    server.answer(signOut, signInNeeded());
    onlineManager.setOnline(false);
    await signOutHere();
    await startSession({ token: "next", role: "family", user: aUser() });
    onlineManager.setOnline(true);
    await pass(5 * 60_000);
    expect(revoked()).toHaveLength(1);
    expect(useSessionStore.getState().session.token).toBe("next");
  });

  it("erases picked photos, downloads and cached pictures", async () => {
    server.answer(signOut, DONE);
    const guestList = new File(Paths.cache, "downloads", "guests.xlsx");
    guestList.create({ intermediates: true });
    const photo = new File(willPick({})[0].uri);
    Image.clearDiskCache.mockClear();
    await signOutHere();
    await pass();
    expect([guestList.exists, photo.exists]).toEqual([false, false]);
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});
