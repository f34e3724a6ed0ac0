import { execFileSync } from "node:child_process";
import { lstatSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { pathToFileURL } from "node:url";
import { expect, test } from "vitest";
import manifest from "#package" with { type: "json" };
import { packagePath } from "../../src/lib/package-path";
import { scratchForThisFile } from "./scratch";

const scratch = scratchForThisFile();

/** Our own `prepare`, in a package that builds at once and needs no registry. */
const SMALL_PACKAGE = {
  "package.json": JSON.stringify({
    name: "small",
    version: "1.0.0",
    type: "module",
    scripts: { prepare: manifest.scripts.prepare },
    bin: "dist/cli.js",
    files: ["dist"],
    devDependencies: { tsx: "file:tool" },
  }),
  "tool/package.json": JSON.stringify({ name: "tsx", version: "1.0.0", main: "index.js" }),
  "tool/index.js": `const fs = require("node:fs");
    fs.mkdirSync("dist", { recursive: true });
    fs.writeFileSync("dist/cli.js", "#!/usr/bin/env node\\nconsole.log('built')");
    process.exit();`,
  "scripts/build.ts": "",
  "scripts/prepare.js": readFileSync(packagePath("scripts/prepare.js")),
};

test("a global install from a git URL builds, and outlives npm's temporary clone", () => {
  const [source, prefix] = [scratch.path("source"), scratch.path("prefix")];
  for (const [name, content] of Object.entries(SMALL_PACKAGE)) {
    mkdirSync(dirname(join(source, name)), { recursive: true });
    writeFileSync(join(source, name), content);
  }
  const run = (program, ...args) => execFileSync(program, args, { cwd: source, encoding: "utf8", stdio: "pipe" });
  run("npm", "install", "--package-lock-only", "--ignore-scripts", "--offline");
  run("git", "init");
  run("git", "add", ".");
  run("git", "-c", "user.name=Test", "-c", "user.email=test@example.com", "commit", "--no-gpg-sign", "-m", "Start");

  run("npm", "install", "--global", "--prefix", prefix, "--offline", `git+${pathToFileURL(source)}`);
  expect(lstatSync(join(prefix, "lib/node_modules/small")).isDirectory()).toBe(true);
  expect(run(join(prefix, "bin/small"))).toBe("built\n");
});

test("one dependency is bundled, which that install relies on", () => {
  expect(Object.keys(manifest.dependencies)).toContain(manifest.bundleDependencies[0]);
});
