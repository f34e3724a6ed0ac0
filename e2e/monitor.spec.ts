import { expect, expectAccessible, screenshot, test } from "./support";
import { drawPhoto, pickFiles, recordClip, secondsPlayed } from "./support/media";

const TV = { viewport: { width: 1920, height: 1080 }, hasTouch: false };
const WORDS = "늘 따뜻하게 맞아 주시던 모습을 오래도록 기억하겠습니다. 부디 편히 쉬십시오.";

async function publishNotice({ hall, family }) {
  await family.patch(`/halls/${hall.id}/notice`, { changes: { mourners: [{ name: "홍철수", relation: "아들" }] } });
  return (await family.post(`/halls/${hall.id}/notice/publish`)).body.publicUrl;
}

async function pairDisplay(tv, pairCode) {
  await tv.goto("/display");
  await tv.getByLabel("연결 코드").fill(pairCode);
  await tv.getByRole("button", { name: "연결", exact: true }).click();
  await expect(tv.getByRole("heading", { name: "故 홍길동 님" })).toBeVisible();
}

const newCode = async ({ hall, admin }) => (await admin.post(`/halls/${hall.id}/displays`)).body.pairCode;

test("Acceptance 6: Messages on the monitor", async ({ funeral, openApp, otherDevice }) => {
  const { hall, admin, family } = funeral;
  const noticeUrl = await publishNotice(funeral);
  const control = await openApp(admin, `/hall/${hall.id}/monitor`);
  await control.getByRole("button", { name: "연결 코드 받기" }).click();
  const spoken = await control.getByRole("img", { name: /^연결 코드: / }).getAttribute("aria-label");
  await screenshot(control, "monitor-pairing");
  const tv = await otherDevice(undefined, TV);
  await pairDisplay(tv, spoken.split(": ")[1]);
  await expect(control.getByText("연결됨")).toBeVisible();
  const records = await otherDevice(family);
  await records.goto(`/app/hall/${hall.id}/condolences`);

  const guest = await otherDevice();
  await guest.goto(noticeUrl);
  await guest.locator("[name=name]").fill("이영희");
  await guest.locator("[name=body]").fill(WORDS);
  await guest.locator("[name=name]").press("Enter");
  await expect(records.getByText(WORDS)).toBeVisible();
  await expect(tv.getByText(WORDS)).toBeVisible();
  await expect(tv.getByAltText("부고 QR 코드")).toBeVisible();
  await screenshot(tv, "display");
  await expectAccessible(tv);
  await expectAccessible(control);

  await control.getByRole("button", { name: "이영희 님의 메시지 숨기기" }).click();
  await expect(tv.getByText(WORDS)).toBeHidden({ timeout: 5000 });
});

test("the display plays footage, survives a reload and a lost server, and goes blank", async ({
  server,
  funeral,
  openApp,
  otherDevice,
}) => {
  const { hall, admin } = funeral;
  const noticeUrl = await publishNotice(funeral);
  await server.nobody.post(`${noticeUrl}/condolences`, {
    kind: "message",
    name: "<b>이영희</b>",
    relation: "이웃",
    body: `${WORDS} `.repeat(4),
  });
  const tv = await otherDevice(undefined, TV);
  // With no stream, all of this rests on polling.
  await tv.route("**/display/events", (route) => route.abort());
  await pairDisplay(tv, await newCode(funeral));

  const control = await openApp(admin, `/hall/${hall.id}/monitor`);
  const footage = [
    await recordClip(test.info().outputPath("clip.mp4"), 4),
    await drawPhoto(test.info().outputPath("photo.jpg"), 0),
  ];
  await pickFiles(control, "현장 사진·영상 올리기", footage);
  await expect.poll(() => secondsPlayed(tv), { timeout: 60_000 }).toBeGreaterThan(0.5);
  await expect(tv.getByAltText("현장 사진")).toBeVisible();
  await screenshot(tv, "display-footage");
  await screenshot(control, "monitor-queue");

  await tv.reload();
  const writer = tv.getByText("<b>이영희</b> 님 · 이웃");
  await expect(writer).toBeVisible();
  await tv.context().setOffline(true);
  await expect(writer).toBeHidden();
  await tv.context().setOffline(false);
  await expect(writer).toBeVisible();

  await admin.patch(`/halls/${hall.id}`, { status: "closed" });
  await expect(tv.getByRole("heading")).toBeHidden();
  await control.getByRole("button", { name: "연결 끊기" }).click();
  await control.getByRole("dialog").getByRole("button", { name: "연결 끊기" }).click();
  await expect(tv.getByLabel("연결 코드")).toBeVisible();
  await screenshot(tv, "display-pairing");
  await expectAccessible(tv);
});
