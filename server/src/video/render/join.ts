import { ffmpeg, options } from "../ffmpeg";
import { FPS } from "./format";

/** Copies segments and their sound into one MP4 that starts playing before it has all arrived. */
export async function joinPieces(segments: { path: string; frames: number }[], sound: string, output: string) {
  const list = segments.map(
    ({ path, frames }) => `file 'file:${path.replaceAll("'", "'\\''")}'\nduration ${(frames / FPS).toFixed(6)}\n`,
  );
  await ffmpeg(
    [
      // With no decoder allowed, ffmpeg doesn't decode a frame of every segment just to look at it.
      ...options("-codec_whitelist none -f concat -safe 0 -auto_convert 0 -protocol_whitelist file,pipe -i pipe:0"),
      ...["-i", sound, ...options("-map 0:v -map 1:a -c copy -map_metadata -1 -movflags +faststart -f mp4"), output],
    ],
    list.join(""),
  );
}
