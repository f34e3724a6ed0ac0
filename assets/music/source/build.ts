// Renders the scores to the tracks beside this folder: `npm run build:music`.
// Needs fluidsynth, ffmpeg and Debian's musescore-general-soundfont-small.
import { spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { options } from "../../../server/src/video/ffmpeg";
import { SAMPLE_RATE } from "../../../server/src/video/render/format";
import type { Music } from "../../../server/src/video/render/plan";
import { LOUDNESS_LUFS } from "../../../server/src/video/render/sound";
import { perform } from "./perform";
import { SCORES } from "./scores";

const SOUND_FONT = process.argv[2] ?? "/usr/share/sounds/sf3/MuseScore_General_Lite.sf3";
const CHANNELS = 2;
// The loop starts here, once the end of the pass before has died away.
const LOOP_START_SECONDS = 7;
const ENDING_SECONDS = 4;
const RAW = options(`-f f32le -ar ${SAMPLE_RATE} -ac ${CHANNELS}`);
const SYNTHESISER = options(`-ni -q -g 0.5 -r ${SAMPLE_RATE} -T raw -O float -C 0 -R 1
  -o synth.reverb.room-size=0.8 -o synth.reverb.damp=0.45 -o synth.reverb.width=0.9 -o synth.reverb.level=0.7`);

const tracks = join(import.meta.dirname, "..");
const scratch = mkdtempSync(join(tmpdir(), "music-"));

function run(program: string, args: string[]): string {
  const { status, stderr, error } = spawnSync(program, args, { cwd: scratch, encoding: "utf8" });
  if (status !== 0) throw error ?? new Error(stderr);
  return stderr;
}

/** A pass, then the start of the same pass under its reverberation, so that the sound repeats sample for sample. */
function withSecondPass(pass: Float32Array, loop: Music["loop"]): Float32Array {
  const length = (loop.start + loop.length + ENDING_SECONDS * SAMPLE_RATE) * CHANNELS;
  return new Float32Array(length).map((_, at) => (pass[at] ?? 0) + (pass[at - loop.length * CHANNELS] ?? 0));
}

const loops: Record<string, Music["loop"]> = {};
for (const [id, score] of Object.entries(SCORES)) {
  const { midi, seconds } = perform(score);
  const loop = { start: LOOP_START_SECONDS * SAMPLE_RATE, length: Math.round(seconds * SAMPLE_RATE) };
  writeFileSync(join(scratch, "pass.mid"), midi);
  run("fluidsynth", [...SYNTHESISER, "-F", "pass.raw", SOUND_FONT, "pass.mid"]);
  const pass = new Float32Array(new Uint8Array(readFileSync(join(scratch, "pass.raw"))).buffer);
  writeFileSync(join(scratch, "track.raw"), withSecondPass(pass, loop));

  const meter = run("ffmpeg", [...RAW, ...options("-i track.raw -af ebur128=framelog=verbose -f null -")]);
  const gain = LOUDNESS_LUFS - Number(/I:\s+(\S+) LUFS/.exec(meter)?.[1]);
  const ending = `afade=out:st=${LOOP_START_SECONDS + seconds}:d=${ENDING_SECONDS}`;
  const encoding = options("-c:a aac -b:a 112k -movflags +faststart -bitexact -y");
  const filters = `highpass=35,volume=${gain}dB,${ending}`;
  run("ffmpeg", [...RAW, "-i", "track.raw", "-af", filters, ...encoding, join(tracks, `${id}.m4a`)]);
  loops[id] = loop;
}
writeFileSync(join(tracks, "loops.json"), `${JSON.stringify(loops, null, 2)}\n`);
rmSync(scratch, { recursive: true });
