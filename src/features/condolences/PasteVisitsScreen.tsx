import {
  addVisits,
  formatPhone,
  LIMITS,
  readVisitList,
  Refusal,
  type PastedVisit,
  type Visitor,
} from "@memorial/domain";
import { Redirect, router } from "expo-router";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  ActionError,
  Banner,
  Button,
  Card,
  CheckboxRow,
  confirmDiscard,
  Figures,
  ListScreen,
  Text,
  TextField,
  toast,
  useDebounced,
} from "@/components";
import { useLanguage } from "@/locales";
import { readClipboard, useAction } from "@/services";
import { useHall } from "@/state";
import { scopeOf, useKnownVisitors } from "./records";
import { describeVisitor, VISIT_FIELDS } from "./VisitFields";

// The preview is worked out on the device, so its list has no loading or failed state.
const AT_HAND = { data: true, error: null, fetchStatus: "idle", refetch: async () => undefined } as const;

function readOrRefuse(text: string, known: readonly Visitor[]): { rows: PastedVisit[]; refusal?: Refusal } {
  try {
    return { rows: readVisitList(text, known) };
  } catch (error) {
    if (error instanceof Refusal) return { rows: [], refusal: error };
    throw error;
  }
}

function PreviewRow({ row, checked, onToggle }: { row: PastedVisit; checked: boolean; onToggle: () => void }) {
  const { t } = useTranslation("condolences");
  const language = useLanguage();
  const { visit, problems, duplicateOf, numberInNote } = row;
  const warnings = [
    ...VISIT_FIELDS.map((field) => problems?.[field] && `${t(`fields.${field}`)}: ${problems[field][language]}`),
    duplicateOf && t("visit.duplicate", { who: describeVisitor(duplicateOf) }),
    numberInNote && t("paste.numberInNote"),
  ].filter(Boolean);
  return (
    <Card rows shape="tile" selected={checked}>
      <CheckboxRow
        title={visit.name || t("paste.unnamed")}
        subtitle={[visit.relation, visit.phone && formatPhone(visit.phone), visit.body].filter(Boolean).join(" · ")}
        checked={checked}
        onChange={problems ? () => undefined : onToggle}
      >
        {warnings.length > 0 && (
          <Text variant="secondary" tone="error">
            {warnings.join("\n")}
          </Text>
        )}
      </CheckboxRow>
    </Card>
  );
}

export function PasteVisitsScreen() {
  const { t } = useTranslation("condolences");
  const language = useLanguage();
  const { id, may } = useHall();
  const [typed, setTyped] = useState("");
  const [ticks, setTicks] = useState<Record<number, boolean>>({});
  const text = useDebounced(typed);
  const known = useKnownVisitors();
  const { rows, refusal } = useMemo(() => readOrRefuse(text, known), [text, known]);

  const isChosen = (row: PastedVisit, index: number) => !row.problems && (ticks[index] ?? !row.duplicateOf);
  const visits = rows.filter(isChosen).map((row) => row.visit);
  const duplicates = rows.filter((row) => row.duplicateOf).length;
  const tooMany = visits.length > LIMITS.pastedVisits ? t("paste.tooMany", { most: LIMITS.pastedVisits }) : undefined;

  const leave = () => router.dismissTo(`/hall/${id}/condolences`);
  const save = useAction(addVisits, {
    scope: scopeOf(id),
    onSuccess({ added }) {
      toast(t("paste.saved", { count: added }));
      leave();
    },
  });

  function replaceText(pasted: string) {
    setTyped(pasted);
    setTicks({});
    save.reset();
  }

  if (!may("visits.record")) return <Redirect href={`/hall/${id}/condolences`} />;
  return (
    <ListScreen
      title={t("paste.title")}
      onBack={async () => (typed.trim() === "" || (await confirmDiscard())) && leave()}
      query={AT_HAND}
      items={rows}
      empty={{ icon: "clipboard-outline", title: t(text.trim() ? "paste.nobody" : "paste.empty") }}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item, index }) => (
        <PreviewRow
          row={item}
          checked={isChosen(item, index)}
          onToggle={() => setTicks({ ...ticks, [index]: !isChosen(item, index) })}
        />
      )}
      footer={
        rows.length > 0 && (
          <>
            <ActionError action={save} />
            <Button
              label={t("paste.save", { count: visits.length })}
              busy={save.busy}
              disabled={visits.length === 0 || !!tooMany || text !== typed}
              onPress={() => save.run({ params: { id }, body: { visits } })}
            />
          </>
        )
      }
    >
      <Card>
        <TextField
          multiline
          label={t("paste.label")}
          hint={t("paste.hint")}
          error={refusal?.wording[language] ?? tooMany}
          value={typed}
          onChangeText={replaceText}
          autoCorrect={false}
          style={styles.list}
        />
        {typed === "" && (
          <Button
            compact
            variant="secondary"
            icon="clipboard-outline"
            label={t("paste.fromClipboard")}
            onPress={async () => replaceText(await readClipboard())}
          />
        )}
        {rows.length > 0 && (
          <Figures
            items={[
              { label: t("paste.figures.chosen"), value: visits.length },
              { label: t("paste.figures.duplicates"), value: duplicates },
              { label: t("paste.figures.problems"), value: rows.filter((row) => row.problems).length },
            ]}
          />
        )}
      </Card>
      {duplicates > 0 && <Banner tone="attention" message={t("paste.duplicatesLeftOut")} />}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ list: { maxHeight: 160 } });
