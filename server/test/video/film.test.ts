import sharp from "sharp";
import { beforeAll, describe, expect, test } from "vitest";
import { serverForThisFile } from "../support";
import { create, download, expectColour, finished, flat, frameAt, H264, levelOf, made } from "./support";
import { probe, samplesOf, saved, SLOW, uploaded } from "./support";

const server = await serverForThisFile();
const { hall, family } = await server.newHall();

const [RED, BLUE, SKIN, DARK] = [
  [200, 40, 40],
  [40, 60, 200],
  [190, 140, 110],
  [32, 32, 32],
];
// When each item starts to fade in.
const AT = { turned: 4, white: 8, flashing: 12, upright: 19, hdr: 21 };

/** Writes the track's display matrix by hand, since no ffmpeg option for it works in both version 5 and 7. */
function quarterTurned(mp4) {
  const turned = Buffer.from(mp4);
  const matrix = turned.lastIndexOf("tkhd") + 44;
  [0, -1, 0, 1, 0].forEach((value, index) => turned.writeInt32BE(value << 16, matrix + 4 * index));
  return turned;
}

const brightness = ({ at }, y) => Array.from({ length: 400 }, (_, x) => at(760 + x, y)[1]);

describe("a film of a turned photo, a captioned photo and three kinds of clip", () => {
  let video, film, items;

  beforeAll(async () => {
    const redLeft = { input: await flat("rgb(200,40,40)", 800, 1200).png().toBuffer(), left: 0, top: 0 };
    const sideways = await flat("rgb(40,60,200)").composite([redLeft]).png().toBuffer();
    const turned = await sharp(sideways).withMetadata({ orientation: 6 }).withIccProfile("p3").jpeg().toBuffer();
    // A variable frame rate, with a flash and a beep together at 6.5 s, past the first cut between runs.
    const flashing = await made(`-f lavfi -i color=0x202020:s=320x180:r=60:d=8
      -f lavfi -i aevalsrc=0.5*sin(2*PI*9000*t)*between(t\\,6.5\\,6.7):s=44100:d=8
      -vf drawbox=c=white:t=fill:enable='between(t,6.5,6.7)',select='lt(t,1)+not(mod(n,6))' -fps_mode vfr ${H264}
      -metadata location=+37.5665+126.9780/`);
    const lying = await made(`-f lavfi -i color=black:s=320x180:d=3,drawbox=w=160:c=white:t=fill ${H264}`);
    const upright = quarterTurned(lying);
    const hdr = await made(`-f lavfi -i color=0xbe8c6e:s=320x180:d=3,format=gbrp
      -vf scale=out_color_matrix=bt709,format=yuv420p,setparams=color_primaries=bt709:color_trc=bt709:colorspace=bt709:range=tv,zscale=t=linear,format=gbrpf32le,zscale=p=bt2020:t=arib-std-b67:m=bt2020nc:r=tv:npl=203,format=yuv420p10le
      -c:v libx264 -preset ultrafast -color_primaries bt2020 -color_trc arib-std-b67 -colorspace bt2020nc`);
    items = [
      await uploaded(family, hall.id, turned),
      await uploaded(family, hall.id, await flat("white").png().toBuffer(), { caption: `100% '사랑' "愛" %{n} 🙏` }),
      await uploaded(family, hall.id, flashing, { kind: "video", caption: "팔순 잔치에서 함께한 날" }),
      await uploaded(family, hall.id, upright, { kind: "video" }),
      await uploaded(family, hall.id, hdr, { kind: "video" }),
    ];
    const { body: queued } = await create(family, hall.id, items);
    expect(queued).toMatchObject({ state: "queued", progress: 0, url: null });
    video = await finished(family, queued.id);
    expect(video).toMatchObject({ state: "ready", progress: 100, error: null });
    film = await saved(await download(video.url));
  }, SLOW.timeout);

  test("is 1080p30 H.264 and AAC, with every frame evenly spaced and the index first", async () => {
    const { streams, packets } = await probe(film, "-show_entries", "packet=pts,stream_index");
    const [picture, sound] = streams;
    expect(picture).toMatchObject({ codec_name: "h264", width: 1920, height: 1080, color_space: "bt709" });
    const times = packets.filter((packet) => packet.stream_index === 0).map((packet) => packet.pts);
    const frames = Number(picture.nb_frames);
    expect(times.sort((a, b) => a - b)).toEqual(Array.from({ length: frames }, (_, frame) => frame * 512));
    expect(Math.abs(frames - 27 * 30)).toBeLessThanOrEqual(3);
    expect(video.durationSec).toBe(27);
    expect(sound.codec_name).toBe("aac");
    expect(Number(sound.duration)).toBeCloseTo(frames / 30, 1);
    const bytes = await download(video.url);
    expect(bytes.indexOf("moov")).toBeLessThan(bytes.indexOf("mdat"));
    expect((await download(video.posterUrl)).subarray(0, 2).toString("hex")).toBe("ffd8");
  });

  test("shows a Display P3 photo upright and in its colours, over a dimmed fill", async () => {
    const { at } = await frameAt(film, AT.turned + 2.5);
    expectColour(at(960, 200), RED);
    expectColour(at(960, 900), BLUE);
    expectColour(
      at(100, 100),
      RED.map((value) => value * 0.6),
      14,
    );
  });

  test("cross-fades", async () => {
    const { at } = await frameAt(film, AT.white + 0.46);
    expectColour(
      at(960, 200),
      RED.map((value) => (value + 255) / 2),
      12,
    );
  });

  test("draws light words on a dark plate, on a white photo and on a clip", async () => {
    const onWhite = brightness(await frameAt(film, AT.white + 2.5), 972);
    expect(Math.min(...onWhite)).toBeLessThan(110);
    expect(Math.max(...onWhite)).toBeGreaterThan(230);
    expect(Math.max(...brightness(await frameAt(film, AT.flashing + 3), 972))).toBeGreaterThan(230);
  });

  test("keeps a clip's sound with its picture, and dips the music under it", async () => {
    expectColour((await frameAt(film, AT.flashing + 6.45)).at(960, 300), DARK);
    expectColour((await frameAt(film, AT.flashing + 6.499)).at(960, 300), [255, 255, 255]);
    const beep = await samplesOf(film, "highpass=7000,highpass=7000");
    expect(beep.findIndex((sample) => Math.abs(sample) > 0.05) / 48_000).toBeCloseTo(AT.flashing + 6.5, 1);
    const all = await samplesOf(film);
    expect(levelOf(all, 2, 11) - levelOf(all, AT.flashing + 1, AT.flashing + 6)).toBeGreaterThan(9);
    expect(levelOf(all, 26.6, 26.8)).toBeLessThan(-50);
  });

  test("turns an upright clip, and brings HDR to its standard colours", async () => {
    const { at } = await frameAt(film, AT.upright + 1.5);
    expectColour(at(960, 200), [0, 0, 0]);
    expectColour(at(960, 900), [255, 255, 255]);
    expectColour((await frameAt(film, AT.hdr + 1.5)).at(960, 540), SKIN, 12);
  });

  test("serves no location, in the film or in a clip's playable copy", { timeout: SLOW.timeout }, async () => {
    const playable = async () => (await family.get(`/halls/${hall.id}/media`)).body.items[2].url;
    await expect.poll(playable, SLOW).toBeTruthy();
    for (const path of [film, await saved(await download(await playable()))]) {
      expect(JSON.stringify(await probe(path))).not.toMatch(/"location|37\.566/);
    }
  });

  test("is billed once, and says when it is outdated", async () => {
    expect(video).toMatchObject({ itemsOutdated: false, openingOutdated: false });
    expect(await server.db.selectFrom("addOnSales").select("kind").execute()).toEqual([{ kind: "video" }]);
    expect((await family.get(`/halls/${hall.id}/video-price`)).body).toEqual({ price: 0, charged: true });
    await family.patch(`/media/${items[0].id}`, { caption: "봄날" });
    await server.db.updateTable("halls").set({ deceasedName: "홍길순" }).execute();
    const { body } = await family.get(`/halls/${hall.id}/videos`);
    expect(body.items).toMatchObject([{ id: video.id, itemsOutdated: true, openingOutdated: true }]);
  });
});
