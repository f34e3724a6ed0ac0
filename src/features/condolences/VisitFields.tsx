import { formatPhone, type NewVisit, type newVisitSchema, type Visitor } from "@memorial/domain";
import { useRef } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import type { z } from "zod";
import { FormTextField } from "@/components";

export type VisitForm = UseFormReturn<z.input<typeof newVisitSchema>, unknown, NewVisit>;
export type VisitField = "name" | "phone" | "relation" | "body";

export const VISIT_FIELDS: readonly VisitField[] = ["name", "phone", "relation", "body"];

export const describeVisitor = ({ name, relation, phone }: Visitor): string =>
  [name, relation, phone && formatPhone(phone)].filter(Boolean).join(" · ");

interface VisitFieldsProps {
  form: VisitForm;
  fields?: readonly VisitField[];
  onSubmit: () => unknown;
}

/** Enter moves on to the next field and saves from the last, so that a queue can be typed without the pointer. */
export function VisitFields({ form, fields = VISIT_FIELDS, onSubmit }: VisitFieldsProps) {
  const { t } = useTranslation("condolences");
  // The form's own setFocus waits a tick, in which a quick typist's next keys land in the old field.
  const inputs = useRef<Partial<Record<VisitField, TextInput | null>>>({});
  return fields.map((field, index) => {
    const next = fields[index + 1];
    return (
      <FormTextField
        key={field}
        control={form.control}
        name={field}
        inputRef={(input) => (inputs.current[field] = input)}
        label={t(`fields.${field}`)}
        optional={field !== "name" && fields.length > 1}
        keypad={field === "phone" ? "phone" : "text"}
        autoComplete="off"
        enterKeyHint={next ? "next" : "done"}
        submitBehavior="submit"
        // The web build knows only the older name.
        blurOnSubmit={false}
        onSubmitEditing={() => (next ? inputs.current[next]?.focus() : onSubmit())}
      />
    );
  });
}
