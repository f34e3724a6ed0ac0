// npm runs this after installing, before packing and when installing from git, even where the build tools are absent.
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";

if (!existsSync("node_modules/tsx")) {
  console.error(
    'The build needs the devDependencies, which npm leaves out with --omit=dev or --global. In a checkout, run "npm ci && npm pack", then install the tarball.',
  );
  process.exit(1);
}

// Standard output is left to npm, whose callers read the tarball's name from it.
const { status } = spawnSync(process.execPath, ["--import", "tsx", "scripts/build.ts"], { stdio: ["ignore", 2, 2] });
process.exit(status ?? 1);
