import sharp from "sharp";
import { PLATE, type Size } from "./format";

// Pictures of these shapes fill the screen. Others would lose too much, and stand whole over a blurred fill.
const FILLING_ASPECTS = { min: 1.3, max: 2 };
const MOST_ENLARGEMENT = 2.5;
// Of what a 4:3 picture loses, this share comes off the top, where heads are.
const TOP_SHARE_OF_CROP = 0.1;
const FILL = { width: 208, height: 117, blur: 6, brightness: 0.6 };

const scaled = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

async function blurredFill(photo: Buffer) {
  const small = sharp(photo).resize(FILL.width, FILL.height).blur(FILL.blur).linear(FILL.brightness, 0);
  const { data, info } = await small.raw().toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info }).resize(PLATE.width, PLATE.height, { fit: "fill" });
}

/** The RGBA pixels on which a photo's motion plays. */
export async function drawPlate(photo: Buffer): Promise<Buffer> {
  const size = await sharp(photo).metadata();
  const scales = [PLATE.width / size.width, PLATE.height / size.height];
  const aspect = size.width / size.height;
  const resized = ({ width, height }: Size) => sharp(photo).resize(width, height, { fit: "fill" });

  if (aspect >= FILLING_ASPECTS.min && aspect <= FILLING_ASPECTS.max && Math.max(...scales) <= MOST_ENLARGEMENT) {
    const cover = scaled(size, Math.max(...scales));
    const left = Math.floor((cover.width - PLATE.width) / 2);
    const top = Math.floor((cover.height - PLATE.height) * TOP_SHARE_OF_CROP);
    const cropped = resized(cover).extract({ left, top, ...PLATE });
    return cropped.ensureAlpha().raw().toBuffer();
  }
  const whole = resized(scaled(size, Math.min(...scales, MOST_ENLARGEMENT)));
  const { data, info } = await whole.raw().toBuffer({ resolveWithObject: true });
  return (await blurredFill(photo))
    .composite([{ input: data, raw: info }])
    .ensureAlpha()
    .raw()
    .toBuffer();
}
