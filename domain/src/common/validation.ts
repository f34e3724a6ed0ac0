import type { z } from "zod";
import { Refusal } from "./refusal";
import type { Wording } from "./wording";

const MOST_FIELDS_REPORTED = 20;
const MOST_QUOTED = 200;

/** Gives a zod check its reason: `.refine(isValid, because({ ko, en }))`. */
export const because = (wording: Wording) => ({ params: { wording } });

export const REQUIRED: Wording = { ko: "입력해 주세요.", en: "This is required." };
const NOT_A_DAY: Wording = {
  ko: "달력에 있는 날짜를 2027-01-06처럼 입력해 주세요.",
  en: "Enter a real date, written like 2027-01-06.",
};

/** The reason for a failed check, for the form and the server alike. */
export function explainIssue(issue: z.core.$ZodIssue): Wording {
  if (issue.code === "custom" && issue.params?.wording) return issue.params.wording as Wording;
  if (issue.code === "too_big") {
    return issue.origin === "array"
      ? { ko: `${issue.maximum}개까지만 넣을 수 있습니다.`, en: `No more than ${issue.maximum} are allowed.` }
      : { ko: `${issue.maximum} 이하여야 합니다.`, en: `This must be at most ${issue.maximum}.` };
  }
  if (issue.code === "too_small") {
    if (issue.origin === "string" && issue.minimum === 1) return REQUIRED;
    return issue.origin === "array"
      ? { ko: `${issue.minimum}개 이상 넣어 주세요.`, en: `Add at least ${issue.minimum}.` }
      : { ko: `${issue.minimum} 이상이어야 합니다.`, en: `This must be at least ${issue.minimum}.` };
  }
  if (issue.code === "invalid_type" && issue.message.endsWith("received undefined")) return REQUIRED;
  if (issue.code === "invalid_value") {
    const choices = issue.values.map(String).join(", ");
    return { ko: `다음 중에서 골라 주세요: ${choices}`, en: `Choose one of: ${choices}` };
  }
  if (issue.code === "unrecognized_keys") {
    return {
      ko: `알 수 없는 항목입니다: ${issue.keys.join(", ").slice(0, MOST_QUOTED)}`,
      en: issue.message.slice(0, MOST_QUOTED),
    };
  }
  if (issue.code === "invalid_format" && issue.format === "date") return NOT_A_DAY;
  return { ko: "형식이 올바르지 않습니다.", en: issue.message };
}

/** The first reason for each field, by its dotted path. */
export function explainFields(error: z.ZodError): Record<string, Wording> {
  const reasons = new Map<string, Wording>();
  for (const issue of error.issues.slice(0, MOST_FIELDS_REPORTED)) {
    const path = issue.path.join(".") || "body";
    if (!reasons.has(path)) reasons.set(path, explainIssue(issue));
  }
  return Object.fromEntries(reasons);
}

export function invalidFields(fields: Record<string, Wording>): Refusal {
  const [path, reason] = Object.entries(fields)[0] ?? ["body", REQUIRED];
  const wording = { ko: `입력한 내용을 확인해 주세요. ${reason.ko}`, en: `Check "${path}". ${reason.en}` };
  return new Refusal(400, "invalid_input", wording, { fields });
}

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw invalidFields(explainFields(result.error));
  return result.data;
}

/** Reads a URL's query. A blank value, as in `?status=&cursor=`, is one that was left out. */
export function parseQuery<Schema extends z.ZodType>(schema: Schema, query: unknown): z.output<Schema> {
  const given = Object.entries(query ?? {}).filter(([, value]) => value !== "");
  return parseOrRefuse(schema, Object.fromEntries(given));
}
