import { formatPhone, type NewVisit, type newVisitSchema, type Visitor } from "@memorial/domain";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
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
  return fields.map((field, index) => {
    const next = fields[index + 1];
    return (
      <FormTextField
        key={field}
        control={form.control}
        name={field}
        label={t(`fields.${field}`)}
        optional={field !== "name" && fields.length > 1}
        keypad={field === "phone" ? "phone" : "text"}
        autoComplete="off"
        enterKeyHint={next ? "next" : "done"}
        submitBehavior="submit"
        // The web build knows only the older name.
        blurOnSubmit={false}
        onSubmitEditing={() => (next ? form.setFocus(next) : onSubmit())}
      />
    );
  });
}
