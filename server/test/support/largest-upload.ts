import { LIMITS } from "@memorial/domain";
import { execFileSync } from "node:child_process";
import { appendFileSync, openAsBlob, statSync, truncateSync } from "node:fs";

/** A form with a short clip, written to `clip` and padded to the largest upload with a "free" box, which players skip. */
export async function largestUpload(clip: string, hallId: string) {
  execFileSync("ffmpeg", ["-v", "error", "-f", "lavfi", "-i", "testsrc=d=1:s=320x240", "-pix_fmt", "yuv420p", clip]);
  const padding = Buffer.from("....free");
  padding.writeUInt32BE(LIMITS.uploadBytes - statSync(clip).size);
  appendFileSync(clip, padding);
  truncateSync(clip, LIMITS.uploadBytes);
  const form = new FormData();
  for (const [name, value] of Object.entries({ hallId, kind: "video", order: "0" })) form.set(name, value);
  form.set("file", await openAsBlob(clip), "clip.mp4");
  return form;
}
