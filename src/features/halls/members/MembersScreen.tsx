import { inviteMember, listMembers, type Member } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  Inline,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  StatusPill,
  Text,
  toast,
} from "@/components";
import { InviteSheet, NameSheet, personLines } from "@/features/settings";
import { useAction, useList } from "@/services";
import { useHall, useHallId, useUser } from "@/state";
import { ChiefSheet } from "./ChiefSheet";
import { choicesFor, MemberSheet } from "./MemberSheet";
import { HandOverSheet, ShareSheet } from "./StaffSheets";

function Marks({ member, asFamily }: { member: Member; asFamily: boolean }) {
  const { t } = useTranslation(["halls", "settings"]);
  const awaited = member.role === "family" && !member.hasOpened && member.invitation;
  return (
    <Inline wrap gap="xs">
      {asFamily && member.isChief && <StatusPill label={t("members.chief")} />}
      {!asFamily && member.inCharge && <StatusPill label={t("members.inCharge")} />}
      {awaited && (
        <StatusPill tone={awaited === "failed" ? "bad" : "progress"} label={t(`members.invitation.${awaited}`)} />
      )}
      {member.signInLocked && <StatusPill tone="bad" label={t("settings:locked")} />}
    </Inline>
  );
}

function InviteRelativeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("halls");
  const id = useHallId();
  const invite = useAction(inviteMember, {
    scope: [id, "members"],
    onSuccess() {
      toast(t("members.invited"));
      onClose();
    },
  });
  return (
    <InviteSheet
      title={t("members.invite")}
      description={t("members.inviteEffect")}
      action={invite}
      onInvite={(body) => invite.run({ params: { id }, body })}
      onClose={onClose}
    />
  );
}

export function MembersScreen() {
  const { t } = useTranslation("halls");
  const { id, hall, may } = useHall();
  const user = useUser();
  const members = useList(listMembers, { params: { id } }, { scope: [id, "members"], offline: true, staleTime: 0 });
  const [sheet, setSheet] = useState<"invite" | "chief" | "share" | "handOver" | "name" | null>(null);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const onClose = () => setSheet(null);

  const family = members.items.filter((member) => member.isFamily);
  const staff = members.items.filter((member) => member.role === "admin");
  const me = members.items.find((member) => member.userId === user?.id);
  const chosen = members.items.find((member) => member.userId === chosenId);
  const choices = (member: Member) => (hall && me ? choicesFor(member, me, hall) : []);

  const rowOf = (asFamily: boolean) => (member: Member) => {
    const { title, subtitle } = personLines(member);
    return (
      <Row
        key={member.userId}
        title={member === me ? t("members.me", { name: title }) : title}
        subtitle={subtitle}
        onPress={choices(member).length > 0 ? () => setChosenId(member.userId) : undefined}
      >
        <Marks member={member} asFamily={asFamily} />
      </Row>
    );
  };

  return (
    <Screen
      title={t("members.title")}
      onRefresh={members.refetch}
      footer={
        may("members.invite") && (
          <Button icon="person-add-outline" label={t("members.invite")} onPress={() => setSheet("invite")} />
        )
      }
    >
      <QueryView query={members}>
        {() => (
          <>
            {user && !user.name && (
              <Banner
                message={t("members.unnamed")}
                actions={[{ label: t("members.giveName"), onPress: () => setSheet("name") }]}
              />
            )}
            <SectionHeader title={t("members.family")} count={family.length} />
            <Card rows>{family.map(rowOf(true))}</Card>
            {hall?.standing === "relative" && <Text variant="secondary">{t("members.askChief")}</Text>}
            <SectionHeader title={t("members.staff")} count={staff.length} />
            <Card rows>
              {staff.length === 0 && <Row title={t("members.noStaff")} subtitle={t("members.noStaffHelp")} />}
              {staff.map(rowOf(false))}
            </Card>
            {me?.inCharge && may("members.manage") && (
              <Card rows>
                <Row icon="share-social-outline" title={t("members.share")} onPress={() => setSheet("share")} />
                <Row
                  icon="swap-horizontal-outline"
                  title={t("members.handOver")}
                  onPress={() => setSheet("handOver")}
                />
              </Card>
            )}
          </>
        )}
      </QueryView>
      {sheet === "invite" && <InviteRelativeSheet onClose={onClose} />}
      {sheet === "name" && user && <NameSheet user={user} onClose={onClose} />}
      {sheet === "chief" && <ChiefSheet onClose={onClose} />}
      {sheet === "share" && <ShareSheet staffIds={staff.map((member) => member.userId)} onClose={onClose} />}
      {sheet === "handOver" && <HandOverSheet onClose={onClose} />}
      {chosen && (
        <MemberSheet
          member={chosen}
          choices={choices(chosen)}
          onChangeChief={() => setSheet("chief")}
          onClose={() => setChosenId(null)}
        />
      )}
    </Screen>
  );
}
