import { invalidFields, Refusal, type Wording } from "../common";

/** A wait, rounded up: "15분", "3 hours". */
export function describeWait(seconds: number): Wording {
  const minutes = Math.ceil(seconds / 60);
  const hours = Math.ceil(minutes / 60);
  if (minutes <= 90) return { ko: `${minutes}분`, en: minutes === 1 ? "1 minute" : `${minutes} minutes` };
  const days = Math.ceil(hours / 24);
  return hours <= 48 ? { ko: `${hours}시간`, en: `${hours} hours` } : { ko: `${days}일`, en: `${days} days` };
}

export const wrongCode = (triesLeft: number) =>
  new Refusal(400, "wrong_code", {
    ko: `인증번호가 맞지 않습니다. ${triesLeft}번 더 입력할 수 있습니다.`,
    en: `That code isn't right. ${triesLeft === 1 ? "1 try is" : `${triesLeft} tries are`} left.`,
  });

function lockWording(seconds: number): Wording {
  const wait = describeWait(seconds);
  return {
    ko: `인증번호를 여러 번 잘못 입력해 잠겼습니다. ${wait.ko} 뒤에 다시 시도해 주세요.`,
    en: `Sign-in is locked after too many wrong codes. Try again in ${wait.en}.`,
  };
}

/** The wrong try that starts a lock. */
export const lastWrongCode = (retryAfterSeconds: number) =>
  new Refusal(400, "wrong_code", lockWording(retryAfterSeconds), { retryAfterSeconds });

export const signInLocked = (retryAfterSeconds: number) =>
  new Refusal(429, "sign_in_locked", lockWording(retryAfterSeconds), { retryAfterSeconds });

export const codeExpired = () =>
  new Refusal(400, "code_expired", {
    ko: "인증번호의 유효 시간이 지났습니다. 새 인증번호를 받아 주세요.",
    en: "That code has expired. Ask for a new one.",
  });

export function tooManyCodes(retryAfterSeconds: number) {
  const wait = describeWait(retryAfterSeconds);
  const wording = {
    ko: `인증번호를 너무 자주 요청했습니다. ${wait.ko} 뒤에 다시 요청해 주세요.`,
    en: `Too many codes were asked for. Ask again in ${wait.en}.`,
  };
  return new Refusal(429, "too_often", wording, { retryAfterSeconds });
}

export const emailUnavailable = (field: string) =>
  invalidFields({
    [field]: {
      ko: "이 장례식장은 이메일 로그인을 제공하지 않습니다. 휴대전화 번호를 이용해 주세요.",
      en: "This funeral home offers no e-mail sign-in. Use your mobile number.",
    },
  });

export const emailTaken = () =>
  new Refusal(409, "email_taken", {
    ko: "다른 계정에 등록된 이메일 주소입니다.",
    en: "Another account already has this e-mail address.",
  });
