import { addColleague, type Colleague } from "@memorial/domain";
import { Redirect } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, QueryView, Row, Screen, SectionHeader, StatusPill, Text, toast } from "@/components";
import { useAction } from "@/services";
import { useIsAdmin, useUser } from "@/state";
import { ColleagueSheet } from "./ColleagueSheet";
import { InviteSheet, personLines, useStaff } from "./people";

function ColleagueRow({ colleague, onPress }: { colleague: Colleague; onPress?: () => void }) {
  const { t } = useTranslation("settings");
  const { active, managesStaff, signInLocked, hallCount: count } = colleague;
  return (
    <Row
      {...personLines(colleague)}
      onPress={onPress}
      trailing={
        <Column gap="xs" align="flex-end">
          {managesStaff && <StatusPill label={t("staff.manages")} />}
          {active && signInLocked && <StatusPill tone="bad" label={t("locked")} />}
          {!active && count > 0 && <StatusPill tone="attention" label={t("staff.needsReassigning")} />}
        </Column>
      }
    >
      {count > 0 && <Text variant="secondary">{t("staff.halls", { count })}</Text>}
    </Row>
  );
}

function AddColleagueSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("settings");
  const add = useAction(addColleague, {
    onSuccess() {
      toast(t("staff.added"));
      onClose();
    },
  });
  return (
    <InviteSheet
      title={t("staff.add")}
      description={t("staff.addEffect")}
      action={add}
      onInvite={(body) => add.run({ body })}
      onClose={onClose}
    />
  );
}

function Staff() {
  const { t } = useTranslation("settings");
  const myId = useUser()?.id;
  const staff = useStaff();
  const [adding, setAdding] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const manages = staff.items.some(({ userId, managesStaff }) => userId === myId && managesStaff);
  const chosen = staff.items.find(({ userId }) => userId === chosenId);

  const group = (title: string, colleagues: Colleague[]) =>
    colleagues.length > 0 && (
      <>
        <SectionHeader title={title} count={colleagues.length} />
        <Card rows>
          {colleagues.map((colleague) => (
            <ColleagueRow
              key={colleague.userId}
              colleague={colleague}
              onPress={manages && colleague.userId !== myId ? () => setChosenId(colleague.userId) : undefined}
            />
          ))}
        </Card>
      </>
    );

  return (
    <Screen
      title={t("staff.title")}
      onRefresh={staff.refetch}
      footer={manages && <Button icon="person-add-outline" label={t("staff.add")} onPress={() => setAdding(true)} />}
    >
      <QueryView query={staff}>
        {(colleagues) => (
          <>
            {!manages && <Text variant="secondary">{t("staff.readOnly")}</Text>}
            {group(
              t("staff.active"),
              colleagues.filter(({ active }) => active),
            )}
            {group(
              t("staff.former"),
              colleagues.filter(({ active }) => !active),
            )}
          </>
        )}
      </QueryView>
      {adding && <AddColleagueSheet onClose={() => setAdding(false)} />}
      {chosen && <ColleagueSheet colleague={chosen} onClose={() => setChosenId(null)} />}
    </Screen>
  );
}

export const StaffScreen = () => (useIsAdmin() ? <Staff /> : <Redirect href="/" />);
