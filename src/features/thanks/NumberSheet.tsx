import { changeCondolence, formatPhone, phoneSchema, suggestNumbers, type ThanksBasis } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { ActionError, Chip, FieldFrame, FormTextField, Inline, Sheet, useSchemaForm } from "@/components";
import { refresh, useAction } from "@/services";
import { useHallId } from "@/state";
import type { Person } from "./draft";

const numberSchema = z.object({ phone: phoneSchema });

/** Gives a record its missing number, for good. */
export function NumberSheet({ person, basis, onClose }: { person: Person; basis: ThanksBasis; onClose: () => void }) {
  const { t } = useTranslation("thanks");
  const hallId = useHallId();
  const form = useSchemaForm(numberSchema, { phone: "" });
  const suggestions = suggestNumbers(person.name, basis);
  const saving = useAction(changeCondolence, {
    scope: false,
    onSuccess: () => refresh([hallId, "condolences"]).then(onClose),
  });
  const save = form.handleSubmit((body) => saving.run({ params: { id: person.condolenceId ?? "" }, body }));

  return (
    <Sheet
      title={t("number.title", { name: person.name })}
      description={t("number.description")}
      dirty={form.formState.isDirty}
      busy={saving.busy}
      footer={<ActionError action={saving} />}
      onSave={save}
      onClose={onClose}
    >
      {suggestions.length > 0 && (
        <FieldFrame label={t("number.suggested")}>
          <Inline wrap>
            {suggestions.map(({ name, phone }) => (
              <Chip
                key={phone}
                label={`${name} ${formatPhone(phone)}`}
                onPress={() => form.setValue("phone", formatPhone(phone), { shouldDirty: true, shouldValidate: true })}
              />
            ))}
          </Inline>
        </FieldFrame>
      )}
      <FormTextField
        control={form.control}
        name="phone"
        keypad="phone"
        label={t("number.label")}
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
}
