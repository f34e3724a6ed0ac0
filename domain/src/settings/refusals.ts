import { Refusal } from "../common";

export const setupLinkWrong = () =>
  new Refusal(403, "setup_link_wrong", {
    ko: "설정 링크가 올바르지 않습니다. 서버를 시작할 때 표시된 링크 전체를 열어 주세요.",
    en: "This set-up link isn't right. Open the whole link that the server printed when it started.",
  });

export const alreadySetUp = () =>
  new Refusal(409, "already_set_up", {
    ko: "이미 설정을 마친 서버입니다. 관리자 번호로 로그인해 주세요.",
    en: "This server is already set up. Sign in with an admin's number.",
  });

export const notStaffManager = () =>
  new Refusal(403, "forbidden", {
    ko: "직원 관리 권한이 있는 관리자만 할 수 있습니다.",
    en: "Only an admin who manages staff can do this.",
  });

export const ownStaffRights = () =>
  new Refusal(409, "own_rights", {
    ko: "자신의 권한은 바꿀 수 없습니다. 다른 직원에게 직원 관리 권한을 준 뒤 부탁해 주세요.",
    en: "You can't change your own rights. Let a colleague manage staff, and ask them.",
  });

export const colleagueStillActive = () =>
  new Refusal(409, "colleague_active", {
    ko: "근무 중인 직원의 추모관은 그 직원만 넘길 수 있습니다.",
    en: "A colleague who is still active hands over their own halls.",
  });
