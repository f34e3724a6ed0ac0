import { SENDER_RELATIONS, senderSchema, type Notice, type Sender } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, FormChips, FormTextField, RadioRow, Sheet, useSchemaForm } from "@/components";

const THE_FAMILY: Sender = { name: "", relation: "" };
const namedSenderSchema = senderSchema.extend({ name: senderSchema.shape.name.min(1) });
const RELATION_OPTIONS = SENDER_RELATIONS.map((relation) => ({ value: relation, label: relation }));

interface SenderSheetProps {
  notice: Notice;
  sender: Sender;
  onChoose: (sender: Sender) => void;
  onClose: () => void;
}

export function SenderSheet({ notice, sender, onChoose, onClose }: SenderSheetProps) {
  const { t } = useTranslation("sending");
  const offered = [...notice.mourners.map(({ name, relation }) => ({ name, relation })), THE_FAMILY];
  const current = offered.find(({ name, relation }) => name === sender.name && relation === sender.relation);
  const [typing, setTyping] = useState(!current);
  const form = useSchemaForm(namedSenderSchema, sender);

  function choose(chosen: Sender) {
    onChoose(chosen);
    onClose();
  }

  return (
    <Sheet
      bare
      title={t("sender.title")}
      description={t("sender.description")}
      dirty={form.formState.isDirty}
      onSave={typing ? form.handleSubmit(choose) : undefined}
      onClose={onClose}
    >
      <Card rows role="radiogroup" aria-label={t("sender.title")}>
        {offered.map((one, index) => (
          <RadioRow
            key={index}
            title={one.name || t("sender.family")}
            value={one.relation}
            checked={!typing && one === current}
            onSelect={() => choose(one)}
          />
        ))}
        <RadioRow title={t("sender.other")} checked={typing} onSelect={() => setTyping(true)} />
      </Card>
      {typing && (
        <Card>
          <FormTextField control={form.control} name="name" label={t("sender.name")} />
          <FormChips control={form.control} name="relation" label={t("sender.relation")} options={RELATION_OPTIONS} />
        </Card>
      )}
    </Sheet>
  );
}
