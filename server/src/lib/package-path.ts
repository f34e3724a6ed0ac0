import { createRequire } from "node:module";
import { dirname, join } from "node:path";

const packageRoot = dirname(createRequire(import.meta.url).resolve("#package"));

/** A path inside the package, the same from the source and from the installed bundle. */
export const packagePath = (...parts: string[]): string => join(packageRoot, ...parts);
