import { readFileSync } from "node:fs";
import { packagePath } from "../../lib/package-path";
import { bytesOf, PLATE, type Area, type Size } from "./format";
import type { Window } from "./motion";

type Routine = (...values: number[]) => void;

/** The exports of assets/kernel/frames.ts. */
interface Kernel {
  memory: { buffer: ArrayBuffer; grow(pages: number): void };
  firstFreeByte(): number;
  resample: Routine;
  mix: Routine;
  overlay: Routine;
  fromRgba: Routine;
}

// Node has WebAssembly, but TypeScript declares it only together with the DOM.
declare const WebAssembly: { instantiate(code: Uint8Array): Promise<{ instance: { exports: Kernel } }> };

const PAGE_BYTES = 65_536;
const MEMORY_BYTES = 44 * 1024 * 1024;

const kernel = (await WebAssembly.instantiate(readFileSync(packagePath("assets/kernel/frames.wasm")))).instance.exports;
kernel.memory.grow(MEMORY_BYTES / PAGE_BYTES);
let nextFreeByte = kernel.firstFreeByte();

function reserve(length: number): Uint8Array {
  const bytes = new Uint8Array(kernel.memory.buffer, nextFreeByte, length);
  nextFreeByte += length;
  return bytes;
}

const rgbaScratch = reserve(PLATE.width * PLATE.height * 4);
const alphaScratch = reserve(bytesOf(PLATE));

/** A BT.709 4:2:0 picture in the kernel's memory. It is never freed, so make a few and use them again. */
export class Picture {
  constructor(
    readonly size: Size,
    readonly bytes = reserve(bytesOf(size)),
  ) {}

  /** A picture that is no larger, in this one's memory. */
  reshaped(size: Size): Picture {
    return new Picture(size, this.bytes.subarray(0, bytesOf(size)));
  }

  private get planes() {
    const { width, height } = this.size;
    const at = this.bytes.byteOffset;
    const chroma = { width: width / 2, height: height / 2, scale: 0.5 };
    return [
      { at, width, height, scale: 1 },
      { at: at + width * height, ...chroma },
      { at: at + width * height * 1.25, ...chroma },
    ] as const;
  }

  /** Takes its colours from RGBA pixels, and puts their alpha into `alpha`. */
  paint(rgba: Uint8Array | Uint8ClampedArray, alpha?: Picture): void {
    rgbaScratch.set(rgba);
    const { width, height } = this.size;
    const alphaAt = (alpha?.bytes ?? alphaScratch).byteOffset;
    kernel.fromRgba(rgbaScratch.byteOffset, width, height, this.bytes.byteOffset, alphaAt);
  }

  /** Shows a window of `plate` in an area whose width is a multiple of 16, and whose other measures are even. */
  showWindow(plate: Picture, { left, top, step }: Window, area: Area): void {
    for (const index of [0, 1, 2] as const) {
      const [from, to] = [plate.planes[index], this.planes[index]];
      const corner = to.at + (area.top * to.width + area.left) * to.scale;
      const target = [corner, to.width, area.width * to.scale, area.height * to.scale];
      kernel.resample(from.at, from.width, from.height, ...target, left * to.scale, top * to.scale, step);
    }
  }

  fadeTowards(other: Picture, share: number): void {
    kernel.mix(this.bytes.byteOffset, other.bytes.byteOffset, this.bytes.length, share);
  }

  /** Lays a band of the same width over the bottom of the picture. */
  overlayBottom(band: Picture, alpha: Picture, opacity: number): void {
    for (const index of [0, 1, 2] as const) {
      const [from, to] = [band.planes[index], this.planes[index]];
      const at = to.at + (to.height - from.height) * to.width;
      kernel.overlay(at, from.at, alpha.planes[index].at, from.width * from.height, opacity);
    }
  }
}
