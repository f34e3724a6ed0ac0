import type { InputHTMLAttributes } from "react";

interface FieldProps extends InputHTMLAttributes<HTMLInputElement | HTMLTextAreaElement> {
  name: string;
  label: string;
  hint?: string;
  error?: string;
  /** Makes it a text area this many lines high. */
  rows?: number;
}

/** A labelled input with its error beside it. */
export function Field({ label, hint, error, ...input }: FieldProps) {
  const Input = input.rows ? "textarea" : "input";
  const errorId = `${input.name}-error`;
  return (
    <>
      <label>
        {label} {hint && <span className="note">{hint}</span>}
        <Input {...input} {...(error && { "aria-invalid": true, "aria-describedby": errorId })} />
      </label>
      {error && (
        <p className="error" id={errorId}>
          {error}
        </p>
      )}
    </>
  );
}
