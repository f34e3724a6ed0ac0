import {
  formatPhone,
  nameOrNumber,
  reassignHalls,
  unlockColleague,
  updateColleague,
  type Colleague,
} from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionError, Button, Card, confirm, SectionHeader, Sheet, SwitchRow, toast } from "@/components";
import { useAction } from "@/services";
import { ColleagueChoice } from "./people";

function Reassignment({ colleague, onDone }: { colleague: Colleague; onDone: () => void }) {
  const { t } = useTranslation("settings");
  const [toUserId, setToUserId] = useState<string | null>(null);
  const reassign = useAction(reassignHalls, {
    onSuccess({ reassigned }) {
      toast(t("staff.reassigned", { count: reassigned }));
      onDone();
    },
  });
  return (
    <>
      <SectionHeader title={t("staff.whoTakesOver", { count: colleague.hallCount })} />
      <ColleagueChoice value={toUserId} onChange={setToUserId} />
      <ActionError action={reassign} />
      <Button
        label={t("staff.reassign")}
        disabled={!toUserId}
        busy={reassign.busy}
        onPress={() => toUserId && reassign.run({ params: { userId: colleague.userId }, body: { toUserId } })}
      />
    </>
  );
}

export function ColleagueSheet({ colleague, onClose }: { colleague: Colleague; onClose: () => void }) {
  const { t } = useTranslation("settings");
  const params = { userId: colleague.userId };
  const name = nameOrNumber(colleague);
  const update = useAction(updateColleague);
  const unlock = useAction(unlockColleague, { onSuccess: () => toast(t("unlocked")) });

  async function deactivate() {
    const agreed = await confirm({
      title: t("staff.deactivateQuestion", { name }),
      message: t("staff.deactivateEffect"),
      confirmLabel: t("staff.deactivate"),
      destructive: true,
    });
    if (agreed) await update.run({ params, body: { active: false } });
  }

  return (
    <Sheet bare title={name} description={colleague.name ? formatPhone(colleague.phone) : undefined} onClose={onClose}>
      <ActionError action={update} />
      <ActionError action={unlock} />
      {colleague.active ? (
        <>
          <Card rows>
            <SwitchRow
              title={t("staff.manages")}
              subtitle={t("staff.managesHint")}
              checked={colleague.managesStaff}
              disabled={update.busy}
              onChange={(managesStaff) => update.run({ params, body: { managesStaff } })}
            />
          </Card>
          {colleague.signInLocked && (
            <Button label={t("unlock")} busy={unlock.busy} onPress={() => unlock.run({ params })} />
          )}
          <Button variant="danger" label={t("staff.deactivate")} disabled={update.busy} onPress={deactivate} />
        </>
      ) : (
        <>
          {colleague.hallCount > 0 && <Reassignment colleague={colleague} onDone={onClose} />}
          <Button
            variant="secondary"
            label={t("staff.restore")}
            busy={update.busy}
            onPress={() => update.run({ params, body: { active: true } })}
          />
        </>
      )}
    </Sheet>
  );
}
