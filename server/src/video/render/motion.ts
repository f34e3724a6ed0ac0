import { createHash } from "node:crypto";
import { basename } from "node:path";
import type { Size } from "./format";

/** The part of the plate that a frame shows. */
export interface Window {
  left: number;
  top: number;
  /** The plate's pixels to each of the frame's. */
  step: number;
}

/** `zoom` runs from the whole plate (0) to the closest view (1); `x` and `y` place the window in the room left over. */
type View = readonly [zoom: number, x: number, y: number];

// Every move stays near the top edge, where heads are, and gives up the bottom.
// prettier-ignore
const MOVES: readonly (readonly [from: View, to: View])[] = [
  [[0, 0.5, 0.15], [0.9, 0.5, 0.15]],
  [[0.9, 0.5, 0.15], [0, 0.5, 0.15]],
  [[0, 0.2, 0.1], [0.9, 0.2, 0.1]],
  [[0, 0.8, 0.1], [0.9, 0.8, 0.1]],
  [[0.9, 0.25, 0.1], [0, 0.25, 0.1]],
  [[0.9, 0.75, 0.1], [0, 0.75, 0.1]],
  [[0.6, 0.15, 0.1], [0.9, 0.7, 0.1]],
  [[0.9, 0.8, 0.1], [0.6, 0.25, 0.1]],
];

/**
 * A photo's move, from 0 to 1. It follows from the photo's content, which names its file, and not from its place, so
 * that a moved photo keeps its segment.
 */
export function motionOf(file: string, plate: Size, shown: Size): (time: number) => Window {
  const seed = createHash("sha256").update(basename(file)).digest().readUInt8();
  const [from, to] = MOVES[seed % MOVES.length]!;
  const widestStep = Math.min(plate.width / shown.width, plate.height / shown.height);
  return (time) => {
    const at = (axis: 0 | 1 | 2) => from[axis] + (to[axis] - from[axis]) * time;
    const step = widestStep + (1 - widestStep) * at(0);
    return {
      left: (plate.width - step * shown.width) * at(1),
      top: (plate.height - step * shown.height) * at(2),
      step,
    };
  };
}
