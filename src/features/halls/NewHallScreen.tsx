import {
  addDays,
  createHall,
  formatPhone,
  newHallSchema,
  seoulDay,
  USUAL_FUNERAL_DAYS,
  type NewHall,
} from "@memorial/domain";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionError,
  Button,
  Card,
  Column,
  Divider,
  FormTextField,
  Screen,
  SectionHeader,
  Sheet,
  Text,
  toast,
  useLeaveGuard,
  useSchemaForm,
} from "@/components";
import { FuneralHomePrompt } from "@/features/settings";
import { useLanguage } from "@/locales";
import { useAction } from "@/services";
import { DateWarning, FactFields, RoomWarning } from "./FactFields";
import { funeralDays } from "./HallSummary";

function blankHall(): NewHall {
  const startDate = seoulDay(Date.now());
  const endDate = addDays(startDate, USUAL_FUNERAL_DAYS - 1);
  return { deceasedName: "", room: "", startDate, endDate, chiefMournerPhone: "" };
}

function Review({ hall }: { hall: NewHall }) {
  const { t } = useTranslation(["halls", "common"]);
  return (
    <>
      <Column gap="xs">
        <Text variant="secondary" center>
          {t("form.chiefPhone")}
        </Text>
        <Text variant="display" center>
          {formatPhone(hall.chiefMournerPhone)}
        </Text>
      </Column>
      <Divider />
      <Column gap="xs">
        <Text variant="label" center>{`${t("common:deceased", { name: hall.deceasedName })} · ${hall.room}`}</Text>
        <Text variant="secondary" center>
          {funeralDays(hall, useLanguage())}
        </Text>
      </Column>
      <RoomWarning {...hall} />
      <DateWarning {...hall} />
    </>
  );
}

export function NewHallScreen() {
  const { t } = useTranslation(["halls", "common"]);
  const form = useSchemaForm(newHallSchema, blankHall());
  const [reviewed, setReviewed] = useState<NewHall | null>(null);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const create = useAction(createHall, {
    onSuccess({ id }) {
      setReviewed(null);
      allowLeaving();
      router.dismissTo("/halls");
      toast(t("form.created"), { label: t("common:open"), onPress: () => router.push(`/hall/${id}`) });
    },
  });

  const review = form.handleSubmit((hall) => {
    create.reset();
    setReviewed(hall);
  });
  return (
    <Screen title={t("newHall")} footer={<Button label={t("common:save")} onPress={review} />}>
      <FuneralHomePrompt />
      <Card>
        <FactFields control={form.control} />
      </Card>
      <SectionHeader title={t("members.chief")} />
      <Card>
        <FormTextField
          control={form.control}
          name="chiefMournerPhone"
          label={t("form.chiefPhone")}
          hint={t("form.chiefPhoneHint")}
          keypad="phone"
          autoComplete="off"
          onSubmitEditing={review}
        />
      </Card>
      {reviewed && (
        <Sheet
          title={t("form.review")}
          description={t("form.reviewWhy")}
          saveLabel={t("form.invite")}
          busy={create.busy}
          onSave={() => create.run({ body: reviewed })}
          onClose={() => setReviewed(null)}
          footer={<ActionError action={create} />}
        >
          <Review hall={reviewed} />
        </Sheet>
      )}
    </Screen>
  );
}
