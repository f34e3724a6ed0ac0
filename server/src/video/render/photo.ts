import { readFile, writeFile } from "node:fs/promises";
import sharp from "sharp";
import type { PieceCache } from "./cache";
import { RenderFault } from "./faults";
import { FRAME, PLATE, WHOLE_FRAME, type Size } from "./format";
import { Picture } from "./kernel";
import { motionOf } from "./motion";
import { cacheNameOf } from "./plan";
import { drawFill, drawPlate, FILL, layoutOf } from "./plate";

const blamePhoto = (file: string) => (error: unknown) => {
  throw new RenderFault("damaged_item", String(error), file);
};

/** Draws one photo at a time, in motion. */
export class PhotoPainter {
  private readonly largestPlate = new Picture(PLATE);
  private readonly fill = new Picture(FILL);
  private readonly backdrop = new Picture(FRAME);

  constructor(private readonly cache: PieceCache) {}

  /** Returns a function that draws the photo as it shows at a time from 0 to 1. */
  async open(file: string): Promise<(frame: Picture, time: number) => void> {
    const size = await sharp(file).metadata().catch(blamePhoto(file));
    const layout = layoutOf(size);
    const plate = this.largestPlate.reshaped(layout.plate);
    const fill = layout.area === WHOLE_FRAME ? null : this.fill;
    await this.load(file, size, plate, fill);
    if (fill) this.backdrop.showWindow(fill, { left: 0, top: 0, step: FILL.width / FRAME.width }, WHOLE_FRAME);
    const windowAt = motionOf(file, layout.plate, layout.area);
    return (frame, time) => {
      if (fill) frame.bytes.set(this.backdrop.bytes);
      frame.showWindow(plate, windowAt(time), layout.area);
    };
  }

  /** A photo shows in three segments, so its prepared pixels are cached. */
  private async load(file: string, size: Size, plate: Picture, fill: Picture | null): Promise<void> {
    const name = cacheNameOf({ type: "plate", file });
    if (await this.cache.has(name)) {
      const bytes = await readFile(this.cache.pathOf(name));
      plate.bytes.set(bytes.subarray(0, plate.bytes.length));
      return fill?.bytes.set(bytes.subarray(plate.bytes.length));
    }
    const pixels = await drawPlate(file, size, plate.size).catch(blamePhoto(file));
    plate.paint(pixels);
    fill?.paint(await drawFill(pixels, plate.size));
    await this.cache.write(name, (path) => writeFile(path, fill ? [plate.bytes, fill.bytes] : plate.bytes));
  }
}
