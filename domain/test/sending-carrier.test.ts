import fc from "fast-check";
import { expect, test } from "vitest";
import { carrierText } from "../src";
import table from "../src/sending/euc-kr.json";

const codes = Array.from({ length: 94 }, (_, index) => 0xa1 + index);
const everyPair = Uint8Array.from(codes.flatMap((lead) => codes.flatMap((trail) => [lead, trail])));
const decodable = new Set(new TextDecoder("euc-kr").decode(everyPair));

test("the table holds EUC-KR's characters and no others", () => {
  expect([...table.join("")].filter((character) => !decodable.has(character))).toEqual([]);
  expect(table.join("").match(/[가-힣]/g)).toHaveLength(2350);
});

test("Hangul and Hanja take two bytes, up to 2,000", () => {
  expect(carrierText("故 홍길동\nA")).toEqual({ text: "故 홍길동\nA", bytes: 11, fits: true, changes: [] });
  expect(carrierText("가".repeat(1000)).fits).toBe(true);
  expect(carrierText(`${"가".repeat(1000)}.`).fits).toBe(false);
});

test("punctuation takes its look-alike, and decomposed Hangul is composed", () => {
  expect(carrierText(`${"감사".normalize("NFD")}\u00a0— ₩5`)).toMatchObject({ text: "감사 - ￦5", changes: [] });
});

test("no letter of a name vanishes, and each change is reported", () => {
  expect(carrierText("김똠 쌰 Nguyễn 𠮷 🙏🏻")).toMatchObject({
    text: "김또ㅁ ㅆㅑ Nguyen □",
    changes: [
      { from: "똠", to: "또ㅁ" },
      { from: "쌰", to: "ㅆㅑ" },
      { from: "ễ", to: "e" },
      { from: "𠮷", to: "□" },
      { from: "🙏🏻", to: "" },
    ],
  });
});

test("any text comes out in EUC-KR, and a second pass changes nothing", () => {
  const property = fc.property(
    fc.oneof(fc.string({ unit: "grapheme" }), fc.stringMatching(/^[가-힣 ]*$/)),
    (written) => {
      const { text } = carrierText(written);
      expect([...text].filter((character) => character > "~" && !decodable.has(character))).toEqual([]);
      expect(carrierText(text)).toMatchObject({ text, changes: [] });
    },
  );
  fc.assert(property, { seed: 20270106, numRuns: 300 });
});
