import {
  accountDigitsOf,
  accountSchema,
  bankNameOf,
  LIMITS,
  readAccountLine,
  type Account,
  type AccountFields,
} from "@memorial/domain";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Banner, Button, confirm, FormTextField, PickerField, Sheet, Text, toast, useSchemaForm } from "@/components";
import { readClipboard } from "@/services";
import { useEditor } from "../editor";
import { AccountInLargeType, spacedNumber } from "./AccountInLargeType";
import { BankPicker } from "./BankPicker";

const BLANK = { bank: "", number: "", holder: "" };

/** Type, then confirm in large type. Nothing is saved before that: ten digits of a longer number would pass. */
export function AccountSheet({ account, onClose }: { account?: Account; onClose: () => void }) {
  const { t } = useTranslation(["notice", "common"]);
  const { notice, save } = useEditor();
  const form = useSchemaForm(accountSchema, account ?? BLANK);
  const typed = { ...BLANK, ...useWatch({ control: form.control }) };
  const [pickingBank, setPickingBank] = useState(false);
  const [toConfirm, setToConfirm] = useState<AccountFields | null>(null);
  const { isDirty, isSubmitted, errors } = form.formState;

  const set = (field: keyof AccountFields, value: string) =>
    form.setValue(field, value, { shouldDirty: true, shouldValidate: isSubmitted });

  /** What the line leaves out is emptied, so that a new number never stays under the old bank or holder. */
  function fillFrom(line: string): boolean {
    const found = readAccountLine(line);
    if (!found) return false;
    const isBareNumber = accountDigitsOf(line) === found.number;
    const { bank, number, holder } = { ...(isBareNumber ? typed : BLANK), ...found };
    set("bank", bank);
    set("number", number);
    set("holder", holder);
    return true;
  }

  // Only a paste brings this much at once. A value is never rewritten while it is typed.
  const watchForPaste = (field: "number" | "holder") => (text: string) => {
    const isPaste = text.length - typed[field].length > 1 && !/^\d*$/.test(accountDigitsOf(text));
    if (isPaste) fillFrom(text);
  };

  async function paste() {
    if (!fillFrom(await readClipboard())) toast(t("accounts.nothingToPaste"));
  }

  const review = form.handleSubmit((fields) => {
    Keyboard.dismiss();
    const others = notice.accounts.filter(({ id }) => id !== account?.id);
    const isRepeat = others.some(({ bank, number }) => bank === fields.bank && number === fields.number);
    if (isRepeat) form.setError("number", { message: t("accounts.repeated") });
    else setToConfirm(fields);
  });

  function finish(accounts: { put: Account[] } | { remove: string[] }) {
    save({ accounts });
    onClose();
  }

  async function remove({ id, bank, number, holder }: Account) {
    const message = `${bankNameOf(bank)} ${spacedNumber(number)} ${holder}`;
    const question = { title: t("accounts.removeTitle"), message, confirmLabel: t("common:delete"), destructive: true };
    if (await confirm(question)) finish({ remove: [id] });
  }

  if (pickingBank) {
    const choose = (code: string) => {
      set("bank", code);
      setPickingBank(false);
    };
    return (
      <Sheet key="bank" title={t("accounts.chooseBank")} onClose={() => setPickingBank(false)}>
        <BankPicker value={typed.bank} onChange={choose} />
      </Sheet>
    );
  }

  if (toConfirm) {
    const isFull = !account && notice.accounts.length >= LIMITS.accounts;
    const actions = (
      <>
        {notice.state === "published" && <Banner tone="attention" message={t("accounts.goesLive")} />}
        {isFull && <Banner tone="bad" message={t("accounts.full", { most: LIMITS.accounts })} />}
        <Button
          label={t("accounts.confirm")}
          disabled={isFull}
          onPress={() => finish({ put: [{ ...toConfirm, id: account?.id ?? randomUUID() }] })}
        />
        <Button variant="secondary" label={t("accounts.mend")} onPress={() => setToConfirm(null)} />
      </>
    );
    return (
      <Sheet
        key="confirm"
        title={t("accounts.confirmTitle")}
        description={t("accounts.confirmHint")}
        onClose={() => setToConfirm(null)}
        footer={actions}
      >
        <AccountInLargeType account={toConfirm} largest />
        <Text variant="secondary">{t("accounts.digits", { count: toConfirm.number.length })}</Text>
      </Sheet>
    );
  }

  return (
    <Sheet
      key="form"
      title={t(account ? "accounts.edit" : "accounts.add")}
      description={t("accounts.pasteHint")}
      dirty={isDirty}
      onClose={onClose}
      onSave={review}
      saveLabel={t("accounts.next")}
      footer={account && <Button variant="danger" label={t("common:delete")} onPress={() => remove(account)} />}
    >
      <Button compact variant="secondary" icon="clipboard-outline" label={t("accounts.paste")} onPress={paste} />
      <PickerField
        label={t("accounts.bank")}
        value={typed.bank && bankNameOf(typed.bank)}
        error={errors.bank?.message}
        onPress={() => setPickingBank(true)}
      />
      <FormTextField
        control={form.control}
        name="number"
        label={t("accounts.number")}
        hint={t("accounts.numberHint", LIMITS.accountDigits)}
        keypad="number"
        autoComplete="off"
        onChangeText={watchForPaste("number")}
      />
      <FormTextField
        control={form.control}
        name="holder"
        label={t("accounts.holder")}
        autoComplete="off"
        onChangeText={watchForPaste("holder")}
      />
    </Sheet>
  );
}
