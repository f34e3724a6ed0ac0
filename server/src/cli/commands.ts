import type { parseArgs } from "node:util";
import type { Settings } from "../lib/settings";

export const OPTIONS = {
  "no-worker": { type: "boolean" },
  trial: { type: "boolean" },
  email: { type: "string" },
  name: { type: "string" },
  force: { type: "boolean" },
  help: { type: "boolean", short: "h" },
  version: { type: "boolean", short: "v" },
} as const;

export interface Invocation {
  settings: Settings;
  options: ReturnType<typeof parseArgs<{ options: typeof OPTIONS }>>["values"];
  operand: string;
  /** Aborted when the process is told to stop. */
  signal: AbortSignal;
}

export interface Command {
  /** What the one argument is, if the command takes one. */
  operand?: string;
  options: (keyof typeof OPTIONS)[];
  run(invocation: Invocation): Promise<void>;
}

/** Each command is loaded when it is run, so that help and mistakes are answered at once. */
export const COMMANDS: Record<string, Command> = {
  serve: { options: ["no-worker", "trial"], run: async (call) => (await import("./serve")).serve(call) },
  worker: { options: ["trial"], run: async (call) => (await import("./serve")).work(call) },
  "admin add": {
    operand: "a mobile number",
    options: ["email", "name", "trial"],
    run: async (call) => (await import("./admin")).adminAdd(call),
  },
  backup: {
    operand: "the name of the file to write",
    options: ["force", "trial"],
    run: async (call) => (await import("./upkeep")).backup(call),
  },
  restore: {
    operand: "a backup file, or a daily backup's folder",
    options: ["trial"],
    run: async (call) => (await import("./upkeep")).restore(call),
  },
  "vendor-key": { options: ["trial"], run: async (call) => (await import("./upkeep")).printVendorKey(call) },
  check: { options: ["trial"], run: async (call) => (await import("./upkeep")).check(call) },
};
