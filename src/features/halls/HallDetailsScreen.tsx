import {
  checkedFactsSchema,
  HALL_FACTS,
  hallStatusSchema,
  updateHall,
  type HallDetail,
  type HallStatus,
} from "@memorial/domain";
import { Redirect } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionError,
  Button,
  Card,
  confirm,
  RadioRow,
  Screen,
  SectionHeader,
  showFieldErrors,
  toast,
  useLeaveGuard,
  useSchemaForm,
} from "@/components";
import { useAction } from "@/services";
import { useHall } from "@/state";
import { FactFields } from "./FactFields";

function StatusChoice({ hall }: { hall: HallDetail }) {
  const { t } = useTranslation("halls");
  const change = useAction(updateHall);

  async function choose(status: HallStatus) {
    if (status === hall.status) return;
    const agreed = await confirm({
      title: t(`life.${status}.question`),
      message: t(`life.${status}.meaning`),
      confirmLabel: t(`life.${status}.confirm`),
    });
    if (agreed) await change.run({ params: { id: hall.id }, body: { status } });
  }

  return (
    <>
      <Card rows role="radiogroup" aria-label={t("status.title")}>
        {hallStatusSchema.options.map((status) => (
          <RadioRow
            key={status}
            title={t(`status.${status}`)}
            subtitle={t(`life.${status}.meaning`)}
            checked={status === hall.status}
            disabled={change.busy}
            onSelect={() => choose(status)}
          />
        ))}
      </Card>
      <ActionError action={change} />
    </>
  );
}

function Details({ hall, editable }: { hall: HallDetail; editable: boolean }) {
  const { t } = useTranslation(["halls", "common"]);
  const { deceasedName, room, startDate, endDate } = hall;
  const form = useSchemaForm(checkedFactsSchema, { deceasedName, room, startDate, endDate });
  const { isDirty, dirtyFields } = form.formState;
  const save = useAction(updateHall, {
    onSuccess(saved) {
      form.reset(checkedFactsSchema.parse(saved));
      toast(t("details.saved"));
    },
    onError: (error) => showFieldErrors(form, error),
  });
  useLeaveGuard(isDirty);

  // The family may be correcting the same facts in the notice. Only what was typed here is kept, and only that is sent.
  useEffect(() => {
    form.reset({ deceasedName, room, startDate, endDate }, { keepDirtyValues: true });
  }, [form, deceasedName, room, startDate, endDate]);
  const submit = form.handleSubmit((facts) => {
    const typed = HALL_FACTS.filter((fact) => dirtyFields[fact]).map((fact) => [fact, facts[fact]] as const);
    return save.run({ params: { id: hall.id }, body: Object.fromEntries(typed) });
  });

  return (
    <Screen
      title={t("details.title")}
      footer={
        editable &&
        isDirty && (
          <>
            <ActionError action={save} />
            <Button label={t("common:save")} busy={save.busy} onPress={submit} />
          </>
        )
      }
    >
      <SectionHeader title={t("status.title")} />
      <StatusChoice hall={hall} />
      <SectionHeader title={t("details.facts")} />
      <Card>
        <FactFields control={form.control} hallId={hall.id} disabled={!editable} />
      </Card>
    </Screen>
  );
}

export function HallDetailsScreen() {
  const { id, hall, may } = useHall();
  if (!hall) return null;
  return may("hall.setStatus") ? (
    <Details hall={hall} editable={may("hall.edit")} />
  ) : (
    <Redirect href={`/hall/${id}`} />
  );
}
