import { megabytesOf, RENDER_MEGABYTES } from "./memory";
import { cacheNameOf, costOf, type Piece } from "./plan";

/** Someone waits for it; someone probably will; it is nice to have. */
export const URGENCY = { awaited: 0, expected: 1, spare: 2 } as const;

export interface Wish {
  hallId: string;
  urgency: (typeof URGENCY)[keyof typeof URGENCY];
  signal: AbortSignal;
  /** Called with the share of the work that is done, from 0 to 1. */
  onProgress?: (share: number) => void;
}

interface Order extends Wish {
  missing: Map<string, Piece>;
  settle: (failure?: unknown) => void;
  report: () => void;
}

export interface Workshop {
  /** How many pieces may be in the making at once. */
  slots: number;
  has(name: string): Promise<boolean>;
  /** `idleSlots` have nothing else to do just now, so the piece may spread over them. */
  make(piece: Piece, idleSlots: number): Promise<void>;
}

const totalCost = (pieces: Map<string, Piece>) => [...pieces.values()].reduce((sum, piece) => sum + costOf(piece), 0);

/** Shares the cores and the memory among halls, piece by piece. A piece that several orders need is made once. */
export class Scheduler {
  private readonly orders = new Set<Order>();
  /** Each running piece, with the hall for which it was started. */
  private readonly running = new Map<string, { hallId: string; megabytes: number }>();

  constructor(private readonly workshop: Workshop) {}

  /** Resolves when all the pieces are in the cache. They are started in the order given. */
  async provide(pieces: Piece[], wish: Wish): Promise<void> {
    const missing = new Map(pieces.map((piece) => [cacheNameOf(piece), piece]));
    const whole = totalCost(missing);
    await Promise.all([...missing.keys()].map(async (name) => (await this.workshop.has(name)) && missing.delete(name)));
    wish.signal.throwIfAborted();

    return new Promise((resolve, reject) => {
      const abort = () => order.settle(wish.signal.reason);
      const order: Order = {
        ...wish,
        missing,
        settle: (failure) => {
          this.orders.delete(order);
          wish.signal.removeEventListener("abort", abort);
          if (failure) reject(failure);
          else resolve();
        },
        report: () => {
          wish.onProgress?.(1 - totalCost(missing) / whole);
          if (missing.size === 0) order.settle();
        },
      };
      wish.signal.addEventListener("abort", abort);
      this.orders.add(order);
      order.report();
      this.fillSlots();
    });
  }

  private fillSlots(): void {
    while (this.running.size < this.workshop.slots) {
      const running = [...this.running.values()];
      const load = (order: Order) => running.filter(({ hallId }) => hallId === order.hallId).length;
      // With equal shares the smaller order goes first, so that it also gets its turn when slots are fewer than halls.
      const inTurn = [...this.orders].sort(
        (a, b) => a.urgency - b.urgency || load(a) - load(b) || a.missing.size - b.missing.size,
      );
      const waiting = inTurn.flatMap((order) =>
        [...order.missing].filter(([name]) => !this.running.has(name)).map(([name, piece]) => ({ order, name, piece })),
      );
      const room = running.reduce((left, { megabytes }) => left - megabytes, RENDER_MEGABYTES);
      const fits = (piece: Piece) => running.length === 0 || megabytesOf(piece) <= room;
      // Only the first order in turn may skip a piece that doesn't fit, or the others could keep it out for good.
      const next = waiting.find(({ order, piece }) => order === waiting[0]?.order && fits(piece));
      if (!next) return;
      const rivals = new Set(
        waiting.filter(({ order }) => order.urgency === next.order.urgency).map(({ name }) => name),
      );
      this.running.set(next.name, { hallId: next.order.hallId, megabytes: megabytesOf(next.piece) });
      void this.run(
        next.name,
        next.piece,
        rivals.size > this.workshop.slots ? 0 : this.workshop.slots - this.running.size,
      );
    }
  }

  private async run(name: string, piece: Piece, idleSlots: number): Promise<void> {
    let failure: unknown;
    try {
      // Another process may have made it since the order came.
      if (!(await this.workshop.has(name))) await this.workshop.make(piece, idleSlots);
    } catch (error) {
      failure = error;
    }
    this.running.delete(name);
    for (const order of this.orders) {
      if (!order.missing.delete(name)) continue;
      if (failure) order.settle(failure);
      else order.report();
    }
    this.fillSlots();
  }
}
