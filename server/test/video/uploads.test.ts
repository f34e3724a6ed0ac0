import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { crc32 } from "node:zlib";
import sharp from "sharp";
import { expect, onTestFinished, test, vi } from "vitest";
import { packagePath } from "../../src/lib/package-path";
import { scratchFolder } from "../../src/lib/storage";
import { serverForThisFile } from "../support";
import { create, download, expectColour, flat, H264, made, saved, upload, uploaded } from "./support";

// No worker: these tests judge what comes in, and render nothing.
const server = await serverForThisFile({ worker: false });
const { hall, family, admin } = await server.newHall();

const small = (shade) => flat({ r: shade, g: 0, b: 0 }, 40, 30).png().toBuffer();
const clipOf = (seconds, more = "") => made(`-f lavfi -i testsrc2=s=64x36:r=10:d=${seconds} ${more} ${H264}`);
const refusalOf = async (...args) => {
  const { status, body } = await upload(family, hall.id, ...args);
  return [status, body.error?.code, body.error?.message];
};

test.each([
  ["CMYK JPEG", (picture) => picture.withIccProfile("cmyk").toColourspace("cmyk").jpeg().toBuffer()],
  ["16-bit TIFF", (picture) => picture.toColourspace("rgb16").tiff({ compression: "lzw" }).toBuffer()],
  ["Lab TIFF", (picture) => picture.toColourspace("labq").tiff({ compression: "lzw" }).toBuffer()],
  ["WebP", (picture) => picture.webp().toBuffer()],
  ["AVIF", (picture) => picture.avif().toBuffer()],
  ["BMP", async (picture) => made("-frames:v 1", { input: await picture.png().toBuffer(), extension: "bmp" })],
])("a %s keeps its colour, whatever it is named or declared as", async (_, encode) => {
  const bytes = await encode(flat("rgb(170,120,90)", 64, 48));
  const item = await uploaded(family, hall.id, bytes, { name: "scan.mp4", kind: "video" });
  expect(item).toMatchObject({ kind: "photo", width: 64, height: 48, durationSec: null });
  expectColour(
    [
      ...(await sharp(await download(item.url))
        .raw()
        .toBuffer()),
    ],
    [170, 120, 90],
    12,
  );
});

test("a photo gives its date and loses its location", async () => {
  const exif = { IFD2: { DateTimeOriginal: "1999:05:08 14:30:00" }, IFD3: { GPSLatitude: "37/1 33/1 59/1" } };
  const item = await uploaded(family, hall.id, await flat("green", 64, 48).withExif(exif).jpeg().toBuffer());
  expect(item.takenAt).toBe("1999-05-08T05:30:00.000Z");
  for (const url of [item.url, item.thumbnailUrl]) {
    expect((await sharp(await download(url)).metadata()).exif).toBeUndefined();
  }
});

const HEIC = packagePath("../shared/samples/photos/iphone-portrait.heic");
test.runIf(existsSync(HEIC))("an iPhone's HEIC comes out upright, also when named .jpg", async () => {
  expect(await uploaded(family, hall.id, readFileSync(HEIC))).toMatchObject({ width: 1920, height: 2560 });
});

test.each([
  [1, "left", "top"],
  [2, "right", "top"],
  [3, "right", "bottom"],
  [4, "left", "bottom"],
  [5, "left", "top"],
  [6, "right", "top"],
  [7, "right", "bottom"],
  [8, "left", "bottom"],
])("a HEIC with only the EXIF orientation %i shows its red corner at the %s %s", async (orientation, across, down) => {
  const heic = readFileSync(packagePath("server/test/video/files/red-corner.heic"));
  heic[heic.indexOf("1201030001000000", 0, "hex") + 8] = orientation;
  const item = await uploaded(family, hall.id, heic);
  expect(item.width).toBe(orientation < 5 ? 128 : 64);
  const corner = { left: across === "left" ? 4 : item.width - 5, top: down === "top" ? 4 : item.height - 5 };
  const pixel = sharp(await download(item.url)).extract({ ...corner, width: 1, height: 1 });
  expectColour([...(await pixel.raw().toBuffer())], [200, 40, 40], 12);
});

test("a minute's clip is accepted, and a longer one gets the length message", async () => {
  const minute = await uploaded(family, hall.id, await clipOf(60, "-f lavfi -i sine=d=60.02"));
  expect(minute).toMatchObject({ kind: "video", durationSec: 60, url: null });
  const refusal = await refusalOf(await clipOf(90), { name: "long.mp4" });
  expect(refusal).toEqual([400, "video_too_long", expect.stringContaining("long.mp4: Videos can be up to 60 seconds")]);
});

test("damaged files and files that are not media are refused by name, and leave nothing behind", async () => {
  const half = (bytes) => bytes.subarray(0, bytes.length / 2);
  const photo = await made("-f lavfi -i testsrc2=s=640x480 -frames:v 1", { extension: "jpg" });
  for (const bytes of [photo, await clipOf(8), await clipOf(8, "-movflags +faststart")]) {
    expect(await refusalOf(half(bytes), { name: "생신" })).toEqual([
      415,
      "damaged_file",
      expect.stringMatching(/^생신:/),
    ]);
  }
  for (const bytes of ["", "#EXTM3U\nclip.mp4", '<svg width="9" height="9"/>', await made("-f lavfi -i sine=d=1")]) {
    expect((await refusalOf(bytes)).slice(0, 2)).toEqual([415, "not_media"]);
  }
  expect(readdirSync(scratchFolder(server.services.settings))).toEqual([]);
});

test("an ffmpeg without zscale is named as the cause, not the HDR clip", async () => {
  const hdr = await clipOf(1, "-vf setparams=color_trc=arib-std-b67:color_primaries=bt2020:colorspace=bt2020nc");
  const folder = dirname(await saved(""));
  const withoutZscale = `#!/bin/bash\nPATH="\${PATH#*:}" exec ffmpeg "\${@//zscale/absent}"`;
  writeFileSync(join(folder, "ffmpeg"), withoutZscale, { mode: 0o755 });
  vi.stubEnv("PATH", `${folder}:${process.env.PATH}`);
  onTestFinished(() => void vi.unstubAllEnvs());
  expect(await refusalOf(hdr)).toEqual([415, "hdr_unsupported", expect.stringContaining("zscale")]);
});

test("a picture above 256 megapixels is refused from its header", async () => {
  const png = await small(1);
  png.writeUInt32BE(17_000, 16);
  png.writeUInt32BE(17_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  expect((await refusalOf(png)).slice(0, 2)).toEqual([413, "picture_too_large"]);
});

test("a file sent twice is one item, and the 61st photo is refused, also when sent at once", async () => {
  const { hall, family } = await server.newHall();
  const send = async (shade) => upload(family, hall.id, await small(shade));
  const [first, again] = await Promise.all([send(0), send(0)]);
  expect(again.body.id).toBe(first.body.id);
  const rest = await Promise.all(Array.from({ length: 61 }, (_, index) => send(index + 1)));
  expect(rest.flatMap(({ body }) => body.error?.code ?? [])).toEqual(["too_many_items", "too_many_items"]);
  expect((await family.get(`/halls/${hall.id}/media`)).body.items).toHaveLength(60);
});

test("family and staff arrange, caption and remove in one set", async () => {
  const { hall, family, admin } = await server.newHall();
  const [a, b, c] = [
    await uploaded(family, hall.id, await small(1), { caption: "첫돌" }),
    await uploaded(admin, hall.id, await small(2)),
    await uploaded(family, hall.id, await small(3)),
  ];
  await family.put(`/halls/${hall.id}/media/order`, { itemIds: [c.id, a.id] });
  await admin.patch(`/media/${a.id}`, { caption: "" });
  await family.patch(`/media/${b.id}`, { caption: "졸업식" });
  await family.delete(`/media/${c.id}`);
  expect((await admin.get(`/halls/${hall.id}/media`)).body.items).toMatchObject([
    { id: a.id, order: 1, caption: null },
    { id: b.id, order: 2, caption: "졸업식" },
  ]);
});

test("on-site footage is the staff's and stays out of the film; another hall's media look absent", async () => {
  expect((await refusalOf(await small(9), { kind: "onsite" }))[0]).toBe(403);
  const onsite = await uploaded(admin, hall.id, await small(9), { kind: "onsite" });
  expect((await family.delete(`/media/${onsite.id}`)).status).toBe(403);
  expect((await create(admin, hall.id, [onsite])).body.error.code).toBe("onsite_in_film");
  const other = await server.newHall();
  expect((await upload(other.family, hall.id, await small(9))).status).toBe(404);
  expect((await create(other.family, other.hall.id, [await uploaded(family, hall.id, await small(8))])).status).toBe(
    404,
  );
});
