import { musicIdSchema } from "@memorial/domain";
import fc from "fast-check";
import { mkdtempSync, readdirSync, readFileSync, rmSync, utimesSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setImmediate } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { packagePath } from "../../src/lib/package-path";
import { musicOf } from "../../src/video/music";
import { PieceCache } from "../../src/video/render/cache";
import { FRAME, PLATE, WHOLE_FRAME } from "../../src/video/render/format";
import { Picture } from "../../src/video/render/kernel";
import { decodesInTurn, megabytesOf, RENDER_MEGABYTES } from "../../src/video/render/memory";
import { motionOf } from "../../src/video/render/motion";
import { cacheNameOf, planFilm } from "../../src/video/render/plan";
import { layoutOf } from "../../src/video/render/plate";
import { Scheduler, URGENCY } from "../../src/video/render/scheduler";
import { SegmentEncoder } from "../../src/video/render/segment";
import { encodeSound } from "../../src/video/render/sound";
import { H264, levelOf, made, run, samplesOf, saved } from "./support";

const CARD = { name: "홍길동", years: "", portrait: null };
const photos = (names) => [...names].map((file) => ({ file, caption: null, clip: null }));
const segmentsOf = (items) => planFilm(CARD, items, musicOf("arirang")).segments;

test("the committed kernel is what its source compiles to", async () => {
  const built = await saved("", "wasm");
  const config = packagePath("assets/kernel/asconfig.json");
  await run(packagePath("node_modules/.bin/asc"), ["--config", config, "--outFile", built]);
  expect(readFileSync(built).equals(readFileSync(packagePath("assets/kernel/frames.wasm")))).toBe(true);
});

test("the kernel places a line to a fiftieth of a pixel", () => {
  const [plate, frame] = [new Picture(PLATE), new Picture(FRAME)];
  for (let y = 0; y < PLATE.height; y++) plate.bytes.set([60, 160, 220, 160, 60], y * PLATE.width + 998);
  for (let left = 0; left < 1; left += 0.07) {
    frame.showWindow(plate, { left, top: 0.3, step: 2000 / 1920 }, WHOLE_FRAME);
    const row = [...frame.bytes.subarray(500 * FRAME.width, 501 * FRAME.width)];
    const centre = row.reduce((sum, value, x) => sum + value * (x + 0.5), 0) / row.reduce((a, b) => a + b);
    expect(Math.abs(centre - (1000.5 - left) * 0.96)).toBeLessThan(0.02);
  }
});

test("a photo of any shape stays inside the frame, and its move inside the photo", () => {
  const side = fc.integer({ min: 1, max: 2560 });
  const fits = fc.property(
    side,
    side,
    fc.uuid(),
    fc.double({ min: 0, max: 1, noNaN: true }),
    (width, height, file, time) => {
      const { area, plate } = layoutOf({ width, height });
      expect([area.left % 16, area.width % 16, area.top % 2, area.height % 2]).toEqual([0, 0, 0, 0]);
      expect(
        Math.min(area.left, area.top, PLATE.width - plate.width, PLATE.height - plate.height),
      ).toBeGreaterThanOrEqual(0);
      const { left, top, step } = motionOf(file, plate, area)(time);
      const margins = [left, top, plate.width - left - step * area.width, plate.height - top - step * area.height];
      expect(Math.min(...margins)).toBeGreaterThan(-1e-9);
      // Heads are at the top.
      expect(top / plate.height).toBeLessThan(area.height > 100 ? 0.02 : 0.1);
    },
  );
  fc.assert(fits, { seed: 4, numRuns: 500 });
});

test("an edit encodes seconds again, not the film", () => {
  const clip = { file: "clip", caption: null, clip: { seconds: 60, sound: null } };
  const [a, b, c] = photos("abc");
  const before = new Set(segmentsOf([a, b, c, clip]).map(cacheNameOf));
  const newSeconds = (items) =>
    segmentsOf(items).reduce((sum, segment) => sum + (before.has(cacheNameOf(segment)) ? 0 : segment.frames / 30), 0);
  expect(newSeconds([a, { ...b, caption: "봄" }, c, clip])).toBe(5);
  expect(newSeconds([a, b, c, { ...clip, caption: "봄" }])).toBe(4);
  expect(newSeconds([b, c, a, clip])).toBe(3);
});

test("another hall's small film doesn't wait for a large one, and a shared piece is made once", async () => {
  const done = [];
  const make = async (piece) => void done.push(cacheNameOf(piece));
  const scheduler = new Scheduler({ slots: 2, has: async (name) => done.includes(name), make });
  const order = (hallId, names) =>
    scheduler
      .provide(segmentsOf(photos(names)), { hallId, urgency: URGENCY.awaited, signal: new AbortController().signal })
      .then(() => done.length);
  const [large, small] = await Promise.all([order("large", "abcdefghijklmnopqrstuvwxy"), order("small", "z")]);
  expect(small).toBeLessThan(large / 2);
  expect(new Set(done).size).toBe(done.length);
});

test("fewer pieces of 4K run at once, and another hall's 8K clip still gets its turn", async () => {
  const clips = (names, width, seconds) =>
    photos(names).map((item) => ({
      ...item,
      clip: { seconds, width, height: (width * 9) / 16, transfer: "smpte2084" },
    }));
  const [running, sightings] = [new Set(), []];
  async function make(piece) {
    running.add(piece);
    sightings.push([...running].map(megabytesOf));
    await setImmediate();
    running.delete(piece);
  }
  const scheduler = new Scheduler({ slots: 4, has: async () => false, make });
  const order = (hallId, items) =>
    scheduler
      .provide(segmentsOf(items), { hallId, urgency: URGENCY.awaited, signal: new AbortController().signal })
      .then(() => sightings.length);
  const [large, small] = await Promise.all([
    order("large", clips("abcdef", 3840, 60)),
    order("small", clips("z", 7680, 4)),
  ]);
  expect(small).toBeLessThan(large / 2);
  const shared = sightings.filter((sizes) => sizes.length > 1).map((sizes) => sizes.reduce((a, b) => a + b));
  expect(Math.max(...shared)).toBeGreaterThan(RENDER_MEGABYTES * 0.7);
  expect(Math.max(...shared)).toBeLessThanOrEqual(RENDER_MEGABYTES);
});

test("a cross-fade that decodes its two clips in turn has the frames of one that decodes them together", async () => {
  const files = await Promise.all(
    ["testsrc2", "testsrc"].map(async (source) => saved(await made(`-f lavfi -i ${source}=s=320x180:d=3 ${H264}`))),
  );
  const encoder = new SegmentEncoder(new PieceCache(tmpdir()));
  // The plan goes by a clip's stated size, so small files can stand in for 8K ones.
  async function fadeAt(width) {
    const facts = { stream: 0, seconds: 3, width, height: (width * 9) / 16, matrix: "bt709", indexed: true };
    const items = files.map((file) => ({ file, caption: "잔치", clip: facts }));
    const fade = segmentsOf(items).find(({ shot, next }) => shot.type === "clip" && next?.type === "clip");
    const output = await saved("");
    await encoder.encode(fade, output, 1);
    const { stdout } = await run("ffmpeg", ["-i", output, "-f", "framemd5", "-"]);
    return { inTurn: decodesInTurn(fade), frames: String(stdout).match(/\w{32}$/gm) };
  }
  const [together, inTurn] = [await fadeAt(1920), await fadeAt(7680)];
  expect([together.inTurn, inTurn.inTurn, new Set(inTurn.frames).size]).toEqual([false, true, 30]);
  expect(inTurn.frames).toEqual(together.frames);
});

test("the cache drops what was used longest ago, but nothing that is needed", async () => {
  const cache = new PieceCache(mkdtempSync(join(tmpdir(), "pieces-")));
  onTestFinished(() => rmSync(cache.folder, { recursive: true }));
  for (const [age, name] of [..."abcd"].entries()) {
    await cache.write(name, (path) => writeFile(path, "0123456789"));
    utimesSync(cache.pathOf(name), age, age);
  }
  await cache.has("b");
  await cache.trim(20, () => new Set("a"));
  expect(readdirSync(cache.folder).sort()).toEqual(["a", "b"]);
});

test.each(musicIdSchema.options)("%s is at -20 LUFS and repeats where its loop says", async (id) => {
  const { file, loop } = musicOf(id);
  const { stderr } = await run("ffmpeg", ["-i", file, "-af", "ebur128=framelog=verbose", "-f", "null", "-"]);
  expect(Number(/I:\s+(\S+) LUFS/.exec(String(stderr))[1])).toBeCloseTo(-20, 0);
  const samples = await samplesOf(file);
  const before = samples.slice(loop.start - 24_000, loop.start);
  const difference = before.map((sample, index) => sample - samples[loop.start - 24_000 + loop.length + index]);
  expect(levelOf(difference, 0, 0.5)).toBeLessThan(levelOf(before, 0, 0.5) - 18);
});

test("a long film's music runs through the loop without a gap or a shift", async () => {
  const music = musicOf("spring-remembered");
  const path = await saved("", "m4a");
  await encodeSound({ type: "sound", frames: 190 * 30, music, voices: [] }, path);
  const samples = await samplesOf(path);
  const around = (pass) => samples.slice(music.loop.start + pass * music.loop.length - 24_000).slice(0, 48_000);
  const [first, third] = [around(0), around(2)];
  expect(
    levelOf(
      third.map((sample, index) => sample - first[index]),
      0,
      1,
    ),
  ).toBeLessThan(levelOf(first, 0, 1) - 15);
});
