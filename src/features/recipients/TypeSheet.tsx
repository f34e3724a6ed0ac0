import { LIMITS, PHONE_PROBLEMS, readPhone, recipientOf, type Recipient } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet, TextField } from "@/components";
import { useLanguage } from "@/locales";

export interface AddingProps {
  onAdd: (recipients: Recipient[]) => void;
  onClose: () => void;
}

export function TypeSheet({ onAdd, onClose }: AddingProps) {
  const { t } = useTranslation("recipients");
  const language = useLanguage();
  const [phone, setPhone] = useState("");
  const [name, setName] = useState("");
  const [round, setRound] = useState(0);
  const { problem } = readPhone(phone);
  const blank = problem === "missing";
  const stillTyping = phone.replace(/\D/g, "").length < 11 || problem === "tooShort";

  function addAndGoOn() {
    if (blank) return;
    onAdd([recipientOf(phone, name)]);
    setPhone("");
    setName("");
    setRound(round + 1);
  }

  function addAndClose() {
    addAndGoOn();
    onClose();
  }

  return (
    <Sheet
      title={t("typing.open")}
      dirty={phone !== "" || name !== ""}
      saveLabel={t("add")}
      saveDisabled={blank}
      onSave={addAndClose}
      onClose={onClose}
      footer={<Button variant="quiet" icon="add" label={t("typing.another")} disabled={blank} onPress={addAndGoOn} />}
    >
      <TextField
        key={round}
        autoFocus
        keypad="phone"
        label={t("typing.phone")}
        value={phone}
        error={problem && !stillTyping ? PHONE_PROBLEMS[problem][language] : undefined}
        onChangeText={setPhone}
        onSubmitEditing={addAndGoOn}
      />
      <TextField
        optional
        label={t("typing.name")}
        value={name}
        mostCharacters={name.length > LIMITS.nameCharacters ? LIMITS.nameCharacters : undefined}
        onChangeText={setName}
        onSubmitEditing={addAndGoOn}
      />
    </Sheet>
  );
}
