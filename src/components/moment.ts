import { formatDay, formatTime, seoulDay, type Language } from "@memorial/domain";
import type { FieldProps } from "./FieldFrame";

export interface MomentFieldProps extends FieldProps {
  mode: "date" | "time";
  /** YYYY-MM-DD or HH:mm; empty when unset. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** The first and last day on offer. */
  min?: string;
  max?: string;
  disabled?: boolean;
}

const WHOLE_VALUE = { date: /^[12]\d{3}-\d\d-\d\d$/, time: /^\d\d:\d\d/ };

/** Short enough for half a line: this year goes without saying, and a time takes its icon's room. */
export function describeMoment({ mode, value }: Pick<MomentFieldProps, "mode" | "value">, language: Language) {
  const icon = mode === "date" ? ("calendar-outline" as const) : ("time-outline" as const);
  if (!value || !WHOLE_VALUE[mode].test(value)) return { words: value, icon };
  if (mode === "time") return { words: formatTime(value, language), icon: null };
  const withYear = value.slice(0, 4) !== seoulDay(Date.now()).slice(0, 4);
  return { words: formatDay(value, language, { withYear }), icon };
}
