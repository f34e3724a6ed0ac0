import { fork, type ChildProcess } from "node:child_process";
import { packagePath } from "../lib/package-path";

/** Starts a built `<name>.child.ts`. It reports through messages and has none of the server's options. */
export const forkChild = (name: "piece" | "heic", args: string[]): ChildProcess =>
  fork(packagePath(`dist/server/${name}.child.js`), args, {
    execArgv: [],
    serialization: "advanced",
    stdio: ["ignore", "ignore", name === "piece" ? "inherit" : "ignore", "ipc"],
  });
