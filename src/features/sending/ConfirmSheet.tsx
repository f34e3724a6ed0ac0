import { isReachable, sendNotice, type Recipient, type Sender } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionError, Banner, Card, CheckboxRow, Sheet } from "@/components";
import { refresh, useAction } from "@/services";
import { useHall } from "@/state";
import { TextPreview } from "./TextPreview";

interface ConfirmSheetProps {
  open: boolean;
  recipients: readonly Recipient[];
  /** Numbers that have the notice already. */
  told: ReadonlyMap<string, string>;
  sender: Sender;
  text: string;
  onSent: () => void;
  onClose: () => void;
}

/** Stays mounted while closed, so that a send that timed out keeps its Idempotency-Key. */
export function ConfirmSheet({ open, recipients, told, sender, text, onSent, onClose }: ConfirmSheetProps) {
  const { t } = useTranslation("sending");
  const { id } = useHall();
  const [again, setAgain] = useState(false);
  const send = useAction(sendNotice, {
    scope: [id, "sends"],
    onSuccess: onSent,
    onError: () => void refresh([id, "notice"]),
  });
  const valid = recipients.filter(isReachable);
  const untold = valid.filter(({ phone }) => !told.has(phone));
  const going = again ? valid : untold;
  const [toldCount, invalidCount] = [valid.length - untold.length, recipients.length - valid.length];

  function close() {
    setAgain(false);
    send.reset();
    onClose();
  }

  return (
    <Sheet
      bare
      open={open}
      title={t("confirm.title")}
      description={going.length > 0 ? t("confirm.description", { count: going.length }) : t("confirm.allTold")}
      saveLabel={t("confirm.send")}
      saveDisabled={going.length === 0}
      busy={send.busy}
      footer={<ActionError action={send} />}
      onSave={() => send.run({ params: { id }, body: { recipients: going, sender, expectedText: text } })}
      onClose={close}
    >
      {toldCount > 0 && (
        <Card rows shape="tile">
          <CheckboxRow title={t("confirm.again", { count: toldCount })} checked={again} onChange={setAgain} />
        </Card>
      )}
      {invalidCount > 0 && <Banner tone="attention" message={t("confirm.invalid", { count: invalidCount })} />}
      <TextPreview text={text} />
    </Sheet>
  );
}
