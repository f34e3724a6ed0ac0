import { completeSetup, setupSchema } from "@memorial/domain";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import {
  ActionError,
  Button,
  Card,
  EmptyState,
  FormTextField,
  Screen,
  SectionHeader,
  showFieldErrors,
  Text,
  useSchemaForm,
} from "@/components";
import { useAction, useInstallation } from "@/services";
import { startSession } from "@/state";
import { FuneralHomeFields, NO_FUNERAL_HOME } from "./FuneralHomeForm";

const HOME_FIELDS = { name: "funeralHome.name", address: "funeralHome.address", phone: "funeralHome.phone" } as const;

/** Opened by the link that the server prints at its first start. */
export function SetupScreen() {
  const { t } = useTranslation(["settings", "common"]);
  const { token = "" } = useLocalSearchParams<{ token?: string }>();
  const isDone = useInstallation().data?.awaitingSetup === false;
  const form = useSchemaForm(setupSchema.omit({ token: true }), { funeralHome: NO_FUNERAL_HOME, name: "", phone: "" });
  const setUp = useAction(completeSetup, { onSuccess: startSession, onError: (error) => showFieldErrors(form, error) });
  const header = { title: t("setup.title"), overline: t("common:appName") };

  if (isDone && !form.formState.isSubmitted) {
    const action = { label: t("setup.toSignIn"), onPress: () => router.replace("/sign-in") };
    return (
      <Screen {...header}>
        <EmptyState icon="checkmark-outline" title={t("setup.done")} message={t("setup.doneHelp")} action={action} />
      </Screen>
    );
  }
  const submit = form.handleSubmit((details) => setUp.run({ body: { ...details, token } }));
  return (
    <Screen
      {...header}
      footer={
        <>
          <ActionError action={setUp} />
          <Button label={t("setup.start")} busy={setUp.busy} onPress={submit} />
        </>
      }
    >
      <SectionHeader title={t("home.title")} />
      <Card>
        <Text variant="secondary">{t("home.shownOn")}</Text>
        <FuneralHomeFields control={form.control} names={HOME_FIELDS} />
      </Card>
      <SectionHeader title={t("setup.admin")} />
      <Card>
        <FormTextField control={form.control} name="name" label={t("setup.adminName")} optional />
        <FormTextField
          control={form.control}
          name="phone"
          label={t("setup.adminPhone")}
          hint={t("setup.adminPhoneHint")}
          keypad="phone"
          autoComplete="tel"
          onSubmitEditing={submit}
        />
      </Card>
    </Screen>
  );
}
