import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";

const HOST = "127.0.0.1";
export const FAKESMSC = "/usr/lib/kannel/test/fakesmsc";
/** The fake SMSC takes no number that starts so. */
export const BARRED_PREFIX = "0109";
/** Kannel accepts these and holds them, for an SMSC that never connects. */
export const OFFLINE_PREFIX = "0108";

async function freePorts(count) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, HOST));
  await Promise.all(servers.map((server) => once(server, "listening")));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), "close")));
  return ports;
}

const configuration = ([admin, box, sendsms, smsc, offline]) => `
group = core
admin-port = ${admin}
admin-interface = ${HOST}
admin-password = test
smsbox-port = ${box}
smsbox-interface = ${HOST}
sms-resend-freq = 1

group = smsc
smsc = fake
smsc-id = fake
port = ${smsc}
our-host = ${HOST}
denied-prefix = ${BARRED_PREFIX};${OFFLINE_PREFIX}

group = smsc
smsc = fake
smsc-id = offline
port = ${offline}
our-host = ${HOST}
allowed-prefix = ${OFFLINE_PREFIX}

group = smsbox
bearerbox-host = ${HOST}
sendsms-port = ${sendsms}
sendsms-interface = ${HOST}

group = sendsms-user
username = memorial
password = test
max-messages = 30
concatenation = true
`;

const bytesOf = (escaped) =>
  Buffer.from(
    escaped.replaceAll("+", " ").replace(/%(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))),
    "latin1",
  );

/** Debian's Kannel with its fake SMSC, all on loopback. Nothing listens until `start`. */
export async function prepareKannel() {
  const folder = await mkdtemp(join(tmpdir(), "kannel-"));
  const file = join(folder, "kannel.conf");
  const ports = await freePorts(5);
  await writeFile(file, configuration(ports));
  const running = [];
  const parts = [];

  function launch(program, args, ready) {
    const child = spawn(program, args, { cwd: folder, stdio: ["pipe", "ignore", "pipe"] });
    running.push(child);
    const log = [];
    return new Promise((resolve, reject) => {
      child
        .on("error", reject)
        .on("exit", () => reject(new Error(`${program} stopped:\n${log.slice(-20).join("\n")}`)));
      createInterface({ input: child.stderr }).on("line", (line) => {
        log.push(line);
        if (ready.test(line)) resolve(undefined);
        const [, to, header, data] = /Got message \d+: <\S+ (\S+) udh (\S+) (?:data )?(\S+)>$/.exec(line) ?? [];
        if (to) parts.push({ to, place: bytesOf(header).at(-1), data: bytesOf(data) });
      });
    });
  }

  return {
    sendsmsUrl: (password = "test") =>
      `http://${HOST}:${ports[2]}/cgi-bin/sendsms?username=memorial&password=${password}&from=020000000`,

    async start() {
      await launch("/usr/sbin/bearerbox", [file], /Start-up done/);
      await launch(FAKESMSC, ["-H", HOST, "-r", `${ports[3]}`, "-m", "0", "1 2 text none"], /fakesmsc starting/);
      await launch("/usr/sbin/smsbox", [file], /Connected to bearerbox/);
    },

    removeOfflineSmsc: () => fetch(`http://${HOST}:${ports[0]}/remove-smsc?password=test&smsc=offline`),

    /** What a handset would show, once it has joined the parts. */
    textFor(phone) {
      const own = parts.filter(({ to }) => to === phone).sort((a, b) => a.place - b.place);
      return new TextDecoder("utf-16be").decode(Buffer.concat(own.map(({ data }) => data)));
    },

    async close() {
      running.forEach((child) => child.kill("SIGKILL"));
      await rm(folder, { recursive: true, force: true });
    },
  };
}
