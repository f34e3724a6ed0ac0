import { z } from "zod";
import { because } from "./validation";
import type { Language } from "./wording";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Korea keeps no summer time, so a fixed offset is exact and needs no time-zone data on the phone.
const SEOUL_OFFSET_MS = 9 * HOUR_MS;

const WEEKDAYS = {
  ko: ["일", "월", "화", "수", "목", "금", "토"],
  en: ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"],
};
const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];

type Instant = Date | string | number;

const [FIRST_DAY, LAST_DAY] = ["1880-01-01", "2199-12-31"];

/** The nearest day that the product deals in, for a range that ends in a year such as 9999. */
export const nearestDay = (day: string): string => (day < FIRST_DAY ? FIRST_DAY : day > LAST_DAY ? LAST_DAY : day);

/** A calendar day in Seoul, as YYYY-MM-DD. */
export const daySchema = z.iso
  .date()
  .refine((day) => day === nearestDay(day), because({ ko: "연도를 확인해 주세요.", en: "Check the year." }));

/** An instant in an answer, in ISO 8601. */
export const instantSchema = z.string().meta({ format: "date-time" });

const seoulClockFace = (instant: Instant) => new Date(new Date(instant).getTime() + SEOUL_OFFSET_MS).toISOString();

export const seoulDay = (instant: Instant): string => seoulClockFace(instant).slice(0, 10);

/** The time of day in Seoul, as HH:mm. */
export const seoulTime = (instant: Instant): string => seoulClockFace(instant).slice(11, 16);

export const seoulInstant = (day: string, time = "00:00"): Date => new Date(`${day}T${time}:00+09:00`);

export const addDays = (day: string, days: number): string => seoulDay(seoulInstant(day).getTime() + days * DAY_MS);

/** "2027년 1월 6일 (수)" or "Wed, Jan 6, 2027". */
export function formatDay(day: string, language: Language = "ko", { withYear = true } = {}): string {
  const date = new Date(`${day}T00:00:00Z`);
  const [year, month, dayOfMonth] = [date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()];
  const weekday = WEEKDAYS[language][date.getUTCDay()];
  return language === "ko"
    ? `${withYear ? `${year}년 ` : ""}${month + 1}월 ${dayOfMonth}일 (${weekday})`
    : `${weekday}, ${MONTHS[month]} ${dayOfMonth}${withYear ? `, ${year}` : ""}`;
}

/** "오전 7시 30분" or "7:30 AM", from HH:mm. */
export function formatTime(time: string, language: Language = "ko"): string {
  const [hours, minutes] = [Number(time.slice(0, 2)), time.slice(3, 5)];
  const onTheDial = hours % 12 || 12;
  if (language === "en") return `${onTheDial}:${minutes} ${hours < 12 ? "AM" : "PM"}`;
  return `${hours < 12 ? "오전" : "오후"} ${onTheDial}시${minutes === "00" ? "" : ` ${Number(minutes)}분`}`;
}

export function formatInstant(instant: Instant, language: Language = "ko", { withYear = false } = {}): string {
  return `${formatDay(seoulDay(instant), language, { withYear })} ${formatTime(seoulTime(instant), language)}`;
}
