import {
  may,
  refusalToRemove,
  removeMember,
  resendInvitation,
  unlockMember,
  type Hall,
  type Member,
} from "@memorial/domain";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ActionError, Button, confirm, Sheet, toast } from "@/components";
import { personLines } from "@/features/settings";
import { useAction } from "@/services";
import { useHallId, useUser } from "@/state";

type Choice = "unlock" | "resend" | "changeChief" | "remove";

/** What `me` may do about a member. */
export function choicesFor(member: Member, me: Member, hall: Hall): Choice[] {
  const offered: Record<Choice, boolean> = {
    unlock: may("members.manage", hall) && member.signInLocked,
    resend: may("members.invite", hall) && member.role === "family" && member !== me,
    changeChief: may("hall.edit", hall) && member.isChief,
    remove: may("members.remove", hall) && !refusalToRemove(member, { ...me, standing: hall.standing }),
  };
  return (Object.keys(offered) as Choice[]).filter((choice) => offered[choice]);
}

interface MemberSheetProps {
  member: Member;
  choices: Choice[];
  onChangeChief: () => void;
  onClose: () => void;
}

export function MemberSheet({ member, choices, onChangeChief, onClose }: MemberSheetProps) {
  const { t } = useTranslation(["halls", "settings"]);
  const id = useHallId();
  const isMe = useUser()?.id === member.userId;
  const { title, subtitle } = personLines(member);
  const request = { params: { id, userId: member.userId } };
  const finish = (message: string) => () => {
    toast(message);
    onClose();
  };
  const unlock = useAction(unlockMember, { onSuccess: finish(t("settings:unlocked")) });
  const resend = useAction(resendInvitation, { onSuccess: finish(t("members.resent")) });
  const remove = useAction(removeMember, { onSuccess: finish(t("members.removed")) });

  async function askToRemove() {
    const agreed = await confirm({
      title: t("members.removeQuestion", { name: title }),
      message: t("members.removeEffect"),
      confirmLabel: t("members.remove"),
      destructive: true,
    });
    if (agreed && (await remove.run(request)) && isMe) router.dismissTo("/halls");
  }

  function changeChief() {
    onClose();
    onChangeChief();
  }

  const buttons = {
    unlock: { label: t("settings:unlock"), busy: unlock.busy, onPress: () => unlock.run(request) },
    resend: { variant: "secondary", label: t("members.resend"), busy: resend.busy, onPress: () => resend.run(request) },
    changeChief: { variant: "secondary", label: t("members.changeChief"), onPress: changeChief },
    remove: { variant: "danger", label: t("members.remove"), busy: remove.busy, onPress: askToRemove },
  } as const;
  return (
    <Sheet bare title={title} description={subtitle ?? undefined} onClose={onClose}>
      <ActionError action={[unlock, resend].find((action) => action.error) ?? remove} />
      {choices.map((choice) => (
        <Button key={choice} {...buttons[choice]} />
      ))}
    </Sheet>
  );
}
