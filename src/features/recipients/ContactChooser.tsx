import { formatPhone, PHONE_PROBLEMS, readPhone, recipientKey, recipientOf, searchRecipients } from "@memorial/domain";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Modal, StyleSheet } from "react-native";
import {
  Banner,
  Button,
  Card,
  CheckboxRow,
  confirmDiscard,
  ListScreen,
  SearchField,
  Surround,
  Text,
} from "@/components";
import { useLanguage } from "@/locales";
import type { AddressBookEntry } from "@/platform/address-book.types";
import { choicesOf, type ContactChoice } from "./contacts";
import type { AddingProps } from "./TypeSheet";

interface ContactChooserProps extends AddingProps {
  people: AddressBookEntry[];
  /** The phone shares only some of its contacts. */
  partial: boolean;
  /** Numbers that are on the list already. */
  listed: ReadonlySet<string>;
}

export function ContactChooser({ people, partial, listed, onAdd, onClose }: ContactChooserProps) {
  const { t } = useTranslation("recipients");
  const language = useLanguage();
  const [search, setSearch] = useState("");
  const [chosen, setChosen] = useState<ReadonlySet<ContactChoice>>(new Set());
  const choices = useMemo(() => choicesOf(people), [people]);
  const wanted = useDeferredValue(search);
  const shown = useMemo(() => searchRecipients(choices, wanted), [choices, wanted]);
  const free = useMemo(() => shown.filter((one) => one.mobiles > 0 && !listed.has(one.phone)), [shown, listed]);

  function choose(some: ContactChoice[], checked: boolean) {
    const next = new Set(chosen);
    some.forEach((choice) => (checked ? next.add(choice) : next.delete(choice)));
    setChosen(next);
  }

  async function leave() {
    if (chosen.size === 0 || (await confirmDiscard())) onClose();
  }

  function add() {
    onAdd([...chosen].map(({ phone, name }) => recipientOf(phone, name)));
    onClose();
  }

  function remarkOn({ phone, mobiles }: ContactChoice) {
    const { problem } = readPhone(phone);
    if (problem) return PHONE_PROBLEMS[problem][language];
    if (listed.has(phone)) return t("book.listed");
    return mobiles > 1 ? t("book.several", { count: mobiles }) : undefined;
  }

  function renderChoice({ item }: { item: ContactChoice }) {
    const remark = remarkOn(item);
    return (
      <Card rows shape="tile" selected={chosen.has(item)}>
        <CheckboxRow
          title={item.name ?? t("noName")}
          subtitle={formatPhone(item.phone)}
          checked={chosen.has(item) || listed.has(item.phone)}
          disabled={item.mobiles === 0 || listed.has(item.phone)}
          onChange={(checked) => choose([item], checked)}
        >
          {!!remark && <Text variant="caption">{remark}</Text>}
        </CheckboxRow>
      </Card>
    );
  }

  const label = chosen.size > 0 ? t("book.addChosen", { count: chosen.size }) : t("book.choose");
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={t("book.open")} onRequestClose={leave}>
      <Surround docked={false}>
        <ListScreen
          title={t("book.open")}
          onBack={leave}
          query={{ data: choices, error: null, fetchStatus: "idle", refetch: async () => undefined }}
          items={shown}
          extraData={chosen}
          keyExtractor={recipientKey}
          renderItem={renderChoice}
          empty={{ icon: "people-outline", title: t(search ? "noMatch" : "book.empty"), message: t("book.emptyHint") }}
          footer={<Button label={label} disabled={chosen.size === 0} onPress={add} />}
        >
          {partial && (
            <Banner
              message={t("book.partial")}
              actions={[{ label: t("book.settings"), onPress: () => Linking.openSettings() }]}
            />
          )}
          <SearchField label={t("book.search")} value={search} onChangeText={setSearch} />
          {free.length > 1 && (
            <Card rows shape="tile" style={styles.plain}>
              <CheckboxRow
                title={t("book.selectAll", { count: free.length })}
                checked={free.every((choice) => chosen.has(choice))}
                onChange={(checked) => choose(free, checked)}
              />
            </Card>
          )}
        </ListScreen>
      </Surround>
    </Modal>
  );
}

const styles = StyleSheet.create({
  plain: { backgroundColor: "transparent", borderColor: "transparent", boxShadow: [] },
});
