import { CODE_DIGITS, describeWait, type CodeSent } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionError, Banner, Button, CodeCells, toast } from "@/components";
import { useLanguage } from "@/locales";
import { useInstallation, useTask, type CallError } from "@/services";
import { inSeconds, useSecondsLeft } from "./use-seconds-left";

interface CodeEntryProps {
  sent: CodeSent;
  submitLabel: string;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<CodeSent>;
  /** Who can lift a lock. */
  lockHelp?: string;
}

const onTheClock = (seconds: number) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
const isAboutCode = (error: CallError) =>
  ["wrong_code", "code_expired", "sign_in_locked"].includes(error.code) || "code" in error.fields;

/** Takes a code that has just been sent, and says how long it lasts and how long a lock does. */
export function CodeEntry({ sent, submitLabel, onSubmit, onResend, lockHelp }: CodeEntryProps) {
  const { t } = useTranslation("sign-in");
  const language = useLanguage();
  const trial = useInstallation().data?.trial;
  const [code, setCode] = useState("");
  const [expiresAt, setExpiresAt] = useState(() => inSeconds(sent.expiresInSeconds));
  const [unlocksAt, setUnlocksAt] = useState(() => inSeconds(sent.lockedForSeconds));
  const validFor = useSecondsLeft(expiresAt);
  const lockedFor = useSecondsLeft(unlocksAt);

  const submit = useTask(onSubmit, {
    onError(error) {
      if (error.status === undefined || !isAboutCode(error)) return;
      if (!error.fields.code) setCode("");
      if (error.code === "code_expired") setExpiresAt(0);
      setUnlocksAt(inSeconds(error.retryAfterSeconds));
    },
  });
  const resend = useTask(onResend, {
    onSuccess(again) {
      setCode("");
      submit.reset();
      setExpiresAt(inSeconds(again.expiresInSeconds));
      setUnlocksAt(inSeconds(again.lockedForSeconds));
      toast(t("sentAgain"));
    },
  });

  function type(digits: string) {
    setCode(digits);
    if (digits.length === CODE_DIGITS && digits !== code) void submit.run(digits);
  }

  const codeError = submit.error && isAboutCode(submit.error) ? submit.error : null;
  const wrong = codeError && !codeError.retryAfterSeconds ? (codeError.fields.code ?? codeError.message) : undefined;
  const timeLeft = t("validFor", { time: onTheClock(validFor) });
  return (
    <>
      <CodeCells
        autoFocus
        label={t("code")}
        value={code}
        onChange={type}
        hint={validFor > 0 ? timeLeft : undefined}
        error={validFor > 0 ? wrong : t("codeExpired")}
      />
      {lockedFor > 0 && (
        <Banner
          tone="bad"
          icon="lock-closed-outline"
          title={t("locked")}
          message={`${t("lockedFor", { wait: describeWait(lockedFor)[language] })} ${lockHelp ?? ""}`.trim()}
        />
      )}
      {trial && <Banner icon="flask-outline" title={t("trialTitle")} message={t("trialCode")} />}
      {!codeError && <ActionError action={submit} />}
      <ActionError action={resend} />
      <Button label={submitLabel} busy={submit.busy} onPress={() => submit.run(code)} />
      <Button variant="secondary" label={t("resend")} busy={resend.busy} onPress={() => resend.run()} />
    </>
  );
}
