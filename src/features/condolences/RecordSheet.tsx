import { eraseGuestNumber, formatPhone } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionError, Card, confirm, Row, Sheet, toast } from "@/components";
import { useAction } from "@/services";
import { useHall } from "@/state";
import { CorrectionSheet } from "./CorrectionSheet";
import { setMessageHidden } from "./hiding";
import { useTimeOf } from "./RecordCard";
import type { ShownRecord } from "./records";

/** What can be done with one record. */
export function RecordSheet({ record, onClose }: { record: ShownRecord; onClose: () => void }) {
  const { t } = useTranslation("condolences");
  const { id, may } = useHall();
  const { name, phone, hidden, byGuest } = record;
  const time = useTimeOf(record);
  const [correcting, setCorrecting] = useState(false);
  const erasure = useAction(eraseGuestNumber, {
    onSuccess() {
      onClose();
      toast(t("record.erased"));
    },
  });

  async function erase(number: string) {
    const isSure = await confirm({
      title: t("record.eraseTitle", { name }),
      message: t("record.eraseMessage", { phone: formatPhone(number) }),
      confirmLabel: t("record.erase"),
      destructive: true,
    });
    if (isSure) await erasure.run({ params: { id }, body: { phone: number } });
  }

  function toggleHidden() {
    onClose();
    return setMessageHidden(record, !hidden);
  }

  if (correcting) return <CorrectionSheet record={record} onClose={onClose} />;

  const editable = may("condolences.edit");
  const hidingHint = record.familyOnly ? "record.familyOnlyHint" : hidden ? "record.showHint" : "record.hideHint";
  const correction = !byGuest ? "record.correct" : phone ? "record.changeNumber" : "record.addNumber";
  return (
    <Sheet
      bare
      title={name}
      description={[record.relation, time, t(record.thanked ? "marks.thanked" : "marks.notThanked")]
        .filter(Boolean)
        .join(" · ")}
      busy={erasure.busy}
      onClose={onClose}
      footer={<ActionError action={erasure} />}
    >
      <Card rows>
        <Row
          icon="call-outline"
          title={phone ? formatPhone(phone) : t("record.noNumber")}
          subtitle={record.phoneFromGuest ? t("record.guestsNumber") : null}
        />
        {editable && <Row icon="create-outline" title={t(correction)} onPress={() => setCorrecting(true)} />}
        {editable && (record.kind === "message" || hidden) && (
          <Row
            icon={hidden ? "eye-outline" : "eye-off-outline"}
            title={t(hidden ? "record.show" : "record.hide")}
            subtitle={t(hidingHint)}
            onPress={toggleHidden}
          />
        )}
        {phone && may("personalData.erase") && (
          <Row
            danger
            icon="trash-outline"
            title={t("record.erase")}
            subtitle={t("record.eraseHint")}
            disabled={erasure.busy || record.pending}
            onPress={() => erase(phone)}
          />
        )}
      </Card>
    </Sheet>
  );
}
