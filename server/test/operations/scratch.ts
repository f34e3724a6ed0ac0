import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll } from "vitest";
import { startCommand, startServe } from "../support/command";
import { databasePid, killOutright } from "../support/processes";

/** A folder and processes for one test file, all gone when the file ends, however its tests do. */
export function scratchForThisFile() {
  const root = mkdtempSync(join(tmpdir(), "memorial-"));
  const paths: string[] = [];
  const commands: ReturnType<typeof startCommand>[] = [];
  afterAll(async () => {
    await Promise.all(commands.map((command) => command.stop()));
    killOutright(paths.flatMap((path) => databasePid(path) ?? []));
    rmSync(root, { recursive: true, force: true });
  });

  function kept<Command extends ReturnType<typeof startCommand>>(command: Command) {
    commands.push(command);
    return command;
  }

  return {
    path(name: string) {
      paths.push(join(root, name));
      return join(root, name);
    },
    start: (...call: Parameters<typeof startCommand>) => kept(startCommand(...call)),
    serve: async (...call: Parameters<typeof startServe>) => kept(await startServe(...call)),
  };
}
