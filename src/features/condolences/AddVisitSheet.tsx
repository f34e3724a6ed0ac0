import {
  addVisit,
  CONDOLENCE_KINDS,
  newVisitSchema,
  normalisePhone,
  tidyLine,
  visitorIndex,
  type NewVisit,
} from "@memorial/domain";
import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner, Button, FormChips, Sheet, useSchemaForm } from "@/components";
import { useLanguage } from "@/locales";
import { queueEdit, useTask } from "@/services";
import { useHallId } from "@/state";
import { scopeOf, useKnownVisitors } from "./records";
import { describeVisitor, VisitFields } from "./VisitFields";

const BLANK = { kind: "inperson", name: "", phone: "", relation: "", body: "" } as const;
const KINDS = ["inperson", "remote"] as const;

export function AddVisitSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("condolences");
  const language = useLanguage();
  const id = useHallId();
  const form = useSchemaForm(newVisitSchema, BLANK);
  const [lastAdded, setLastAdded] = useState<string>();

  const { name = "", phone, relation, body } = useWatch({ control: form.control });
  const isTyped = [name, phone, relation, body].some(Boolean);
  const known = useKnownVisitors();
  const index = useMemo(() => visitorIndex(known), [known]);
  const duplicate = index.likelyDuplicateOf({
    name,
    phone: normalisePhone(phone ?? ""),
    relation: tidyLine(relation ?? ""),
  });

  // As a task, so that a double tap records one visit.
  const { run: save } = useTask(async () => {
    let saved: NewVisit | undefined;
    await form.handleSubmit(async (visit) => {
      const label = t("visit.recording", { name: visit.name });
      await queueEdit(addVisit, { params: { id }, body: visit }, { scope: scopeOf(id), label });
      saved = visit;
    })();
    if (!saved) return;
    setLastAdded(saved.name);
    form.reset({ ...BLANK, kind: saved.kind }, { keepFieldsRef: true });
    form.setFocus("name");
  });

  return (
    <Sheet
      title={t("visit.add")}
      description={t("visit.description")}
      dirty={isTyped}
      onClose={onClose}
      footer={
        <>
          {duplicate && <Banner tone="attention" message={t("visit.duplicate", { who: describeVisitor(duplicate) })} />}
          {!!lastAdded && !isTyped && <Banner tone="good" message={t("visit.added", { name: lastAdded })} />}
          <Button label={t(duplicate ? "visit.saveAnyway" : "visit.saveAndNext")} onPress={save} />
        </>
      }
    >
      <FormChips
        control={form.control}
        name="kind"
        label={t("fields.kind")}
        {...{ hideLabel: true }}
        options={KINDS.map((value) => ({ value, label: CONDOLENCE_KINDS[value][language] }))}
      />
      <VisitFields form={form} onSubmit={save} />
    </Sheet>
  );
}
