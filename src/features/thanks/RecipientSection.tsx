import { formatPhone, LIMITS, notYetThanked, type Recipient, type ThanksEntry } from "@memorial/domain";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner, Button, IconButton, Inline, Row, SectionHeader, StatusPill, Text, Touchable } from "@/components";
import { FoldedRows, RecipientPicker } from "@/features/recipients";
import { size, space } from "@/theme/tokens";
import type { Writing } from "./batch";
import { entriesOf, greetingKeyOf, withoutPeople, type Person } from "./draft";
import { NumberSheet } from "./NumberSheet";
import { PersonSheet } from "./PersonSheet";

type Picked = Recipient & { person?: Person };

/** The draft's entries for a row of the picker, whose number may have been typed or mended there. */
function entriesFor({ person, phone, name }: Picked): ThanksEntry[] {
  return person?.phone === phone ? person.entries : [{ phone, name }];
}

function Flags({ person, onPress }: { person: Person; onPress: () => void }) {
  const { t } = useTranslation("thanks");
  const label = t("person.edit", { who: person.name || formatPhone(person.phone) });
  return (
    <Inline wrap gap="xs" style={styles.flags}>
      <Touchable aria-label={label} onPress={onPress} style={styles.greeting}>
        <StatusPill icon="pencil" label={t(`attendance.${greetingKeyOf(person)}`)} />
      </Touchable>
      {person.thankedWith && <StatusPill tone="attention" label={t(`flags.${person.thankedWith}`)} />}
      {person.phoneFromGuest && <StatusPill tone="attention" label={t("flags.fromGuest")} />}
    </Inline>
  );
}

export function RecipientSection({ basis, draft, batch: { people }, change }: Writing) {
  const { t } = useTranslation("thanks");
  const [open, setOpen] = useState<Person>();
  const { entries, later } = draft;
  const picked = useMemo(
    () => people.listed.map((person) => ({ phone: person.phone, name: person.name || undefined, person })),
    [people],
  );
  const unchosen = useMemo(() => {
    const chosen = new Set([...entries, ...later].map((entry) => entry.condolenceId));
    return notYetThanked(basis).filter((guest) => !chosen.has(guest.id));
  }, [basis, entries, later]);
  const readyNames = new Set(people.ready.map((person) => person.name));
  const again = people.ready.filter((person) => person.thankedWith);

  const remove = (leaving: Person[]) => change({ entries: withoutPeople(entries, leaving) });

  function edit(person: Person, edits: ThanksEntry) {
    change({ entries: entries.map((entry) => (person.entries.includes(entry) ? { ...entry, ...edits } : entry)) });
  }

  const renderNumberless = (person: Person) => (
    <Row
      key={person.condolenceId}
      title={person.name}
      subtitle={t(readyNames.has(person.name) ? "numberless.namesake" : "numberless.add")}
      onPress={() => setOpen(person)}
      action={
        <IconButton
          icon="close"
          variant="quiet"
          label={t("numberless.remove", { name: person.name })}
          onPress={() => remove([person])}
        />
      }
    />
  );

  return (
    <>
      {unchosen.length > 0 && (
        <Button
          variant="secondary"
          icon="people-outline"
          label={t("addEveryone", { count: unchosen.length })}
          onPress={() => change({ entries: [...entries, ...unchosen.map(({ id }) => ({ condolenceId: id }))] })}
        />
      )}
      {later.length > 0 && (
        <Banner
          tone="progress"
          message={t("later.kept", { count: later.length })}
          actions={[{ label: t("later.undo"), onPress: () => change({ entries: [...entries, ...later], later: [] }) }]}
        />
      )}
      <RecipientPicker<{ person: Person }>
        value={picked}
        limit={LIMITS.giftRecipients}
        renderFlag={({ person }) => person && <Flags person={person} onPress={() => setOpen(person)} />}
        onChange={(rows) => change({ entries: [...rows.flatMap(entriesFor), ...entriesOf(people.numberless)] })}
      />
      {again.length > 0 && (
        <Banner
          tone="attention"
          message={t("again.message", { count: again.length })}
          actions={[{ label: t("again.remove"), onPress: () => remove(again) }]}
        />
      )}
      {people.numberless.length > 0 && (
        <>
          <SectionHeader
            title={t("numberless.title")}
            count={people.numberless.length}
            trailing={
              <Button compact variant="quiet" label={t("numberless.clear")} onPress={() => remove(people.numberless)} />
            }
          />
          <Text variant="secondary" style={styles.note}>
            {t("numberless.message")}
          </Text>
          <FoldedRows items={people.numberless} renderRow={renderNumberless} />
        </>
      )}
      {open?.problem && <NumberSheet person={open} basis={basis} onClose={() => setOpen(undefined)} />}
      {open && !open.problem && (
        <PersonSheet person={open} onSave={(edits) => edit(open, edits)} onClose={() => setOpen(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  flags: { marginTop: space.xs, maxWidth: "100%" },
  // A thumb's height, without making the row taller.
  greeting: { minHeight: size.touch, marginVertical: -10, justifyContent: "center" },
  note: { paddingHorizontal: space.xs },
});
