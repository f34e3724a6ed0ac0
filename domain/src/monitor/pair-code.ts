import { z } from "zod";
import { MINUTE_MS, normalised, Refusal } from "../common";

/** Without the look-alikes 0 O Q D, 1 I L, 2 Z, 5 S, 6 G, 8 B and U V. */
export const PAIR_CODE_ALPHABET = "ACEFHJKMNPRTWXY3479";
export const PAIR_CODE_LENGTH = 6;
export const PAIR_CODE_MS = 10 * MINUTE_MS;

export const makePairCode = (randomBelow: (bound: number) => number): string =>
  Array.from({ length: PAIR_CODE_LENGTH }, () => PAIR_CODE_ALPHABET[randomBelow(PAIR_CODE_ALPHABET.length)]).join("");

/** As typed with a TV's remote: in any case, with spaces or hyphens. */
export const pairCodeSchema = z
  .string()
  .max(40)
  .overwrite((typed) =>
    normalised(typed, "NFKC")
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, ""),
  );

export const wrongPairCode = () =>
  new Refusal(400, "wrong_pair_code", {
    ko: "연결 코드가 맞지 않거나 시간이 지났습니다. 앱의 모니터 관리에서 새 코드를 받아 주세요.",
    en: "This pairing code is wrong or has expired. Get a new one in Monitor Control.",
  });
