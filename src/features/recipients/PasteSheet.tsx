import { isReachable, mergeRecipients, readRecipientList, Refusal } from "@memorial/domain";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Sheet, TextField, toast } from "@/components";
import { useLanguage } from "@/locales";
import { readClipboard } from "@/services";
import type { AddingProps } from "./TypeSheet";

function read(text: string) {
  try {
    const entries = readRecipientList(text);
    return { entries, people: mergeRecipients(entries).filter(isReachable).length };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { entries: [], people: 0, refusal: error.wording };
  }
}

export function PasteSheet({ onAdd, onClose }: AddingProps) {
  const { t } = useTranslation("recipients");
  const language = useLanguage();
  const [text, setText] = useState("");
  const settled = useDeferredValue(text);
  const { entries, people, refusal } = useMemo(() => read(settled), [settled]);

  async function pasteClipboard() {
    const copied = await readClipboard();
    if (copied) setText((typed) => (typed ? `${typed}\n${copied}` : copied));
    else toast(t("pasting.clipboardEmpty"));
  }

  function add() {
    onAdd(read(text).entries);
    onClose();
  }

  const found = people > 0 ? t("pasting.found", { count: people }) : t("pasting.nobody");
  return (
    <Sheet
      title={t("pasting.open")}
      description={t("pasting.description")}
      dirty={text !== ""}
      saveLabel={t("add")}
      saveDisabled={entries.length === 0}
      onSave={add}
      onClose={onClose}
    >
      <TextField
        multiline
        autoCorrect={false}
        label={t("pasting.list")}
        value={text}
        hint={settled.trim() ? found : undefined}
        error={refusal?.[language]}
        onChangeText={setText}
        style={styles.list}
      />
      <Button
        variant="secondary"
        icon="clipboard-outline"
        label={t("pasting.fromClipboard")}
        onPress={pasteClipboard}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { height: 180 } });
