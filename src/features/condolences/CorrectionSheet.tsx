import { changeCondolence, formatPhone, newVisitSchema } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { Sheet, useSchemaForm } from "@/components";
import { queueEdit } from "@/services";
import { scopeOf, type ShownRecord } from "./records";
import { VISIT_FIELDS, VisitFields } from "./VisitFields";

/** Corrects a visit that the staff recorded. Of what a guest wrote, only the number can change. */
export function CorrectionSheet({ record, onClose }: { record: ShownRecord; onClose: () => void }) {
  const { t } = useTranslation("condolences");
  const { id, hallId, name, phone, relation, body, byGuest } = record;
  const fields = byGuest ? (["phone"] as const) : VISIT_FIELDS;
  const typed = { name, phone: formatPhone(phone ?? ""), relation: relation ?? "", body: body ?? "" };
  const form = useSchemaForm(newVisitSchema, typed);
  const { isDirty, dirtyFields } = form.formState;

  const save = form.handleSubmit(async (visit) => {
    // Only what was retyped is sent, so that someone else's correction to another field stands.
    const changes = Object.fromEntries(fields.filter((field) => dirtyFields[field]).map((key) => [key, visit[key]]));
    const label = t("record.correction", { name });
    if (isDirty)
      await queueEdit(changeCondolence, { params: { id }, body: changes }, { scope: scopeOf(hallId), label });
    onClose();
  });

  return (
    <Sheet title={t("record.correction", { name })} dirty={isDirty} onClose={onClose} onSave={save}>
      <VisitFields form={form} fields={fields} onSubmit={save} />
    </Sheet>
  );
}
