import { searchBanks } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chips, Column, SearchField, Text } from "@/components";

export function BankPicker({ value, onChange }: { value: string; onChange: (code: string) => void }) {
  const { t } = useTranslation("notice");
  const [typed, setTyped] = useState("");
  const options = searchBanks(typed).map(({ code, name, stillCalled }) => ({
    value: code,
    label: stillCalled ? `${name} (${stillCalled})` : name,
  }));
  return (
    <Column style={styles.steady}>
      <SearchField label={t("accounts.searchBank")} value={typed} onChangeText={setTyped} />
      {options.length > 0 ? (
        <Chips hideLabel label={t("accounts.bank")} options={options} value={value} onChange={onChange} />
      ) : (
        <Text tone="secondary">{t("accounts.noBank")}</Text>
      )}
    </Column>
  );
}

// Keeps the sheet from collapsing under the keyboard as the search narrows.
const styles = StyleSheet.create({ steady: { minHeight: 260 } });
