import { formatPhone, LIMITS, line, type ThanksEntry } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Banner, FormChips, FormTextField, Sheet, useSchemaForm } from "@/components";
import { greetingKeyOf, type Person } from "./draft";

const attendanceSchema = z.enum(["greeting", "remoteGreeting"]);
const personSchema = z.object({ name: line(LIMITS.nameCharacters), attendance: attendanceSchema });

interface PersonSheetProps {
  person: Person;
  onSave: (edits: ThanksEntry) => void;
  onClose: () => void;
}

/** How one person is addressed. An address book's name for someone is not always one to print on a card. */
export function PersonSheet({ person, onSave, onClose }: PersonSheetProps) {
  const { t } = useTranslation("thanks");
  const form = useSchemaForm(personSchema, { name: person.name, attendance: greetingKeyOf(person) });
  const save = form.handleSubmit(({ name, attendance }) => {
    onSave({ name, came: attendance === "greeting" });
    onClose();
  });
  return (
    <Sheet title={formatPhone(person.phone)} dirty={form.formState.isDirty} onSave={save} onClose={onClose}>
      {person.phoneFromGuest && <Banner tone="attention" message={t("person.fromGuest")} />}
      <FormTextField control={form.control} name="name" label={t("person.name")} optional />
      <FormChips
        control={form.control}
        name="attendance"
        label={t("person.attendance")}
        options={attendanceSchema.options.map((value) => ({ value, label: t(`attendance.${value}`) }))}
      />
    </Sheet>
  );
}
