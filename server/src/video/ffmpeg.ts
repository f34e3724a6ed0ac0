import { spawn, type ChildProcessWithoutNullStreams } from "node:child_process";
import { text } from "node:stream/consumers";

const TIME_LIMIT_MS = 10 * 60_000;
const KEPT_LOG_CHARACTERS = 8000;

/** Splits fixed options. Paths and anything else that varies are passed as their own arguments. */
export const options = (fixed: string): string[] => fixed.trim().split(/\s+/);

/** An uploaded clip as an input. No playlist or protocol inside it can make ffmpeg open anything else. */
export const uploadedInput = (path: string): string[] => [
  ...options("-protocol_whitelist file -format_whitelist mov,matroska,avi,mpegts,mpeg,asf -i"),
  path,
];

/** The tool ran and gave up, as opposed to being absent or killed. */
export class ToolError extends Error {}

/** ffmpeg and libvips report a full disk only in words. */
export const ranOutOfSpace = (error: unknown): boolean =>
  error instanceof Error && /no space left on device|quota exceeded/i.test(error.message);

export interface RunningTool {
  process: ChildProcessWithoutNullStreams;
  /** Resolves with the end of its log. */
  finished: Promise<string>;
}

const running = new Set<ChildProcessWithoutNullStreams>();
process.on("exit", () => running.forEach((tool) => tool.kill("SIGKILL")));

function start(tool: "ffmpeg" | "ffprobe", args: string[]): RunningTool {
  const child = spawn(tool, ["-v", "error", "-hide_banner", ...args], {
    timeout: TIME_LIMIT_MS,
    killSignal: "SIGKILL",
  });
  running.add(child);
  let log = "";
  child.stderr.on("data", (chunk: Buffer) => (log = (log + chunk.toString()).slice(-KEPT_LOG_CHARACTERS)));
  // A broken pipe means that the tool ended, and its log says why.
  child.stdin.on("error", () => {});
  const finished = new Promise<string>((resolve, reject) => {
    child.on("error", reject);
    child.on("close", (code, signal) => {
      running.delete(child);
      const failure = new (signal ? Error : ToolError)(`${tool} ended with ${signal ?? code}: ${log}`);
      // Some versions exit with 0 when the disk fills during the file's last bytes.
      if (code === 0 && !ranOutOfSpace(failure)) resolve(log);
      else reject(failure);
    });
  });
  finished.catch(() => {});
  return { process: child, finished };
}

export const startFfmpeg = (args: string[]): RunningTool => start("ffmpeg", ["-nostdin", "-nostats", "-y", ...args]);

async function outcomeOf({ process, finished }: RunningTool, input?: string) {
  process.stdin.end(input);
  const [output, log] = await Promise.all([text(process.stdout), finished]);
  return { output, log };
}

export const ffmpeg = (args: string[], input?: string) => outcomeOf(startFfmpeg(args), input);

export const ffprobe = async (args: string[]): Promise<string> => (await outcomeOf(start("ffprobe", args))).output;
