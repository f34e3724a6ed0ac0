import { Refusal } from "../common";
import { LIMITS } from "../limits";

export const chiefStays = () =>
  new Refusal(409, "chief_stays", {
    ko: "대표 상주의 접근은 해제할 수 없습니다. 장례식장 직원이 대표 상주의 번호를 바꿀 수 있습니다.",
    en: "The chief mourner can't be removed. The hall's admin can change the chief mourner's number.",
  });

export const inChargeStays = () =>
  new Refusal(409, "in_charge_stays", {
    ko: "담당 직원은 먼저 다른 직원에게 담당을 넘겨야 합니다.",
    en: "The admin in charge must hand the hall over first.",
  });

export const notInCharge = () =>
  new Refusal(403, "forbidden", {
    ko: "이 추모관의 담당 직원만 할 수 있습니다.",
    en: "Only the admin in charge of this hall can do this.",
  });

export const familyFull = () =>
  new Refusal(409, "family_full", {
    ko: `가족은 ${LIMITS.familyMembers}명까지 초대할 수 있습니다.`,
    en: `A hall takes up to ${LIMITS.familyMembers} family members.`,
  });
