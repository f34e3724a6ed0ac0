import { expect, expectAccessible, test } from "./support";

const dockItem = (page, name) => page.getByRole("navigation").getByRole("tab", { name, exact: true });

test("a stranger is sent to sign in", async ({ page, funeral }) => {
  await page.goto(`/app/hall/${funeral.hall.id}/notice`);
  await expect(page).toHaveURL("/app/sign-in");
});

test("a family lands on its hall, moves by the dock and keeps its place over a reload", async ({
  funeral,
  openApp,
}) => {
  const page = await openApp(funeral.family);
  const home = `/app/hall/${funeral.hall.id}`;
  await expect(page).toHaveURL(home);
  await dockItem(page, "영상").click();
  await expect(page).toHaveURL(`${home}/video`);
  await page.reload();
  await expect(dockItem(page, "영상")).toHaveAttribute("aria-selected", "true");
  await dockItem(page, "홈").click();
  await expect(page).toHaveURL(home);
  await expectAccessible(page);
});

test("a family is turned away from the staff's screens", async ({ funeral, openApp }) => {
  const home = `/hall/${funeral.hall.id}`;
  for (const path of ["/halls", "/halls/new", "/sales", `${home}/monitor`]) {
    await expect(await openApp(funeral.family, path)).toHaveURL(`/app${home}`);
  }
});

test("Back works on a screen opened by its link", async ({ funeral, openApp }) => {
  const page = await openApp(funeral.admin, `/hall/${funeral.hall.id}/deliveries`);
  // Until the hall has loaded, Back leads out of it.
  await expect(page.getByRole("heading", { name: "배송 현황", level: 1 })).toBeVisible();
  await page.getByRole("button", { name: "뒤로" }).click();
  await expect(page).toHaveURL(`/app/hall/${funeral.hall.id}`);
  await page.getByRole("button", { name: "뒤로" }).click();
  await expect(page).toHaveURL("/app/halls");
  await dockItem(page, "설정").click();
  await expect(page).toHaveURL("/app/settings");
});

test("someone else's hall can't be opened", async ({ server, funeral, openApp }) => {
  const other = await server.newHall();
  const page = await openApp(funeral.admin, `/hall/${other.hall.id}`);
  await expect(page.getByText("이 추모관을 열 수 없습니다")).toBeVisible();
  await page.getByRole("button", { name: "처음으로" }).click();
  await expect(page).toHaveURL("/app/halls");
});

test("a cold start with no network opens the cached hall", async ({ context, funeral, openApp }) => {
  const page = await openApp(funeral.family);
  await expect(dockItem(page, "홈")).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction((name) => JSON.stringify(localStorage).includes(name), funeral.hall.deceasedName);
  await page.close();

  await context.setOffline(true);
  const reopened = await context.newPage();
  await reopened.goto("/app/");
  await expect(reopened.getByText(funeral.hall.deceasedName).first()).toBeVisible();
  await expect(reopened.getByTestId("offline-banner")).toContainText("오프라인 상태입니다.");
  await context.setOffline(false);
  await expect(reopened.getByTestId("offline-banner")).toBeHidden();
});

test("a change by staff shows by polling when the stream can't be had", async ({ page, funeral, openApp }) => {
  let refusedStreams = 0;
  await page.route("**/events", (route) => {
    refusedStreams++;
    return route.abort();
  });
  await openApp(funeral.family);
  await expect(dockItem(page, "홈")).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await funeral.admin.patch(`/halls/${funeral.hall.id}`, { status: "archived" });
  await expect(page.getByText("보관된 추모관입니다.")).toBeVisible();
  await expect.poll(() => refusedStreams).toBeGreaterThan(1);
});

test("a guest's message raises an alert, and a tap opens Condolences", async ({ page, server, funeral, openApp }) => {
  const hall = `/halls/${funeral.hall.id}`;
  await funeral.family.patch(`${hall}/notice`, { changes: { mourners: [{ name: "홍상주", relation: "아들" }] } });
  const { body: notice } = await funeral.family.post(`${hall}/notice/publish`);
  await Promise.all([
    page.waitForResponse(/\/me\/alerts/),
    openApp(funeral.family, `/hall/${funeral.hall.id}/members`),
  ]);
  await server.nobody.post(`/n/${notice.publicSlug}/condolences`, {
    kind: "message",
    name: "김조문",
    body: "삼가 고인의 명복을 빕니다.",
  });
  await page.getByTestId("toast").getByRole("button", { name: "보기" }).click();
  await expect(page).toHaveURL(`/app/hall/${funeral.hall.id}/condolences`);
});

test("an admin hears of another hall, and a tap opens it", async ({ page, server, funeral, openApp }) => {
  const other = await server.newHall({ deceasedName: "성춘향", room: "2호실" }, funeral.admin);
  const hall = `/halls/${other.hall.id}`;
  await other.family.patch(`${hall}/notice`, { changes: { mourners: [{ name: "성상주", relation: "딸" }] } });
  const { body: notice } = await other.family.post(`${hall}/notice/publish`);
  await Promise.all([page.waitForResponse(/\/me\/alerts/), openApp(funeral.admin, `/hall/${funeral.hall.id}`)]);
  await server.nobody.post(`/n/${notice.publicSlug}/condolences`, {
    kind: "message",
    name: "김조문",
    body: "애도합니다.",
  });
  await expect(page.getByTestId("toast")).toContainText("故 성춘향 · 2호실");
  await page.getByTestId("toast").getByRole("button", { name: "보기" }).click();
  await expect(page).toHaveURL(`/app/hall/${other.hall.id}/condolences`);
  await expect(page.getByText("애도합니다.")).toBeVisible();
});
