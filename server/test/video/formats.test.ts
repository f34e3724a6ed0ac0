import { expect, test } from "vitest";
import { ffmpeg } from "../../src/video/ffmpeg";
import { inspectClip } from "../../src/video/intake/clip";
import { clipPicture } from "../../src/video/render/clip-picture";
import { ENCODER } from "../../src/video/render/format";
import { expectColour, frameAt, made, saved } from "./support";

// 4:3 at 25 fps, turning from blue to red at 6 s.
const SCENE = `-f lavfi -i color=0x283cc8:s=384x288:r=25:d=7,drawbox=c=0xc82828:t=fill:enable='gte(t,6)' -f lavfi -i sine=d=7:r=48000`;

test.each([
  ["a camcorder's interlaced MPEG", "mpg", "-c:v mpeg2video -vf setfield=tff -flags +ildct+ilme -g 15 -bf 2"],
  ["an AVCHD stream", "ts", "-c:v libx264 -preset veryfast -g 50 -c:a ac3"],
  ["an old camera's AVI", "avi", "-c:v mjpeg -c:a pcm_s16le"],
  ["a feature phone's 3GP", "3gp", "-c:v mpeg4 -c:a aac"],
  ["a WebM", "webm", "-c:v libvpx -deadline realtime -threads 1 -c:a libopus"],
  ["a WMV", "wmv", "-c:v wmv2 -c:a wmav2"],
])("%s keeps its time, shape and colours when entered in the middle", async (_, extension, encoding) => {
  const file = await saved(await made(`${SCENE} ${encoding}`, { extension }), "clip");
  const { facts } = await inspectClip(file, "clip");
  expect(facts).toMatchObject({ width: 384, height: 288, interlaced: extension === "mpg", sound: { stream: 1 } });
  expect(Math.abs(facts.seconds - 7)).toBeLessThan(0.1);
  const around = await saved("", "mp4");
  await ffmpeg([...clipPicture(file, facts, 177, 7), ...ENCODER, around]);
  const shown = async (seconds) => (await frameAt(around, seconds)).at(960, 540);
  expectColour(await shown(0), [40, 60, 200]);
  expectColour(await shown(0.19), [200, 40, 40]);
});
