import { fork, type ChildProcess } from "node:child_process";
import { packagePath } from "../lib/package-path";

/** Starts a built `<name>.child.ts`. It reports through messages and has none of the server's options. */
export const forkChild = (name: "piece" | "heic", args: string[]): ChildProcess =>
  fork(packagePath(`dist/server/${name}.child.js`), args, {
    execArgv: [],
    // glibc otherwise keeps a heap for each of libvips' and x264's threads.
    env: { ...process.env, MALLOC_ARENA_MAX: "1" },
    serialization: "advanced",
    stdio: ["ignore", "ignore", name === "piece" ? "inherit" : "ignore", "ipc"],
  });
