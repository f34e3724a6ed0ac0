import { formatPhone, listStaff, nameOrNumber, personFormSchema, type PersonForm } from "@memorial/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, confirm, FormSheet, FormTextField, QueryView, RadioRow, useSchemaForm } from "@/components";
import { useList, type Action } from "@/services";

export const useStaff = () => useList(listStaff, {}, { scope: "staff" });

/** A row's title and subtitle. */
export const personLines = (person: { name: string | null; phone: string }) => ({
  title: nameOrNumber(person),
  subtitle: person.name && formatPhone(person.phone),
});

interface InviteSheetProps {
  title: string;
  description: string;
  action: Pick<Action, "busy" | "error" | "retry">;
  onInvite: (person: PersonForm) => unknown;
  onClose: () => void;
}

/** Takes a name and a number, and shows the number back before its holder is let in. */
export function InviteSheet({ onInvite, ...sheet }: InviteSheetProps) {
  const { t } = useTranslation("settings");
  const form = useSchemaForm(personFormSchema, { name: "", phone: "" });

  async function invite(person: PersonForm) {
    const question = { title: formatPhone(person.phone), message: t("invite.check"), confirmLabel: t("invite.send") };
    if (await confirm(question)) await onInvite(person);
  }

  return (
    <FormSheet {...sheet} form={form} saveLabel={t("invite.next")} onSubmit={invite}>
      <FormTextField control={form.control} name="phone" label={t("phone")} keypad="phone" autoComplete="off" />
      <FormTextField control={form.control} name="name" label={t("name")} optional autoComplete="off" />
    </FormSheet>
  );
}

interface ColleagueChoiceProps {
  value: string | null;
  onChange: (userId: string) => void;
  except?: readonly string[];
}

export function ColleagueChoice({ value, onChange, except = [] }: ColleagueChoiceProps): ReactNode {
  const { t } = useTranslation("settings");
  const staff = useStaff();
  const choices = staff.items.filter(({ active, userId }) => active && !except.includes(userId));
  const empty = { icon: "people-outline", title: t("staff.nobodyElse"), message: t("staff.addInSettings") } as const;
  return (
    <QueryView query={staff} empty={empty} isEmpty={() => choices.length === 0}>
      {() => (
        <Card rows role="radiogroup" aria-label={t("staff.title")}>
          {choices.map((colleague) => (
            <RadioRow
              key={colleague.userId}
              {...personLines(colleague)}
              checked={colleague.userId === value}
              onSelect={() => onChange(colleague.userId)}
            />
          ))}
        </Card>
      )}
    </QueryView>
  );
}
