// Builds dist/: `npm run build`, or only the named parts, as in `npm run build server`.
import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { basename, extname, join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { build } from "esbuild";
import manifest from "../package.json";
import { EXPO_ENV, filesUnder, ROOT, run } from "./lib/project";

const COMPRESSIBLE = /\.(js|css|html|json|svg|otf|ttf)$/;
const WORTH_COMPRESSING_BYTES = 2048;
const COMMON_INPUTS = ["domain/src", "package-lock.json", "scripts/build.ts"];
const TEST_FILE = /\.test\.tsx?$|^src\/test\//;

async function bundleServer(folder: string) {
  const children = filesUnder("server/src").filter((file) => file.endsWith(".child.ts"));
  await build({
    absWorkingDir: ROOT,
    entryPoints: [
      { in: "server/src/cli/main.ts", out: "cli" },
      ...children.map((file) => ({ in: file, out: basename(file, ".ts") })),
    ],
    outdir: folder,
    bundle: true,
    // Lets a command load only the libraries that it uses.
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    external: Object.keys(manifest.dependencies),
    logLevel: "warning",
  });
}

async function bundleDisplay(folder: string) {
  await build({
    absWorkingDir: ROOT,
    entryPoints: { display: "server/browser/display/main.ts" },
    outdir: folder,
    bundle: true,
    minify: true,
    // A television keeps the browser that it was sold with. This one is from 2018.
    target: "chrome56",
    logLevel: "warning",
  });
}

async function precompress(file: string) {
  const bytes = await readFile(join(ROOT, file));
  if (bytes.length < WORTH_COMPRESSING_BYTES) return;
  // Higher qualities take many times as long, and gain next to nothing on fonts.
  const params = { [constants.BROTLI_PARAM_QUALITY]: extname(file) === ".js" ? 9 : 5 };
  await Promise.all([
    promisify(brotliCompress)(bytes, { params }).then((packed) => writeFile(join(ROOT, `${file}.br`), packed)),
    promisify(gzip)(bytes).then((packed) => writeFile(join(ROOT, `${file}.gz`), packed)),
  ]);
}

async function exportWebApp(folder: string) {
  const env = { ...EXPO_ENV, WEB_BASE_URL: "/app" };
  if (!(await run("expo", ["export", "-p", "web", "--output-dir", folder], { env })))
    throw new Error("The web app did not build.");
  await Promise.all(
    filesUnder(folder)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(precompress),
  );
}

const PARTS = {
  server: { make: bundleServer, inputs: ["server/src", "package.json"] },
  browser: { make: bundleDisplay, inputs: ["server/browser"] },
  web: {
    make: exportWebApp,
    inputs: ["src", "assets", "public", "app.config.ts", "babel.config.cjs", "metro.config.cjs"],
  },
};

function digestOf(paths: string[]) {
  const hash = createHash("sha1");
  for (const file of filesUnder(...paths).filter((path) => !TEST_FILE.test(path)))
    hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest("hex");
}

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !(name in PARTS));
if (unknown) throw new Error(`There is no part "${unknown}". The parts are ${Object.keys(PARTS).join(", ")}.`);

for (const [name, { make, inputs }] of Object.entries(PARTS)) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  const folder = join(ROOT, "dist", name);
  const stamp = join(ROOT, "dist", `${name}.inputs`);
  const digest = digestOf([...COMMON_INPUTS, ...inputs]);
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, "utf8") === digest) continue;

  console.log(`Building dist/${name}…`);
  // A build that fails or is interrupted leaves the last good one in place.
  const draft = join("dist", `${name}.draft`);
  await rm(join(ROOT, draft), { recursive: true, force: true });
  await mkdir(join(ROOT, draft), { recursive: true });
  await make(draft);
  await rm(folder, { recursive: true, force: true });
  await rename(join(ROOT, draft), folder);
  await writeFile(stamp, digest);
}
