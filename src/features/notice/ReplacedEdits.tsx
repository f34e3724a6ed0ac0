import {
  describeAccount,
  dismissReplacedEdits,
  formatInstant,
  formatMoment,
  formatPhone,
  type AccountFields,
  type Moment,
  type MournerFields,
  type ReplacedEdit,
} from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionError, Banner, Button, Card, Sheet, Text, Well } from "@/components";
import { currentLanguage, i18n, useLanguage } from "@/locales";
import { copyText, useAction } from "@/services";
import { useEditor } from "./editor";
import { showNotice, type NoticeField } from "./use-notice";

const CHOICES: Partial<Record<NoticeField, string>> = { sex: "sexes", faith: "faiths", roomState: "roomStates" };

const fieldOf = ({ key }: ReplacedEdit) => key.split(".")[0] as NoticeField;

const describeMourner = ({ relation, name, phone }: MournerFields) =>
  [relation, name, phone && formatPhone(phone)].filter(Boolean).join(" ");

function describe(field: NoticeField, value: unknown): string {
  if (value === null || value === "") return i18n.t("notice:replaced.empty");
  if (Array.isArray(value)) return value.map((row) => describe(field, row)).join("\n");
  if (field === "accounts") return describeAccount(value as AccountFields);
  if (field === "mourners") return describeMourner(value as MournerFields);
  if (field === "encoffining" || field === "departure") return formatMoment(value as Moment, currentLanguage());
  if (field === "videoId") return i18n.t("notice:replaced.video");
  if (typeof value === "boolean") return i18n.t(value ? "notice:replaced.on" : "notice:replaced.off");
  const text = String(value);
  return CHOICES[field] ? i18n.t(`notice:${CHOICES[field]}.${text}`, { defaultValue: text }) : text;
}

function ReplacedCard({ edit }: { edit: ReplacedEdit }) {
  const { t } = useTranslation(["notice", "common"]);
  const language = useLanguage();
  const field = fieldOf(edit);
  const mine = describe(field, edit.value);
  return (
    <Card shape="tile">
      <Text variant="label">{t(`fields.${field}`)}</Text>
      <Text variant="secondary">{t("replaced.by", { by: edit.by, when: formatInstant(edit.at, language) })}</Text>
      <Well>
        <Text variant="overline">{t("replaced.mine")}</Text>
        <Text selectable>{mine}</Text>
      </Well>
      <Button compact variant="secondary" icon="copy-outline" label={t("common:copy")} onPress={() => copyText(mine)} />
    </Card>
  );
}

/** Tells whoever lost to a later edit, and shows what they had written. */
export function ReplacedEdits() {
  const { t } = useTranslation("notice");
  const { notice, readOnly } = useEditor();
  const [open, setOpen] = useState(false);
  const dismiss = useAction(dismissReplacedEdits, { scope: false, onSuccess: showNotice });
  if (readOnly || notice.replaced.length === 0) return null;

  const fields = [...new Set(notice.replaced.map((edit) => t(`fields.${fieldOf(edit)}`)))].join(", ");
  const acknowledge = async () => (await dismiss.run({ params: { id: notice.hallId } })) && setOpen(false);
  return (
    <>
      <Banner
        tone="attention"
        title={t("replaced.title")}
        message={fields}
        actions={[{ label: t("replaced.open"), onPress: () => setOpen(true) }]}
      />
      <Sheet
        bare
        open={open}
        title={t("replaced.title")}
        description={t("replaced.hint")}
        onClose={() => setOpen(false)}
        onSave={acknowledge}
        saveLabel={t("replaced.dismiss")}
        busy={dismiss.busy}
        footer={<ActionError action={dismiss} />}
      >
        {notice.replaced.map((edit) => (
          <ReplacedCard key={edit.key} edit={edit} />
        ))}
      </Sheet>
    </>
  );
}
