import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import sharp from "sharp";
import { afterAll, expect, vi } from "vitest";
import { options } from "../../src/video/ffmpeg";

const folder = mkdtempSync(join(tmpdir(), "video-test-"));
afterAll(() => rmSync(folder, { recursive: true, force: true }));

export const run = (tool, args) => promisify(execFile)(tool, args, { encoding: "buffer", maxBuffer: 1 << 30 });

export async function saved(bytes, extension = "mp4") {
  const path = join(folder, `${randomUUID()}.${extension}`);
  await writeFile(path, bytes);
  return path;
}

/** A file made by ffmpeg from these options, and from `input` where one is given. */
export async function made(fixed, { input = undefined, extension = "mp4" } = {}) {
  const path = join(folder, `${randomUUID()}.${extension}`);
  await run("ffmpeg", ["-v", "error", ...(input ? ["-i", await saved(input)] : []), ...options(fixed), path]);
  return readFile(path);
}

export const H264 = "-c:v libx264 -preset ultrafast -pix_fmt yuv420p";

export const flat = (background, width = 1600, height = 1200) =>
  sharp({ create: { width, height, channels: 3, background } });

export function upload(client, hallId, bytes, { name = "photo.jpg", ...fields } = {}, headers = {}) {
  const form = new FormData();
  for (const [field, value] of Object.entries({ hallId, kind: "photo", ...fields })) form.set(field, String(value));
  form.set("file", new Blob([bytes]), name);
  return client.post("/media", form, { "accept-language": "en", ...headers });
}

export async function uploaded(client, hallId, bytes, fields = {}) {
  const { status, body } = await upload(client, hallId, bytes, fields);
  expect(status, JSON.stringify(body)).toBe(201);
  return body;
}

export const create = (client, hallId, items, musicId = "quiet-morning") =>
  client.post("/videos", { hallId, itemIds: items.map((item) => item.id), musicId });

export const SLOW = { timeout: 240_000, interval: 200 };

/** The video once it is ready or has failed. */
export async function finished(client, id) {
  const read = async () => (await client.get(`/videos/${id}`, { "accept-language": "en" })).body;
  await vi.waitUntil(async () => /ready|failed/.test((await read()).state), SLOW);
  return read();
}

export const download = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

export async function probe(path, ...more) {
  const { stdout } = await run("ffprobe", [...options("-v error -show_streams -show_format -of json"), ...more, path]);
  return JSON.parse(String(stdout));
}

/** The frame at a time, in RGB. */
export async function frameAt(path, seconds) {
  const still = options("-frames:v 1 -vf scale=flags=accurate_rnd+full_chroma_int,format=rgb24 -f rawvideo -");
  const { stdout: data } = await run("ffmpeg", ["-v", "error", "-ss", `${seconds}`, "-i", path, ...still]);
  const at = (x, y) => [...data.subarray((y * 1920 + x) * 3, (y * 1920 + x) * 3 + 3)];
  return { data, at };
}

export function expectColour(found, wanted, tolerance = 8) {
  const distance = Math.max(...wanted.map((value, channel) => Math.abs(value - found[channel])));
  expect(distance, `found ${found}, wanted ${wanted}`).toBeLessThanOrEqual(tolerance);
}

/** Mono samples at 48 kHz. */
export async function samplesOf(path, filter = "anull") {
  const { stdout } = await run("ffmpeg", [
    "-i",
    path,
    "-af",
    filter,
    ...options("-v error -ac 1 -ar 48000 -f f32le -"),
  ]);
  return new Float32Array(new Uint8Array(stdout).buffer);
}

export function levelOf(samples, from, to) {
  const part = samples.subarray(Math.round(from * 48_000), Math.round(to * 48_000));
  return 10 * Math.log10(part.reduce((sum, sample) => sum + sample * sample, 1e-12) / part.length);
}
