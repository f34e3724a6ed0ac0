import { mkdirSync, readdirSync } from "node:fs";
import { expect, test } from "vitest";
import { packagePath } from "../../src/lib/package-path";
import { createClient } from "../support";
import { scratchForThisFile } from "./scratch";

const scratch = scratchForThisFile();

test(
  "the demo opens a filled hall, prints sign-in codes, and leaves nothing behind",
  { timeout: 300_000 },
  async () => {
    const TMPDIR = scratch.path("temporary");
    mkdirSync(TMPDIR);
    // Settings meant for a real installation must not reach the demo.
    const settings = { TMPDIR, NODE_OPTIONS: "--import tsx", DATABASE_URL: "postgres://127.0.0.1:1/real" };
    const demo = scratch.start([], settings, packagePath("scripts/demo/index.ts"));
    const [, url, identifier, noticeUrl] = await demo.printed(/(http\S+)\/app\/\s+as family\s+(\S+)[^]*Notice\s+(\S+)/);

    const nobody = createClient(url);
    await nobody.post("/auth/code", { identifier });
    const [, code] = await demo.printed(/인증번호 (\d{6})/);
    const family = createClient(url, (await nobody.post("/auth/verify", { identifier, code })).body.token);
    const [hall] = (await family.get("/halls")).body.items;
    const orders = (await family.get(`/halls/${hall.id}/orders`)).body.items;
    expect(orders.map(({ status }) => status)).toEqual(expect.arrayContaining(["address_pending", "delivered"]));
    expect((await nobody.get(noticeUrl)).body).toContain("<video");

    expect((await demo.stop("SIGINT")).code).toBe(0);
    expect(readdirSync(TMPDIR).filter((name) => name.startsWith("memorial-"))).toEqual([]);
  },
);
