import { channelOf, formatPhone, requestCode, verifyCode, type CodeSent } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import {
  ActionError,
  Banner,
  Button,
  Card,
  Chrysanthemum,
  Column,
  FormTextField,
  Screen,
  showFieldErrors,
  Text,
  useSchemaForm,
} from "@/components";
import { call, useAction, useInstallation } from "@/services";
import { startSession, useSessionStore } from "@/state";
import { space } from "@/theme/tokens";
import { CodeEntry } from "./CodeEntry";

interface Asked {
  identifier: string;
  sent: CodeSent;
}

function IdentifierStep({ typed, onAsked }: { typed: string; onAsked: (asked: Asked) => void }) {
  const { t } = useTranslation("sign-in");
  const installation = useInstallation().data;
  const expired = useSessionStore((state) => state.expired);
  const offersEmail = installation?.emailSignIn ?? true;
  const form = useSchemaForm(requestCode.body, { identifier: typed });
  const ask = useAction(requestCode, {
    scope: false,
    onSuccess: (sent, { body }) => onAsked({ identifier: body.identifier, sent }),
    onError: (error) => showFieldErrors(form, error),
  });
  const submit = form.handleSubmit((body) => ask.run({ body }));
  // Most people type a number, so a phone opens its large keypad until they ask for letters.
  const [wantsLetters, setWantsLetters] = useState(channelOf(typed) === "email");

  return (
    <>
      {expired && <Banner tone="attention" message={t("sessionEnded")} />}
      {installation?.awaitingSetup && <Banner tone="attention" title={t("notSetUp")} message={t("openSetupLink")} />}
      <Text tone="secondary" center>
        {t("welcome")}
      </Text>
      <FormTextField
        key={String(wantsLetters)}
        control={form.control}
        name="identifier"
        label={t(offersEmail ? "phoneOrEmail" : "phone")}
        keypad={wantsLetters ? "email" : "phone"}
        autoComplete={wantsLetters ? "email" : "tel"}
        autoFocus={wantsLetters && Platform.OS !== "web"}
        enterKeyHint="next"
        onSubmitEditing={submit}
      />
      {!ask.error?.fields.identifier && <ActionError action={ask} />}
      <Button label={t("getCode")} busy={ask.busy} onPress={submit} />
      {offersEmail && (
        <Button
          compact
          variant="quiet"
          label={t(wantsLetters ? "usePhone" : "useEmail")}
          onPress={() => setWantsLetters(!wantsLetters)}
        />
      )}
    </>
  );
}

function CodeStep({ identifier, sent, onBack }: Asked & { onBack: () => void }) {
  const { t } = useTranslation("sign-in");
  const channel = channelOf(identifier);
  return (
    <>
      <Column gap="xs">
        <Text variant="heading" center>
          {formatPhone(identifier)}
        </Text>
        <Text variant="secondary" center>
          {t(`sentBy.${channel}`)}
        </Text>
      </Column>
      <CodeEntry
        sent={sent}
        submitLabel={t("title")}
        lockHelp={t("lockHelp")}
        onSubmit={async (code) => startSession(await call(verifyCode, { body: { identifier, code } }))}
        onResend={() => call(requestCode, { body: { identifier } })}
      />
      <Button compact variant="quiet" label={t(`change.${channel}`)} onPress={onBack} />
    </>
  );
}

export function SignInScreen() {
  const { t } = useTranslation(["sign-in", "common"]);
  const home = useInstallation().data?.funeralHome;
  const [asked, setAsked] = useState<Asked | null>(null);
  const [typed, setTyped] = useState("");

  function goBack() {
    setTyped(formatPhone(asked?.identifier ?? ""));
    setAsked(null);
  }

  return (
    <Screen centered title={t("title")} overline={home?.name ?? t("common:appName")}>
      <Card shape="hero" style={styles.card}>
        {!asked && (
          <Column align="center">
            <Chrysanthemum size={104} />
          </Column>
        )}
        {asked ? <CodeStep {...asked} onBack={goBack} /> : <IdentifierStep typed={typed} onAsked={setAsked} />}
      </Card>
      {home && (
        <Text variant="secondary" tone="tertiary" center selectable>
          {t("help", { phone: home.phone })}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { padding: space.xl } });
