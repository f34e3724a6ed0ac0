import type { ChildProcess } from "node:child_process";
import { forkChild } from "../fork-child";
import { RenderFault } from "./faults";
import type { Piece } from "./plan";

// Long enough for a family to watch the film and mend a caption without waiting for a process to start.
const IDLE_MS = 5 * 60_000;

export interface PieceRequest {
  piece: Piece;
  threads: number;
}

export interface PieceReply {
  fault?: Pick<RenderFault, "reason" | "message" | "file">;
}

function ask(worker: ChildProcess, request: PieceRequest): Promise<PieceReply> {
  return new Promise((resolve, reject) => {
    const onExit = (code: number | null, signal: string | null) =>
      reject(new Error(`The render process ended with ${signal ?? code}`));
    worker.once("exit", onExit).once("error", reject);
    worker.once("message", (reply: PieceReply) => {
      worker.off("exit", onExit).off("error", reject);
      resolve(reply);
    });
    worker.send(request);
  });
}

/** The child processes that make pieces. They start when needed, and end when idle or once `closing` is aborted. */
export class Workers {
  private readonly all = new Set<ChildProcess>();
  private readonly idle = new Map<ChildProcess, NodeJS.Timeout>();

  constructor(
    private readonly cacheFolder: string,
    private readonly closing: AbortSignal,
  ) {
    closing.addEventListener("abort", () => this.all.forEach((worker) => this.dismiss(worker)));
  }

  async make(request: PieceRequest): Promise<void> {
    // A process started after the others were dismissed would keep this one from exiting.
    this.closing.throwIfAborted();
    const worker = this.take();
    const { fault } = await ask(worker, request);
    this.idle.set(worker, setTimeout(() => this.dismiss(worker), IDLE_MS).unref());
    if (fault) throw new RenderFault(fault.reason, fault.message, fault.file);
  }

  private take(): ChildProcess {
    const [rested] = this.idle.keys();
    if (rested) return this.wake(rested);
    const worker = forkChild("piece", [this.cacheFolder]);
    this.all.add(worker);
    return worker.once("exit", () => this.all.delete(this.wake(worker)));
  }

  private wake(worker: ChildProcess): ChildProcess {
    clearTimeout(this.idle.get(worker));
    this.idle.delete(worker);
    return worker;
  }

  private dismiss(worker: ChildProcess): void {
    if (this.wake(worker).connected) worker.disconnect();
  }
}
