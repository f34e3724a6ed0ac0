import { because, END_BEFORE_START, formatDay, noticeFieldsSchema } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FormDateField, PickerField, Sheet, useSchemaForm } from "@/components";
import { useLanguage } from "@/locales";
import { useEditor } from "../editor";

const periodSchema = noticeFieldsSchema
  .pick({ startDate: true, endDate: true })
  .refine(({ startDate, endDate }) => startDate <= endDate, { path: ["endDate"], ...because(END_BEFORE_START) });

function PeriodSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("notice");
  const { notice, save } = useEditor();
  const form = useSchemaForm(periodSchema, { startDate: notice.startDate, endDate: notice.endDate });
  const { isDirty, dirtyFields } = form.formState;
  const submit = form.handleSubmit(({ startDate, endDate }) => {
    if (isDirty) save({ ...(dirtyFields.startDate && { startDate }), ...(dirtyFields.endDate && { endDate }) });
    onClose();
  });
  return (
    <Sheet title={t("period")} description={t("hints.period")} dirty={isDirty} onClose={onClose} onSave={submit}>
      <FormDateField control={form.control} name="startDate" label={t("fields.startDate")} />
      <FormDateField control={form.control} name="endDate" label={t("fields.endDate")} />
    </Sheet>
  );
}

export function PeriodField() {
  const { t } = useTranslation("notice");
  const language = useLanguage();
  const { notice, readOnly } = useEditor();
  const [open, setOpen] = useState(false);
  const days = [notice.startDate, notice.endDate].map((day) => formatDay(day, language, { withYear: false }));
  return (
    <>
      <PickerField
        label={t("period")}
        icon="calendar-outline"
        value={days.join(" ~ ")}
        disabled={readOnly}
        onPress={() => setOpen(true)}
      />
      {open && <PeriodSheet onClose={() => setOpen(false)} />}
    </>
  );
}
