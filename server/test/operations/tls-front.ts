import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { connect, createServer } from "node:net";
import { join } from "node:path";
import { vi } from "vitest";
import { findProgram } from "../../../scripts/lib/project";
import { packagePath } from "../../src/lib/package-path";

export async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

function swap(text, replacements) {
  return Object.entries(replacements).reduce((result, [shipped, local]) => {
    if (!result.includes(shipped)) throw new Error(`nginx.conf no longer has "${shipped}"`);
    return result.replaceAll(shipped, local);
  }, text);
}

/** Real nginx on loopback, with the shipped configuration: only its ports and paths differ. */
export async function startTlsFront(folder, port, upstream) {
  mkdirSync(folder);
  const certificate = "req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -subj /CN=localhost";
  const files = "-addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem";
  execFileSync("openssl", `${certificate} ${files}`.split(" "), { cwd: folder, stdio: "pipe" });

  const site = swap(readFileSync(packagePath("server/deploy/nginx.conf"), "utf8"), {
    "127.0.0.1:4300": upstream,
    "listen 80;": `listen 127.0.0.1:${await freePort()};`,
    "listen 443 ": `listen 127.0.0.1:${port} `,
    "/etc/letsencrypt/live/memorial.example.com/": "",
    "/var/log/nginx/funeral-memorial.log": "stderr",
  });
  const temporary = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map((use) => `${use}_temp_path ${use};`);
  const config = `daemon off; master_process off; pid nginx.pid; events {} http { access_log off; ${temporary.join(" ")}\n${site} }`;
  writeFileSync(join(folder, "nginx.conf"), config);

  const nginx = spawn(findProgram("nginx"), ["-p", folder, "-c", "nginx.conf", "-e", "stderr"], { stdio: "inherit" });
  const exited = once(nginx, "exit");
  await vi.waitFor(() => once(connect(port, "127.0.0.1").end(), "connect"), 30_000);
  return {
    ca: readFileSync(join(folder, "fullchain.pem")),
    async close() {
      nginx.kill();
      await exited;
    },
  };
}
