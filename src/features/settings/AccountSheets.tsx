import { confirmEmail, removeEmail, requestEmailCode, updateMe, type CodeSent, type User } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionError, Button, FormSheet, FormTextField, Sheet, toast, useSchemaForm } from "@/components";
import { CodeEntry } from "@/features/sign-in";
import { call, refresh, useAction } from "@/services";
import { updateUser } from "@/state";

interface AccountSheetProps {
  user: User;
  onClose: () => void;
}

const showingUser = (onClose: () => void) => async (user: User) => {
  await updateUser(user);
  onClose();
};

export function NameSheet({ user, onClose }: AccountSheetProps) {
  const { t } = useTranslation("settings");
  const form = useSchemaForm(updateMe.body, { name: user.name ?? "" });
  const save = useAction(updateMe, { onSuccess: showingUser(onClose) });
  return (
    <FormSheet title={t("name")} form={form} action={save} onSubmit={(body) => save.run({ body })} onClose={onClose}>
      <FormTextField control={form.control} name="name" label={t("name")} hint={t("nameHint")} autoComplete="name" />
    </FormSheet>
  );
}

export function EmailSheet({ user, onClose }: AccountSheetProps) {
  const { t } = useTranslation("settings");
  const [asked, setAsked] = useState<{ email: string; sent: CodeSent } | null>(null);
  const form = useSchemaForm(requestEmailCode.body, { email: user.email ?? "" });
  const ask = useAction(requestEmailCode, { scope: false, onSuccess: (sent, { body }) => setAsked({ ...body, sent }) });
  const remove = useAction(removeEmail, { scope: "me", onSuccess: showingUser(onClose) });

  async function confirmWith(email: string, code: string) {
    await showingUser(onClose)(await call(confirmEmail, { body: { email, code } }));
    toast(t("email.added"));
    await refresh("me");
  }

  if (asked) {
    const { email, sent } = asked;
    return (
      <Sheet title={t("email.title")} description={t("email.sentTo", { email })} dirty onClose={onClose}>
        <CodeEntry
          sent={sent}
          submitLabel={t("email.confirm")}
          onSubmit={(code) => confirmWith(email, code)}
          onResend={() => call(requestEmailCode, { body: { email } })}
        />
      </Sheet>
    );
  }
  return (
    <FormSheet
      title={t("email.title")}
      description={t("email.why")}
      saveLabel={t("email.getCode")}
      form={form}
      action={ask}
      onSubmit={(body) => ask.run({ body })}
      onClose={onClose}
      footer={
        user.email && (
          <>
            <ActionError action={remove} />
            <Button variant="danger" label={t("email.remove")} busy={remove.busy} onPress={() => remove.run({})} />
          </>
        )
      }
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t("email.address")}
        keypad="email"
        autoComplete="email"
      />
    </FormSheet>
  );
}
