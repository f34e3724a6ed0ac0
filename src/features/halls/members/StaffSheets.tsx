import { handOverHall, shareHall } from "@memorial/domain";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionError, Card, CheckboxRow, Sheet, toast } from "@/components";
import { ColleagueChoice } from "@/features/settings";
import { useAction } from "@/services";
import { useHallId, useUser } from "@/state";

export function ShareSheet({ staffIds, onClose }: { staffIds: string[]; onClose: () => void }) {
  const { t } = useTranslation(["halls", "common"]);
  const id = useHallId();
  const [userId, setUserId] = useState<string | null>(null);
  const share = useAction(shareHall, { scope: [id, "members"], onSuccess: onClose });
  return (
    <Sheet
      bare
      title={t("members.share")}
      description={t("members.shareEffect")}
      saveLabel={t("common:share")}
      saveDisabled={!userId}
      busy={share.busy}
      onSave={() => userId && share.run({ params: { id }, body: { userId } })}
      onClose={onClose}
      footer={<ActionError action={share} />}
    >
      <ColleagueChoice value={userId} onChange={setUserId} except={staffIds} />
    </Sheet>
  );
}

export function HandOverSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("halls");
  const id = useHallId();
  const myId = useUser()?.id ?? "";
  const [userId, setUserId] = useState<string | null>(null);
  const [keepAccess, setKeepAccess] = useState(false);
  const handOver = useAction(handOverHall, {
    onSuccess() {
      onClose();
      if (!keepAccess) router.dismissTo("/halls");
      toast(t("members.handedOver"));
    },
  });
  return (
    <Sheet
      bare
      title={t("members.handOver")}
      description={t("members.handOverEffect")}
      saveLabel={t("members.handOverConfirm")}
      saveDisabled={!userId}
      busy={handOver.busy}
      onSave={() => userId && handOver.run({ params: { id }, body: { userId, keepAccess } })}
      onClose={onClose}
      footer={<ActionError action={handOver} />}
    >
      <ColleagueChoice value={userId} onChange={setUserId} except={[myId]} />
      <Card rows>
        <CheckboxRow title={t("members.keepAccess")} checked={keepAccess} onChange={setKeepAccess} />
      </Card>
    </Sheet>
  );
}
