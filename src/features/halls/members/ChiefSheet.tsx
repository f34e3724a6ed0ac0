import { formatPhone, updateHall } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CheckboxRow, confirm, FormSheet, FormTextField, toast, useSchemaForm } from "@/components";
import { useAction } from "@/services";
import { useHallId } from "@/state";

const chiefSchema = updateHall.body.pick({ chiefMournerPhone: true }).required();

export function ChiefSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(["halls", "settings"]);
  const id = useHallId();
  const [keepPreviousChief, setKeepPreviousChief] = useState(false);
  const form = useSchemaForm(chiefSchema, { chiefMournerPhone: "" });
  const change = useAction(updateHall, {
    onSuccess() {
      toast(t("members.chiefChanged"));
      onClose();
    },
  });

  async function submit({ chiefMournerPhone }: { chiefMournerPhone: string }) {
    const agreed = await confirm({
      title: formatPhone(chiefMournerPhone),
      message: t("settings:invite.check"),
      confirmLabel: t("settings:invite.send"),
    });
    if (agreed) await change.run({ params: { id }, body: { chiefMournerPhone, keepPreviousChief } });
  }

  return (
    <FormSheet
      title={t("members.changeChief")}
      saveLabel={t("settings:invite.next")}
      form={form}
      action={change}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="chiefMournerPhone"
        label={t("members.newChiefPhone")}
        keypad="phone"
        autoComplete="off"
      />
      <CheckboxRow
        title={t("members.keepChief")}
        subtitle={t("members.keepChiefHint")}
        checked={keepPreviousChief}
        onChange={setKeepPreviousChief}
      />
    </FormSheet>
  );
}
