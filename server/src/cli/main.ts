#!/usr/bin/env node
import { parseArgs } from "node:util";
import manifest from "#package" with { type: "json" };
import { COMMANDS, OPTIONS, type Command } from "./commands";
import { explain, UsageError } from "./explain";
import { HELP } from "./help";

/** Longer than any step that can't be interrupted, and shorter than the systemd unit's patience. */
const STOP_LIMIT_MS = 45_000;

/** Aborts on the first request to stop. Repeats change nothing, since npm passes Ctrl-C on a second time. */
function stopSignal(): AbortSignal {
  const stop = new AbortController();
  for (const name of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(name, () => stop.abort());
  stop.signal.addEventListener("abort", () => {
    setTimeout(() => {
      console.error("funeral-memorial: Stopping took too long. Unfinished jobs will run again at the next start.");
      process.exit(1);
    }, STOP_LIMIT_MS).unref();
  });
  // A closed terminal or pipe must not cut the shutdown short.
  for (const stream of [process.stdout, process.stderr]) stream.on("error", () => undefined);
  return stop.signal;
}

function commandIn(words: string[]): { name: string; command: Command; operands: string[] } {
  for (const [name, command] of Object.entries(COMMANDS)) {
    const length = name.split(" ").length;
    if (words.slice(0, length).join(" ") === name) return { name, command, operands: words.slice(length) };
  }
  throw new UsageError(`There is no command "${words.join(" ")}". Commands: ${Object.keys(COMMANDS).join(", ")}.`);
}

async function main(signal: AbortSignal) {
  const { values: options, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (options.version) return console.log(manifest.version);
  if (options.help || positionals.length === 0 || positionals[0] === "help") return console.log(HELP);

  const { name, command, operands } = commandIn(positionals);
  const stray = Object.keys(options).find((option) => !command.options.some((known) => known === option));
  if (stray) throw new UsageError(`${name} has no option --${stray}.`);
  if (command.operand && operands.length === 0) throw new UsageError(`${name} needs ${command.operand}.`);
  const extra = operands[command.operand ? 1 : 0];
  if (extra !== undefined) throw new UsageError(`${name} did not expect "${extra}". Quote a value that has spaces.`);

  const { readSettings } = await import("../lib/settings");
  const settings = readSettings(process.env, { trial: options.trial });
  await command.run({ settings, options, operand: operands[0] ?? "", signal });
}

// React, which renders the public pages, is several times slower without this.
process.env.NODE_ENV ??= "production";
const signal = stopSignal();
try {
  await main(signal);
} catch (error) {
  const { line, exitCode } = signal.aborted ? { line: "Stopped before the end.", exitCode: 130 } : explain(error);
  console.error(`funeral-memorial: ${line}`);
  process.exitCode = exitCode;
}
