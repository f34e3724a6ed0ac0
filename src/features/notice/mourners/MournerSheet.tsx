import { formatPhone, mournerSchema, orderAfterRelating, RELATIONS, type Mourner } from "@memorial/domain";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button, Chips, confirm, FormTextField, Sheet, Text, useSchemaForm } from "@/components";
import { useEditor } from "../editor";

const OTHER = "other";

const formSchema = mournerSchema.extend({
  phone: z
    .string()
    .transform((typed): string | null | undefined => typed.trim() || null)
    .pipe(mournerSchema.shape.phone),
});

interface MournerSheetProps {
  /** Left out, the sheet adds one. */
  mourner?: Mourner;
  neededToPublish?: boolean;
  onClose: () => void;
}

export function MournerSheet({ mourner, neededToPublish, onClose }: MournerSheetProps) {
  const { t } = useTranslation(["notice", "common"]);
  const { notice, save } = useEditor();
  const form = useSchemaForm(formSchema, {
    name: mourner?.name ?? "",
    relation: mourner?.relation ?? "",
    phone: formatPhone(mourner?.phone ?? ""),
  });
  const relation = useWatch({ control: form.control, name: "relation" });
  const [typesOwn, setTypesOwn] = useState(!!relation && !RELATIONS.some((known) => known === relation));
  const isLastOnPage = notice.state === "published" && notice.mourners.length === 1;

  function chooseRelation(choice: string) {
    setTypesOwn(choice === OTHER);
    form.setValue("relation", choice === OTHER ? "" : choice, { shouldDirty: true });
  }

  const submit = form.handleSubmit((fields) => {
    const row = { ...fields, id: mourner?.id ?? randomUUID() };
    const moves = mourner && mourner.relation !== row.relation;
    save({ mourners: { put: [row], ...(moves && { order: orderAfterRelating(notice.mourners, row) }) } });
    onClose();
  });

  async function remove({ id, name }: Mourner) {
    const question = {
      title: t("mourners.removeTitle", { name }),
      confirmLabel: t("common:delete"),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    save({ mourners: { remove: [id] } });
    onClose();
  }

  const removal = isLastOnPage ? (
    <Text variant="secondary">{t("mourners.last")}</Text>
  ) : (
    mourner && <Button variant="danger" label={t("common:delete")} onPress={() => remove(mourner)} />
  );

  return (
    <Sheet
      title={t(mourner ? "mourners.edit" : "mourners.add")}
      description={neededToPublish ? t("mourners.needed") : undefined}
      dirty={form.formState.isDirty}
      onClose={onClose}
      onSave={submit}
      footer={mourner && removal}
    >
      <Chips
        label={t("mourners.relation")}
        options={[
          ...RELATIONS.map((value) => ({ value, label: t(`relations.${value}`) })),
          { value: OTHER, label: t("mourners.other") },
        ]}
        value={typesOwn ? OTHER : relation}
        onChange={chooseRelation}
      />
      {typesOwn && <FormTextField control={form.control} name="relation" label={t("mourners.ownRelation")} />}
      <FormTextField control={form.control} name="name" label={t("mourners.name")} autoComplete="off" />
      <FormTextField
        control={form.control}
        name="phone"
        label={t("mourners.phone")}
        hint={t("mourners.phoneHint")}
        keypad="phone"
        optional
      />
    </Sheet>
  );
}
