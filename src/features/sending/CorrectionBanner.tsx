import { getCorrectionOffer, sendCorrection } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionError, Banner, Sheet, toast } from "@/components";
import { refresh, useAction, useResource } from "@/services";
import { useHall } from "@/state";
import { useSendsFollowNotice } from "./queries";
import { TextPreview } from "./TextPreview";

/** Offers the correction text once a time or a place has changed after a send. Shows nothing otherwise. */
export function CorrectionBanner() {
  const { t } = useTranslation("sending");
  const { id, may } = useHall();
  const scope = [id, "sends"] as const;
  const [open, setOpen] = useState(false);
  const offer = useResource(
    getCorrectionOffer,
    { params: { id } },
    { scope, enabled: may("notice.send"), staleTime: 0 },
  ).data;
  useSendsFollowNotice();
  const send = useAction(sendCorrection, {
    scope,
    onError: () => void refresh(scope),
    onSuccess({ items }) {
      setOpen(false);
      toast(t("correction.sent", { count: items.length }));
    },
  });

  if (!offer?.text || !may("notice.send")) return null;
  const { count, changed, text } = offer;
  return (
    <>
      <Banner
        tone="attention"
        title={t("correction.title", { changed: changed.join(", ") })}
        message={t("correction.message", { count })}
        actions={[{ label: t("correction.open"), onPress: () => setOpen(true) }]}
      />
      <Sheet
        bare
        open={open}
        title={t("correction.sheet")}
        description={t("confirm.description", { count })}
        saveLabel={t("confirm.send")}
        busy={send.busy}
        footer={<ActionError action={send} />}
        onSave={() => send.run({ params: { id }, body: { expectedText: text } })}
        onClose={() => setOpen(false)}
      >
        <TextPreview text={text} />
      </Sheet>
    </>
  );
}
