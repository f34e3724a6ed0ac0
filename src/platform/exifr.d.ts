// The smallest build: it reads JPEG alone, and names tags by their numbers.
declare module "exifr/dist/mini.umd.js" {
  const exifr: { parse(file: Blob): Promise<Record<number, unknown> | undefined> };
  export default exifr;
}
