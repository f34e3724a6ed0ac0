import { writeFile } from "node:fs/promises";
import { expect, expectAccessible, screenshot, test } from "./support";
import { drawPhoto, pickFiles, recordClip, secondsPlayed } from "./support/media";

const PICK = "사진과 동영상 고르기";
const RENDERING = { timeout: 400_000 };

const photos = (count, options = (_number) => ({})) =>
  Promise.all(Array.from({ length: count }, (_, n) => drawPhoto(test.info().outputPath(`${n}.jpg`), n, options(n))));
const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });
const itemsOf = async ({ hall, family }) => (await family.get(`/halls/${hall.id}/media`)).body.items;
const namesOf = async (funeral) => (await itemsOf(funeral)).map((item) => item.fileName);

test("Acceptance 4: Video rendering", async ({ funeral, openApp }) => {
  test.setTimeout(500_000);
  const { hall, family, admin } = funeral;
  await admin.put("/prices", { video: 100_000, monitor: 0 });
  const files = [...(await photos(20)), await recordClip(test.info().outputPath("clip.mp4"), 45)];
  const page = await openApp(family, `/hall/${hall.id}/video`);
  await expect(button(page, PICK)).toBeVisible();
  await screenshot(page, "video-empty");

  const created = page.waitForResponse(
    (response) => response.url().endsWith("/videos") && response.status() === 201,
    RENDERING,
  );
  await pickFiles(page, PICK, files);
  await expect(page.getByText("영상 길이 2:12 · 100,000원이 장례 비용에 더해집니다")).toBeVisible();
  await button(page, "영상 만들기").click();
  await screenshot(page, "video-uploading");
  expect(await (await created).json()).toMatchObject({ state: "queued", itemIds: { length: 21 } });
  await expect(page.getByText("영상을 만드는 중")).toBeVisible(RENDERING);
  await screenshot(page, "video-rendering");
  await expect(page.getByText("완성", { exact: true })).toBeVisible(RENDERING);
  await screenshot(page, "video-ready");
  await expectAccessible(page);

  await button(page, "추모 영상 재생").click();
  await expect.poll(() => secondsPlayed(page)).toBeGreaterThan(0.5);
  await button(page, "닫기").click();
  await button(page, "부고에 이 영상 넣기").click();
  await expect(page.getByText("부고에 실림")).toBeVisible();
  const saved = page.waitForEvent("download");
  await button(page, "저장하거나 공유하기").click();
  expect((await saved).suggestedFilename()).toMatch(/^故 .+ 님 추모 영상\.mp4$/);

  const items = await itemsOf(funeral);
  expect(items.map((item) => item.fileName)).toEqual(files.map((file) => file.split("/").pop()));
  expect(items[0]).toMatchObject({ width: 2560, height: 1920 });
  expect((await admin.get("/sales")).body.video).toEqual({ count: 1, sum: 100_000 });
  await admin.put("/prices", { video: 0, monitor: 0 });
});

test("Acceptance 5: Video length limit", async ({ funeral, openApp }) => {
  const notMedia = test.info().outputPath("notes.heic");
  await writeFile(notMedia, "not a picture");
  const files = [await recordClip(test.info().outputPath("long.mp4"), 90), ...(await photos(1)), notMedia];
  const page = await openApp(funeral.family, `/hall/${funeral.hall.id}/video`);
  await pickFiles(page, PICK, files);
  await expect(page.getByRole("alert")).toContainText("long.mp4: 동영상은 60초까지만 넣을 수 있습니다.");
  await expect(page.getByRole("alert")).toContainText("notes.heic: 사진이나 동영상 파일이 아닙니다.");
  await expect(button(page, "1번째 사진")).toBeVisible();
  await screenshot(page, "video-refused");
  expect(await namesOf(funeral)).toEqual(["0.jpg"]);
});

test("items are sorted, dragged, moved, captioned and removed, and a relative sees the same set", async ({
  funeral,
  openApp,
  otherDevice,
}) => {
  const path = `/hall/${funeral.hall.id}/video`;
  const page = await openApp(funeral.family, path);
  await pickFiles(page, PICK, await photos(4, (n) => ({ year: 2020 - n })));
  await expect(page.getByTestId("drag-handle")).toHaveCount(4);

  await button(page, "찍은 날짜순").click();
  await expect.poll(() => namesOf(funeral)).toEqual(["3.jpg", "2.jpg", "1.jpg", "0.jpg"]);

  const tile = (place) => button(page, `${place}번째 사진`);
  await tile(1).hover();
  const [from, to] = [await tile(1).boundingBox(), await tile(3).boundingBox()];
  await page.mouse.move(from.x + from.width - 20, from.y + 20);
  await page.mouse.down();
  await page.waitForTimeout(500);
  await page.mouse.move(to.x + to.width - 20, to.y + 20, { steps: 30 });
  await page.waitForTimeout(500);
  await page.mouse.up();
  await expect.poll(() => namesOf(funeral)).toEqual(["2.jpg", "1.jpg", "3.jpg", "0.jpg"]);

  await tile(4).click();
  const caption = page.getByRole("textbox", { name: /자막/ });
  await caption.fill("어머니와 함께 걸었던 그 길을 우리는 오래도록 잊지 못할 것입니다. 고맙습니다.");
  const isCut = (box) => box.scrollWidth > box.clientWidth || box.scrollHeight > box.clientHeight;
  expect(await caption.evaluate(isCut)).toBe(false);
  await caption.fill("첫 손주와\n함께 100%");
  await button(page, "앞 순서로").click();
  await screenshot(page, "video-item");
  await expectAccessible(page);
  await button(page, "저장").click();
  await expect.poll(() => namesOf(funeral)).toEqual(["2.jpg", "1.jpg", "0.jpg", "3.jpg"]);

  await tile(1).click();
  await button(page, "빼기").click();
  await button(page.getByRole("dialog", { name: "이 항목을 뺄까요?" }), "빼기").click();
  const staff = await otherDevice(funeral.admin);
  await staff.goto(`/app${path}`);
  await expect(button(staff, "2번째 사진, 첫 손주와 함께 100%")).toBeVisible();

  await button(page, /배경 음악/).click();
  const heard = page.waitForResponse(/arirang/);
  await button(page, "아리랑 들어 보기").click();
  expect((await heard).ok()).toBe(true);
  await page.getByRole("radio", { name: /아리랑/ }).click();
  await screenshot(page, "video-music");
  await button(page, "선택").click();
  await expect(button(page, /배경 음악.*아리랑/)).toBeVisible();
  await screenshot(page, "video-items");
});

test("a dropped connection loses no upload and no place", async ({ funeral, openApp }) => {
  const page = await openApp(funeral.family, `/hall/${funeral.hall.id}/video`);
  const files = await photos(3);
  await page.route(
    (url) => url.pathname === "/media",
    (route) => route.abort(),
    { times: 1 },
  );
  await pickFiles(page, PICK, files);
  await expect(page.getByText("1개를 올리다가 멈췄습니다")).toBeVisible();
  await expect.poll(() => namesOf(funeral)).toEqual(["1.jpg", "2.jpg"]);

  await page.reload();
  await expect(page.getByText("0.jpg: 올리는 중에 창이 닫혔습니다")).toBeVisible();
  await pickFiles(page, "더 넣기", files);
  await expect(page.getByTestId("drag-handle")).toHaveCount(3);
  await expect.poll(() => namesOf(funeral)).toEqual(["0.jpg", "1.jpg", "2.jpg"]);

  await page.context().setOffline(true);
  await button(page, "더 넣기").click();
  await expect(page.getByRole("alert").getByText("오프라인 상태입니다.")).toBeVisible();
});
