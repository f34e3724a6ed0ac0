import {
  formatPhone,
  isReachable,
  mergeRecipients,
  recipientKey,
  searchRecipients,
  type Recipient,
} from "@memorial/domain";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Column,
  confirm,
  IconButton,
  Row,
  SearchField,
  SectionHeader,
  Text,
  toast,
} from "@/components";
import { hasAddressBook } from "@/platform/address-book";
import { FoldedRows, ROWS_AT_FIRST } from "./FoldedRows";
import { InvalidRow } from "./InvalidRow";
import { Sources } from "./Sources";

/** A recipient with whatever else a screen knows of them. People added in the picker have none of it. */
type Entry<Extra> = Recipient & Partial<Extra>;

interface RecipientPickerProps<Extra> {
  /** Merged, as `mergeRecipients` gives it. It includes invalid entries, so filter by `isReachable` to send. */
  value: readonly Entry<Extra>[];
  onChange: (value: Entry<Extra>[]) => void;
  /** More valid entries than this bring a warning. The screen blocks its own action. */
  limit: number;
  /** A pill or a line under a valid entry. */
  renderFlag?: (entry: Entry<Extra>) => ReactNode;
  disabled?: boolean;
}

/** Gathers people from the address book, typing and pasted lists. It goes in a scrolling Screen. */
export function RecipientPicker<Extra = object>(props: RecipientPickerProps<Extra>) {
  const { value, onChange, limit, renderFlag, disabled } = props;
  const { t } = useTranslation("recipients");
  const [search, setSearch] = useState("");
  const valid = useMemo(() => value.filter(isReachable), [value]);
  const invalid = useMemo(() => value.filter((entry) => !isReachable(entry)), [value]);
  const listed = useMemo(() => new Set(valid.map(recipientKey)), [valid]);
  const searchable = valid.length > ROWS_AT_FIRST;
  const found = searchRecipients(valid, searchable ? search : "");

  /** The newest come first, where the person is looking. A duplicate leaves the listed entry's name alone. */
  function commit(kept: readonly Entry<Extra>[], fresh: Entry<Extra>[]) {
    const merged = mergeRecipients([...kept, ...fresh]);
    const added = merged.filter(isReachable).length - valid.length;
    const duplicates = kept.length + fresh.length - merged.length;
    const news = [added > 0 && t("added", { count: added }), duplicates > 0 && t("merged", { count: duplicates })];
    if (news.some(Boolean)) toast(news.filter(Boolean).join(" "));
    onChange([...merged.slice(kept.length), ...merged.slice(0, kept.length)]);
  }

  const add = (recipients: Recipient[]) => commit(value, recipients as Entry<Extra>[]);
  const mend = (entry: Entry<Extra>, phone: string) => commit(without(entry), [{ ...entry, phone }]);
  const without = (entry: Entry<Extra>) => value.filter((other) => other !== entry);

  async function clear() {
    if (await confirm({ title: t("clearTitle"), confirmLabel: t("clear"), destructive: true })) onChange([]);
  }

  function renderValid(entry: Entry<Extra>) {
    const number = formatPhone(entry.phone);
    const label = t("remove", { who: entry.name ?? number });
    const remove = () => onChange(without(entry));
    return (
      <Row
        key={recipientKey(entry)}
        testID="recipient"
        title={entry.name || number}
        subtitle={entry.name && number}
        action={<IconButton icon="close" variant="quiet" label={label} disabled={disabled} onPress={remove} />}
      >
        <Column gap="xs" align="flex-start">
          {renderFlag?.(entry)}
        </Column>
      </Row>
    );
  }

  const renderInvalid = (entry: Entry<Extra>) => (
    <InvalidRow
      key={recipientKey(entry)}
      recipient={entry}
      disabled={disabled}
      onMend={(phone) => mend(entry, phone)}
      onRemove={() => onChange(without(entry))}
    />
  );

  const mayClear = value.length > 1 && !disabled;
  return (
    <Column gap="cardGap">
      <SectionHeader
        title={t("title")}
        count={`${valid.length} / ${limit}`}
        trailing={mayClear && <Button compact variant="quiet" label={t("clear")} onPress={clear} />}
      />
      {!disabled && <Sources listed={listed} onAdd={add} />}
      {value.length === 0 && !disabled && (
        <Text variant="secondary" center>
          {t(hasAddressBook() ? "none" : "noneWithoutBook")}
        </Text>
      )}
      {valid.length > limit && <Banner tone="bad" message={t("overLimit", { limit, count: valid.length - limit })} />}
      {invalid.length > 0 && (
        <Banner
          tone="attention"
          message={t("toMend", { count: invalid.length })}
          actions={
            invalid.length > 1 && !disabled ? [{ label: t("removeInvalid"), onPress: () => onChange(valid) }] : []
          }
        />
      )}
      <FoldedRows items={invalid} renderRow={renderInvalid} />
      {searchable && <SearchField label={t("find")} value={search} onChangeText={setSearch} />}
      {searchable && found.length === 0 && (
        <Text variant="secondary" center>
          {t("noMatch")}
        </Text>
      )}
      <FoldedRows items={found} renderRow={renderValid} />
    </Column>
  );
}
