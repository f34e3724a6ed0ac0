import { formatPhone } from "@memorial/domain";
import { startBuiltServer } from "../server/test/support/built-server";
import { codeSentTo } from "../server/test/support/codes";
import { expect, newPhone, test as base } from "./support";
import { button } from "./support/looking";
import { drawPhoto, pickFiles, recordClip, secondsPlayed } from "./support/media";

const RENDERING = { timeout: 240_000 };
const COMFORT = "늘 따뜻하게 맞아 주시던 모습을 기억하겠습니다.";

const test = base.extend({
  /** A server that nobody has set up yet. */
  async fresh({}, use) {
    const server = await startBuiltServer();
    await use(server);
    await server.close();
  },
});

const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const dockTo = (page, name) => page.getByRole("tab", { name, exact: true }).tap();

/** Waits for a text with such a link, and follows it as a phone would. */
async function openTextedLink(page, server, phone, path) {
  const link = () =>
    server
      .outbox(phone)
      .flatMap(({ text }) => text.match(/http\S+/g) ?? [])
      .find((url) => url.includes(path));
  await expect.poll(link).toBeDefined();
  await page.goto(link());
}

test("a newcomer carries a funeral from set-up to the first gift", async ({ fresh, page: family, otherDevice }) => {
  test.setTimeout(420_000);
  const [chiefPhone, guestPhone] = [newPhone(), newPhone()];
  const [office, guest] = [await otherDevice(), await otherDevice()];
  const file = (name) => test.info().outputPath(name);

  await test.step("staff set up the funeral home and open a hall", async () => {
    await office.goto(/http\S+\/app\/setup\S+/.exec(fresh.output())[0]);
    await office.getByLabel("장례식장 이름").fill("예시장례식장");
    await office.getByLabel("주소").fill("가상시 예시로 1");
    await office.getByLabel("대표 전화").fill("02-000-0000");
    await office.getByLabel("관리자 이름").fill("오실장");
    await office.getByLabel("관리자 휴대전화 번호").fill(newPhone());
    await button(office, "시작하기").tap();

    await button(office, "새 추모관").tap();
    await office.getByLabel("고인 성함").fill("홍길순");
    await office.getByLabel("빈소", { exact: true }).fill("매화실");
    await office.getByLabel("대표 상주 휴대전화 번호").fill(formatPhone(chiefPhone));
    await button(office, "저장").tap();
    await button(office, "만들고 초대").tap();
    await expect(office.getByTestId("hall-card")).toHaveText(/故 홍길순.*진행 중/);
    await office.close();
  });

  await test.step("the family follows its invitation and signs in", async () => {
    await openTextedLink(family, fresh, chiefPhone, "/app/");
    await family.getByLabel("휴대전화 번호 또는 이메일").fill(formatPhone(chiefPhone));
    const code = await codeSentTo(fresh, chiefPhone, () => button(family, "인증번호 받기").tap());
    await field(family, "인증번호").fill(code);
  });

  await test.step("it writes and publishes the notice", async () => {
    await button(family, "부고 작성하기").tap();
    await pickFiles(family, "사진 고르기", await drawPhoto(file("portrait.jpg"), 4));
    await button(family, "저장").tap();
    await expect(button(family, "사진 바꾸기")).toBeVisible();

    await button(family, "상주 추가").tap();
    await family.getByRole("radio", { name: "아들", exact: true }).tap();
    await field(family, "성함").fill("김상주");
    await button(family, "저장").tap();

    await button(family, "계좌 추가").tap();
    await field(family, "계좌번호").fill("국민 000000-00-000001 김상주");
    await button(family, "다음").tap();
    await button(family, "맞습니다, 저장").tap();

    await field(family, "조문객께 드리는 말씀").fill("어머니의 마지막 길을 함께해 주시면 감사하겠습니다.");
    await button(family, "게시하기").tap();
    await button(family, "확인하고 게시").tap();
    await expect(family.getByTestId("public-link")).toBeVisible();
  });

  await test.step("it sends the notice", async () => {
    await button(family, "부고 보내기").tap();
    await button(family, "직접 입력").tap();
    await family.getByRole("textbox", { name: "휴대전화 번호" }).fill(formatPhone(guestPhone));
    await button(family, "추가").tap();
    await button(family, "1명에게 보내기").tap();
    await button(family, "보내기").tap();
    await expect(family.getByTestId("send-result")).toContainText("보냄");
    await button(family, "뒤로").tap();
  });

  await test.step("it makes the video and sets it on the notice", async () => {
    await dockTo(family, "홈");
    await button(family, "추모 영상 만들기").tap();
    const photos = await Promise.all([0, 1, 2].map((number) => drawPhoto(file(`${number}.jpg`), number)));
    await pickFiles(family, "사진과 동영상 고르기", [...photos, await recordClip(file("clip.mp4"), 3)]);
    await expect(family.getByTestId("drag-handle")).toHaveCount(4);
    await button(family, "영상 만들기").tap();
    await button(family, "추모 영상 재생").tap(RENDERING);
    await expect.poll(() => secondsPlayed(family)).toBeGreaterThan(0.5);
    await button(family, "닫기").tap();
    await button(family, "부고에 이 영상 넣기").tap();
    await expect(family.getByText("부고에 실림")).toBeVisible();
  });

  await test.step("a guest reads the notice and plays the video", async () => {
    await openTextedLink(guest, fresh, guestPhone, "/n/");
    await expect(guest.getByRole("main")).toContainText("어머니의 마지막 길");
    await expect(guest.getByRole("main")).toContainText(/국민은행/);
    await expect(guest.getByRole("img", { name: "영정" })).toHaveJSProperty("naturalWidth", 720);
    // The play button is the browser's own, and has no name to find it by.
    await guest.locator("video").press("Space");
    await expect.poll(() => secondsPlayed(guest)).toBeGreaterThan(0.5);
    await guest.locator("video").press("Space");
  });

  await test.step("the guest's message reaches Condolences without a refresh", async () => {
    await dockTo(family, "조문");
    await expect(family.getByText("아직 추모 글이 없습니다")).toBeVisible();
    await guest.getByLabel("성함").fill("이조문");
    await guest.getByLabel("전하실 말씀").fill(COMFORT);
    await guest.getByText("연락처 남기기").tap();
    await guest.getByLabel("휴대전화 번호").fill(formatPhone(guestPhone));
    await guest.getByLabel("개인정보 수집과 이용에 동의합니다").tap();
    await button(guest, "마음 전하기").tap();
    await expect(guest.getByText("글을 남겼습니다.")).toBeVisible();
    await expect(family.getByTestId("condolence")).toContainText(COMFORT);
  });

  await test.step("the family thanks the guest with a gift", async () => {
    await family.getByRole("checkbox", { name: /이조문/ }).tap();
    await button(family, "답례 보내기").tap();
    await expect(family.getByTestId("recipient")).toHaveText([/이조문/]);
    await family.getByRole("radio", { name: /녹차 세트/ }).tap();
    await button(family, "확인하고 보내기").tap();
    await button(family, "보내기").tap();
    await expect(family.getByTestId("order")).toHaveText([/이조문.*주소 대기/]);
  });

  await test.step("the guest gives an address, and the tracker shows the order", async () => {
    await openTextedLink(guest, fresh, guestPhone, "/g/");
    await guest.getByLabel("받으실 분 성함").fill("이조문");
    await guest.getByLabel("우편번호").fill("01234");
    await guest.getByLabel(/^주소/).fill("가상시 예시로 77");
    await guest.getByRole("checkbox").tap();
    await button(guest, "이 주소로 받기").tap();
    await expect(guest.getByText("주소를 잘 받았습니다.")).toBeVisible();
    await expect(family.getByTestId("order")).toHaveText([/이조문.*주문 완료/]);
  });
});
