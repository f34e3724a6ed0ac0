import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Linking, Platform, StyleSheet } from "react-native";
import { ActionError, Banner, Card, Icon, SideBySide, Text, type IconName } from "@/components";
import { hasAddressBook, readAddressBook } from "@/platform/address-book";
import type { AddressBook } from "@/platform/address-book.types";
import { useTask } from "@/services";
import { color, space } from "@/theme/tokens";
import { ContactChooser } from "./ContactChooser";
import { choicesOf } from "./contacts";
import { PasteSheet } from "./PasteSheet";
import { TypeSheet, type AddingProps } from "./TypeSheet";

function Source({
  icon,
  label,
  busy,
  onPress,
}: {
  icon: IconName;
  label: string;
  busy?: boolean;
  onPress: () => unknown;
}) {
  return (
    <Card shape="tile" aria-label={label} onPress={onPress} style={styles.source}>
      {busy ? <ActivityIndicator aria-hidden color={color.text} /> : <Icon name={icon} />}
      <Text variant="secondary" tone="primary" strong center>
        {label}
      </Text>
    </Card>
  );
}

/** The three ways to add people. */
export function Sources({ listed, onAdd }: Pick<AddingProps, "onAdd"> & { listed: ReadonlySet<string> }) {
  const { t } = useTranslation("recipients");
  const [sheet, setSheet] = useState<"typing" | "pasting">();
  const [book, setBook] = useState<AddressBook>();
  const openBook = useTask(readAddressBook, {
    onSuccess(read) {
      if (read.access !== "picked") return setBook(read);
      onAdd(choicesOf(read.people).map(({ phone, name }) => ({ phone, name })));
    },
  });
  const settings = Platform.OS === "web" ? [] : [{ label: t("book.settings"), onPress: () => Linking.openSettings() }];

  return (
    <>
      <SideBySide>
        {hasAddressBook() && (
          <Source icon="people-outline" label={t("book.open")} busy={openBook.busy} onPress={() => openBook.run()} />
        )}
        <Source icon="keypad-outline" label={t("typing.open")} onPress={() => setSheet("typing")} />
        <Source icon="clipboard-outline" label={t("pasting.open")} onPress={() => setSheet("pasting")} />
      </SideBySide>
      <ActionError action={openBook} />
      {book?.access === "denied" && <Banner tone="attention" message={t("book.denied")} actions={settings} />}
      {book && book.access !== "denied" && (
        <ContactChooser
          people={book.people}
          partial={book.access === "some"}
          listed={listed}
          onAdd={onAdd}
          onClose={() => setBook(undefined)}
        />
      )}
      {sheet === "typing" && <TypeSheet onAdd={onAdd} onClose={() => setSheet(undefined)} />}
      {sheet === "pasting" && <PasteSheet onAdd={onAdd} onClose={() => setSheet(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  source: { flex: 1, alignItems: "center", gap: space.xs, paddingHorizontal: space.xs, paddingVertical: space.lg },
});
