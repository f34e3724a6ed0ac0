import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { ROOT } from "../scripts/lib/project";
import { startBuiltServer } from "../server/test/support/built-server";
import { expect, test as base } from "./support";

const npm = (folder, ...args) => execFileSync("npm", args, { cwd: folder, encoding: "utf8", stdio: "pipe" }).trim();

function pack(folder) {
  const [{ filename }] = JSON.parse(npm(ROOT, "pack", "--json", "--ignore-scripts", "--pack-destination", folder));
  return join(folder, filename);
}

/** Installs `npm pack`'s tarball outside the checkout. A git URL takes minutes, so it is tried only when given. */
function install(folder) {
  const source = process.env.INSTALL_FROM ?? pack(folder);
  npm(folder, "install", "--global", "--prefix", folder, "--prefer-offline", "--no-audit", source);
  return join(folder, "bin/funeral-memorial");
}

const test = base.extend({
  server: [
    async ({}, use) => {
      const folder = mkdtempSync(join(tmpdir(), "설치한 곳 "));
      const server = await startBuiltServer({ cli: install(folder) });
      await use(server);
      await server.close();
      rmSync(folder, { recursive: true });
    },
    { scope: "worker", timeout: 600_000 },
  ],
});

test("The installed server does the main job outside the checkout", async ({ server, funeral, openApp }) => {
  const { hall, family } = funeral;
  const path = `/halls/${hall.id}`;
  const page = await openApp(family);
  await expect(page.getByText("홍길동").first()).toBeVisible();
  const fontStates = () => page.evaluate(() => [...document.fonts].map(({ status }) => status));
  await expect.poll(fontStates).toContain("loaded");
  expect(await fontStates()).not.toContain("error");

  await family.patch(`${path}/notice`, { changes: { mourners: [{ name: "홍상주", relation: "아들" }] } });
  const { publicUrl } = (await family.post(`${path}/notice/publish`)).body;
  await server.nobody.post(`${publicUrl}/condolences`, { kind: "message", name: "조문객", body: "편히 쉬세요" });
  expect((await server.nobody.get(publicUrl)).body).toContain("편히 쉬세요");

  const photo = await sharp({ create: { width: 900, height: 600, channels: 3, background: "gray" } })
    .jpeg()
    .toBuffer();
  const form = new FormData();
  for (const [name, value] of Object.entries({ hallId: hall.id, kind: "photo", order: "0" })) form.set(name, value);
  form.set("file", new Blob([photo]), "photo.jpg");
  const item = (await family.post("/media", form)).body;
  const [music] = (await family.get("/music")).body.items;
  const video = (await family.post("/videos", { hallId: hall.id, itemIds: [item.id], musicId: music.id })).body;
  await expect
    .poll(async () => (await family.get(`/videos/${video.id}`)).body, { timeout: 90_000 })
    .toMatchObject({ state: "ready" });

  const [gift] = (await family.get("/gift-items")).body.items;
  const [template] = (await family.get("/card-templates")).body.items;
  const thanks = {
    templateId: template.id,
    greeting: "감사합니다",
    itemId: gift.id,
    recipients: [{ phone: "01055556666" }],
  };
  expect((await family.post(`${path}/gift-batches`, thanks)).status).toBe(201);
  for (const url of [music.url, gift.imageUrl, `${path}/export?format=pdf`, `${path}/export?format=zip`])
    expect((await family.get(url)).status, url).toBe(200);
});
