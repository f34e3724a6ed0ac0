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
