import { expect, test } from "vitest";
import { refusalForFile, runningSeconds, sortByDateTaken } from "../src";

test("a clip's length counts as the phone shows it", () => {
  expect(refusalForFile({ seconds: 60.02 })).toBeNull();
  expect(refusalForFile({ seconds: 61 })?.code).toBe("video_too_long");
  expect(refusalForFile({ bytes: 501 * 1024 * 1024 })?.status).toBe(413);
});

test("twenty photos and a 45 s clip run for 132 s with their cards", () => {
  expect(runningSeconds([...Array(20).fill({ durationSec: null }), { durationSec: 45 }])).toBe(132);
});

test("items without a date keep their order, after the dated ones", () => {
  const items = [
    { id: "a" },
    { id: "b", takenAt: "2001-01-01T00:00:00Z" },
    { id: "c" },
    { id: "d", takenAt: "1975-01-01T00:00:00Z" },
  ];
  expect(sortByDateTaken(items).map(({ id }) => id)).toEqual(["d", "b", "a", "c"]);
});
