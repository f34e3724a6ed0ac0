// AssemblyScript. The per-pixel work of the memorial video, on 8-bit planes, eight pixels at a time.
// The caller owns all memory from `firstFreeByte` up. A target's width is a multiple of 8.

const WEIGHT_BITS = 7;
const WEIGHT_ONE = 1 << WEIGHT_BITS;
const STRIP_ROWS = 12;
const ROW_BYTES = 2304;
const ROW_MARGIN = 16;
// For each eight output columns: four weight vectors, a shuffle, and the first source column.
const GROUP_BYTES = 96;

const taps = memory.data(8, 16);
const strip = memory.data(STRIP_ROWS * ROW_BYTES, 16);
const groups = memory.data((ROW_BYTES / 8) * GROUP_BYTES, 16);

export function firstFreeByte(): usize {
  return (__heap_base + 63) & ~63;
}

// Mitchell and Netravali's cubic. Its sharpness hardly varies between pixels, so fine detail doesn't shimmer.
function cubic(distance: f64): i32 {
  const x = abs(distance);
  const weight = x < 1 ? (21 * x - 36) * x * x + 16 : ((-7 * x + 36) * x - 60) * x + 32;
  return <i32>nearest((weight / 18) * WEIGHT_ONE);
}

/** Writes the four weights for a position, `step` bytes apart, and returns the first of their source pixels. */
function writeWeights(position: f64, target: usize, step: usize): i32 {
  const whole = floor(position);
  const part = position - whole;
  const first = cubic(part + 1);
  const last = cubic(2 - part);
  // The inner two keep the sum at one and the centre of gravity at the position, whatever the rounding did.
  const third = <i32>nearest(part * WEIGHT_ONE) + first - 2 * last;
  store<i16>(target, first);
  store<i16>(target + step, WEIGHT_ONE - first - third - last);
  store<i16>(target + 2 * step, third);
  store<i16>(target + 3 * step, last);
  return <i32>whole - 1;
}

function planColumns(width: i32, left: f64, step: f64): void {
  for (let x = 0; x < width; x++) {
    const group = groups + (x >> 3) * GROUP_BYTES;
    const lane = (x & 7) << 1;
    const column = writeWeights(left + (x + 0.5) * step - 0.5, group + lane, 16);
    if (lane == 0) store<i32>(group, column, 80);
    store<u16>(group + lane, 0x8000 | (column - load<i32>(group, 80)), 64);
  }
}

function filterRow(source: usize, width: i32, height: i32, position: f64, target: usize): void {
  const first = writeWeights(position, taps, 2);
  const row0 = source + max(0, first) * width;
  const row1 = source + max(0, first + 1) * width;
  const row2 = source + min(height - 1, first + 2) * width;
  const row3 = source + min(height - 1, first + 3) * width;
  const w0 = v128.load16_splat(taps, 0);
  const w1 = v128.load16_splat(taps, 2);
  const w2 = v128.load16_splat(taps, 4);
  const w3 = v128.load16_splat(taps, 6);
  // Sums are kept around zero, so that overshoot fits in 16 bits.
  const bias = i16x8.splat(<i16>(WEIGHT_ONE / 2 - 128 * WEIGHT_ONE));
  const middle = i16x8.splat(128);
  for (let x = 0; x < width; x += 8) {
    const near = i16x8.add(i16x8.mul(v128.load8x8_u(row1 + x), w1), i16x8.mul(v128.load8x8_u(row2 + x), w2));
    const far = i16x8.add(i16x8.mul(v128.load8x8_u(row0 + x), w0), i16x8.mul(v128.load8x8_u(row3 + x), w3));
    const sum = i16x8.shr_s(i16x8.add(i16x8.add(near, far), bias), WEIGHT_BITS);
    const pixels = i16x8.add(sum, middle);
    v128.store64_lane(target + x, i8x16.narrow_i16x8_u(pixels, pixels), 0);
  }
  store<u16>(target - 2, <u16>load<u8>(target) * 0x0101);
  store<u16>(target + width, <u16>load<u8>(target + width - 1) * 0x0101);
}

function filterColumns(target: usize, stride: i32, width: i32, rows: i32): void {
  const bias = i16x8.splat(<i16>(WEIGHT_ONE / 2 - 128 * WEIGHT_ONE));
  const middle = i16x8.splat(128);
  for (let x = 0; x < width; x += 8) {
    const group = groups + (x >> 3) * GROUP_BYTES;
    const w0 = v128.load(group, 0);
    const w1 = v128.load(group, 16);
    const w2 = v128.load(group, 32);
    const w3 = v128.load(group, 48);
    const shuffle = v128.load(group, 64);
    let from = strip + ROW_MARGIN + load<i32>(group, 80);
    let to = target + x;
    for (let row = 0; row < rows; row++, from += ROW_BYTES, to += stride) {
      const p0 = i16x8.mul(i8x16.swizzle(v128.load(from, 0), shuffle), w0);
      const p1 = i16x8.mul(i8x16.swizzle(v128.load(from, 1), shuffle), w1);
      const p2 = i16x8.mul(i8x16.swizzle(v128.load(from, 2), shuffle), w2);
      const p3 = i16x8.mul(i8x16.swizzle(v128.load(from, 3), shuffle), w3);
      const sum = i16x8.add(i16x8.add(i16x8.add(p0, p1), i16x8.add(p2, p3)), bias);
      const pixels = i16x8.add(i16x8.shr_s(sum, WEIGHT_BITS), middle);
      v128.store64_lane(to, i8x16.narrow_i16x8_u(pixels, pixels), 0);
    }
  }
}

/**
 * Fills the target with the window of the source that starts at (left, top), `step` source pixels to each of its own.
 * The window lies inside the source, `step` is at most 1.5, and the target's rows start `stride` bytes apart.
 */
export function resample(
  source: usize,
  sourceWidth: i32,
  sourceHeight: i32,
  target: usize,
  stride: i32,
  width: i32,
  height: i32,
  left: f64,
  top: f64,
  step: f64,
): void {
  planColumns(width, left, step);
  for (let y = 0; y < height; y += STRIP_ROWS) {
    const rows = min(STRIP_ROWS, height - y);
    for (let row = 0; row < rows; row++) {
      const position = top + (y + row + 0.5) * step - 0.5;
      filterRow(source, sourceWidth, sourceHeight, position, strip + ROW_MARGIN + row * ROW_BYTES);
    }
    filterColumns(target + y * stride, stride, width, rows);
  }
}

/** Moves the target towards the source by `share`, from 0 to 1. */
export function mix(target: usize, source: usize, length: i32, share: f64): void {
  const weight = i16x8.splat(<i16>(share * 32767));
  for (let i = 0; i < length; i += 8) {
    const under = v128.load8x8_u(target + i);
    const pixels = i16x8.add(under, i16x8.q15mulr_sat_s(i16x8.sub(v128.load8x8_u(source + i), under), weight));
    v128.store64_lane(target + i, i8x16.narrow_i16x8_u(pixels, pixels), 0);
  }
}

/** Lays the source over the target, through its alpha plane times `opacity`. */
export function overlay(target: usize, source: usize, alpha: usize, length: i32, opacity: f64): void {
  const strength = i16x8.splat(<i16>(opacity * 128));
  for (let i = 0; i < length; i += 8) {
    const under = v128.load8x8_u(target + i);
    const weight = i16x8.mul(v128.load8x8_u(alpha + i), strength);
    const pixels = i16x8.add(under, i16x8.q15mulr_sat_s(i16x8.sub(v128.load8x8_u(source + i), under), weight));
    v128.store64_lane(target + i, i8x16.narrow_i16x8_u(pixels, pixels), 0);
  }
}

/** RGBA to limited-range BT.709 4:2:0. `alpha` gets three planes of the same sizes as the picture's. */
export function fromRgba(rgba: usize, width: i32, height: i32, target: usize, alpha: usize): void {
  const area = width * height;
  let chroma = area;
  for (let y = 0; y < height; y += 2) {
    for (let x = 0; x < width; x += 2, chroma++) {
      let red = 0;
      let green = 0;
      let blue = 0;
      let cover = 0;
      for (let corner = 0; corner < 4; corner++) {
        const at = (y + (corner >> 1)) * width + x + (corner & 1);
        const r = <i32>load<u8>(rgba + at * 4, 0);
        const g = <i32>load<u8>(rgba + at * 4, 1);
        const b = <i32>load<u8>(rgba + at * 4, 2);
        const a = <i32>load<u8>(rgba + at * 4, 3);
        store<u8>(target + at, 16 + ((11966 * r + 40254 * g + 4064 * b + 32768) >> 16));
        store<u8>(alpha + at, a);
        red += r;
        green += g;
        blue += b;
        cover += a;
      }
      store<u8>(target + chroma, 128 + ((-6596 * red - 22188 * green + 28784 * blue + 131072) >> 18));
      store<u8>(target + chroma + area / 4, 128 + ((28784 * red - 26145 * green - 2639 * blue + 131072) >> 18));
      store<u8>(alpha + chroma, cover >> 2);
      store<u8>(alpha + chroma + area / 4, cover >> 2);
    }
  }
}
