import sharp from "sharp";
import { FRAME, PLATE, WHOLE_FRAME, type Area, type Size } from "./format";

// Pictures of these shapes fill the screen. Others would lose too much, and stand over a blurred fill.
const FILLING_ASPECTS = { min: 1.3, max: 2 };
const MOST_ENLARGEMENT = 2.5;
// Of the height that a picture loses, this share comes off the top, where heads are.
const TOP_SHARE_OF_CROP = 0.1;
// A centred picture of such a width has its sides between x264's blocks, which then skips the still fill whole.
const WIDTH_UNIT = 32;
const FILL_LOOK = { blur: 6, brightness: 0.6 };

/** The blurred fill is kept this small, and enlarged when it is shown. */
export const FILL: Size = { width: 192, height: 108 };

export interface Layout {
  /** Where the photo shows. It moves within this area, which stands still. */
  area: Area;
  /** The size at which it is prepared, with room to move. */
  plate: Size;
}

const roundUp = (length: number, unit: number) => Math.ceil(length / unit) * unit;

export function layoutOf({ width, height }: Size): Layout {
  const aspect = width / height;
  const scales = [FRAME.width / width, FRAME.height / height];
  if (aspect >= FILLING_ASPECTS.min && aspect <= FILLING_ASPECTS.max && Math.max(...scales) <= MOST_ENLARGEMENT)
    return { area: WHOLE_FRAME, plate: PLATE };

  const across = roundUp(Math.round(width * Math.min(...scales, MOST_ENLARGEMENT)) || 1, WIDTH_UNIT);
  const down = Math.min(FRAME.height, roundUp(across / aspect, 4));
  const withRoom = (length: number) => roundUp((length * PLATE.width) / FRAME.width, 2);
  return {
    area: { left: (FRAME.width - across) / 2, top: (FRAME.height - down) / 2, width: across, height: down },
    plate: { width: withRoom(across), height: withRoom(down) },
  };
}

/** The RGBA pixels on which a photo's motion plays. */
export function drawPlate(photo: string, size: Size, plate: Size): Promise<Buffer> {
  const scale = Math.max(plate.width / size.width, plate.height / size.height);
  const [width, height] = [Math.round(size.width * scale), Math.round(size.height * scale)];
  const left = Math.floor((width - plate.width) / 2);
  const top = Math.floor((height - plate.height) * TOP_SHARE_OF_CROP);
  const covering = sharp(photo).resize(width, height, { fit: "fill" });
  return covering
    .extract({ left, top, ...plate })
    .ensureAlpha()
    .raw()
    .toBuffer();
}

/** The RGBA pixels of the fill behind a plate. */
export function drawFill(pixels: Buffer, plate: Size): Promise<Buffer> {
  const small = sharp(pixels, { raw: { ...plate, channels: 4 } }).resize(FILL.width, FILL.height);
  return small.blur(FILL_LOOK.blur).linear(FILL_LOOK.brightness, 0).raw().toBuffer();
}
