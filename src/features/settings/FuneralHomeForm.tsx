import { funeralHomeFormSchema, saveFuneralHome } from "@memorial/domain";
import { useState } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner, FormSheet, FormTextField, useSchemaForm } from "@/components";
import { useAction, useInstallation } from "@/services";

export const NO_FUNERAL_HOME = { name: "", address: "", phone: "" };

interface FieldsProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  names: Record<keyof typeof NO_FUNERAL_HOME, FieldPath<Input>>;
}

export function FuneralHomeFields<Input extends FieldValues, Output>({ control, names }: FieldsProps<Input, Output>) {
  const { t } = useTranslation("settings");
  return (
    <>
      <FormTextField control={control} name={names.name} label={t("home.name")} />
      <FormTextField control={control} name={names.address} label={t("home.address")} />
      <FormTextField control={control} name={names.phone} label={t("home.phone")} keypad="phone" />
    </>
  );
}

export function FuneralHomeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("settings");
  const form = useSchemaForm(funeralHomeFormSchema, useInstallation().data?.funeralHome ?? NO_FUNERAL_HOME);
  const save = useAction(saveFuneralHome, { onSuccess: onClose });
  return (
    <FormSheet
      title={t("home.title")}
      description={t("home.shownOn")}
      form={form}
      action={save}
      onSubmit={(body) => save.run({ body })}
      onClose={onClose}
    >
      <FuneralHomeFields control={form.control} names={{ name: "name", address: "address", phone: "phone" }} />
    </FormSheet>
  );
}

/** Asks an admin for the funeral home's details while there are none. */
export function FuneralHomePrompt() {
  const { t } = useTranslation("settings");
  const [open, setOpen] = useState(false);
  const missing = useInstallation().data?.funeralHome === null;
  return (
    <>
      {missing && (
        <Banner
          tone="attention"
          title={t("home.missing")}
          message={t("home.shownOn")}
          actions={[{ label: t("home.enter"), onPress: () => setOpen(true) }]}
        />
      )}
      {open && <FuneralHomeSheet onClose={() => setOpen(false)} />}
    </>
  );
}
