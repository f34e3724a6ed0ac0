// Runs every suite, whatever the ones before it did, and ends with one line of totals.
import { existsSync, mkdtempSync, openSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { EXPO_ENV, run } from "./lib/project";

interface Tally {
  passed: number;
  failed: number;
}

const scratch = mkdtempSync(join(tmpdir(), "memorial-test-"));
process.on("exit", () => rmSync(scratch, { recursive: true, force: true }));
// Ctrl-C also reaches the running suite, which is left to stop its own servers first.
let interrupted = false;
process.on("SIGINT", () => (interrupted = true));

/** A runner that fails without naming a test, as on a syntax error, still counts as a failure. */
function tally<Report>(succeeded: boolean, file: string, count: (report: Report) => Tally): Tally {
  const { passed, failed } = existsSync(file)
    ? count(JSON.parse(readFileSync(file, "utf8")))
    : { passed: 0, failed: 1 };
  return { passed, failed: succeeded ? failed : Math.max(failed, 1) };
}

const countJestStyle = (report: { numPassedTests: number; numFailedTests: number }) => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests,
});

const countPlaywright = ({ stats }: { stats: { expected: number; unexpected: number; flaky: number } }) => ({
  passed: stats.expected,
  failed: stats.unexpected + stats.flaky,
});

/** Runs at the lowest priority, in the time that the suites leave idle. */
async function exportBundles(log: string) {
  const folder = "dist/phone";
  const output = openSync(log, "w");
  // Hermes's compiler ships for x64 only.
  const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  const command = ["expo", "export", "-p", "ios", "-p", "android", "--output-dir", folder, ...bytecode];
  const built = await run("nice", ["-n", "19", ...command], { env: EXPO_ENV, stdio: ["ignore", output, output] });
  rmSync(folder, { recursive: true, force: true });
  return built;
}

const bundlesLog = join(scratch, "bundles.log");
const bundles = exportBundles(bundlesLog);

const SUITES: Record<string, (report: string) => Promise<Tally>> = {
  "Domain and server": async (report) =>
    tally(
      await run("vitest", ["run", "--reporter=default", "--reporter=json", `--outputFile.json=${report}`]),
      report,
      countJestStyle,
    ),
  "App on iOS and Android": async (report) =>
    tally(await run("jest", ["--json", `--outputFile=${report}`]), report, countJestStyle),
  "In the browser": async (report) =>
    tally(
      await run("playwright", ["test", "--reporter=list,json"], { env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report } }),
      report,
      countPlaywright,
    ),
  async "iOS and Android bundles"() {
    const built = await bundles;
    console.log(readFileSync(bundlesLog, "utf8"));
    return { passed: Number(built), failed: Number(!built) };
  },
};

const results: (Tally & { suite: string })[] = [];
for (const [suite, runSuite] of Object.entries(SUITES)) {
  console.log(`\n=== ${suite} ===\n`);
  results.push({ suite, ...(await runSuite(join(scratch, `${results.length}.json`))) });
  if (interrupted) process.exit(130);
}

const total = (key: keyof Tally) => results.reduce((sum, result) => sum + result[key], 0);
console.table(Object.fromEntries(results.map(({ suite, ...counts }) => [suite, counts])));
console.log(`${total("passed")} passed, ${total("failed")} failed`);
process.exitCode = total("failed") > 0 ? 1 : 0;
