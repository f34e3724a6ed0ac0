import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { packagePath } from "../../src/lib/package-path";

/** Brings all of dist/ but the web app up to date. It is also a global set-up, since child processes run from there. */
export default function buildServer() {
  execFileSync(process.execPath, ["--import", "tsx", "scripts/build.ts", "server", "browser"], { cwd: packagePath() });
}

export type Settings = Record<string, string | undefined>;

/** Starts the built `funeral-memorial`, with no settings but the given ones. */
export function startCommand(args: string[], settings: Settings = {}, cli = packagePath("dist/server/cli.js")) {
  const { PATH, HOME, TMPDIR } = process.env;
  const child = spawn(process.execPath, [cli, ...args], {
    env: { PATH, HOME, TMPDIR, ...settings },
    stdio: ["ignore", "pipe", "pipe"],
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding("utf8").on("data", (text) => (output += text));
  const ended = once(child, "close").then(([code]) => ({ code: code as number | null, output }));

  /** Resolves once the command has printed a match. */
  async function printed(pattern: RegExp) {
    for (;;) {
      const match = pattern.exec(output);
      if (match) return match;
      const result = await Promise.race([once(child.stdout, "data"), ended]);
      if ("code" in result) throw new Error(`${args[0]} ended without printing ${pattern}:\n${output}`);
    }
  }

  function stop(signal: NodeJS.Signals = "SIGTERM") {
    child.kill(signal);
    return ended;
  }

  /** Passes what it prints from now on to this process's own output. */
  function echo() {
    for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => process.stdout.write(text));
  }

  return { pid: child.pid as number, output: () => output, ended, printed, echo, stop };
}

export const runCommand = (args: string[], settings?: Settings) => startCommand(args, settings).ended;

/** Starts `serve` on a free port, and resolves when it listens. */
export async function startServe(settings: Settings, args: string[] = [], cli?: string) {
  const command = startCommand(["serve", ...args], { PORT: "0", ...settings }, cli);
  await command.printed(/Ctrl-C|"listening"/);
  const [, url = ""] =
    /(?:listens on |"url":")(http:[^\s"]+)/.exec(command.output()) ??
    /at (http:\S+)\/app\//.exec(command.output()) ??
    [];
  return { ...command, url };
}
