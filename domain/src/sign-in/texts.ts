import { MINUTE_MS, type Language } from "../common";
import { LIMITS } from "../limits";

const MINUTES = LIMITS.signInCodeMs / MINUTE_MS;

/** The code leads the text, so that it shows in a notification and the phone's autofill finds it. */
export function codeMessage(code: string, homeName: string | undefined, language: Language) {
  const from = homeName ? `\n${homeName}` : "";
  return language === "ko"
    ? {
        subject: "추모관 인증번호",
        text: `인증번호 ${code}\n${MINUTES}분간 유효합니다. 남에게 알려주지 마세요.${from}`,
      }
    : {
        subject: "Your Memorial Hall code",
        text: `Your code is ${code}\nValid for ${MINUTES} minutes. Tell nobody.${from}`,
      };
}
