import { formatPhone } from "@memorial/domain";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, confirm, Row, Screen, SectionHeader } from "@/components";
import { signOutHere, useInstallation, useUnsavedEditCount } from "@/services";
import { useUser } from "@/state";
import { EmailSheet, NameSheet } from "./AccountSheets";
import { FuneralHomeSheet } from "./FuneralHomeForm";
import { SessionsSheet } from "./SessionsSheet";

function SignOutRow() {
  const { t } = useTranslation("settings");
  const count = useUnsavedEditCount();

  async function leave() {
    const agreed = await confirm({
      title: t("signOut.question"),
      message: count > 0 ? t("signOut.unsent", { count }) : t("signOut.wipes"),
      confirmLabel: t(count > 0 ? "signOut.discard" : "signOut.title"),
      destructive: count > 0,
    });
    if (agreed) await signOutHere();
  }

  return <Row danger icon="log-out-outline" title={t("signOut.title")} onPress={leave} />;
}

export function SettingsScreen() {
  const { t } = useTranslation("settings");
  const user = useUser();
  const installation = useInstallation().data;
  const [sheet, setSheet] = useState<"name" | "email" | "sessions" | "home" | null>(null);
  const onClose = () => setSheet(null);
  if (!user) return null;

  const home = installation?.funeralHome;
  return (
    <Screen title={t("title")}>
      <SectionHeader title={t("account")} />
      <Card rows>
        <Row
          icon="person-outline"
          title={t("name")}
          subtitle={user.name ?? t("notSet")}
          onPress={() => setSheet("name")}
        />
        <Row icon="call-outline" title={t("phone")} subtitle={formatPhone(user.phone)} />
        {(installation?.emailSignIn || user.email) && (
          <Row
            icon="mail-outline"
            title={t("email.title")}
            subtitle={user.email ?? t("email.none")}
            onPress={() => setSheet("email")}
          />
        )}
        <Row icon="phone-portrait-outline" title={t("sessions.title")} onPress={() => setSheet("sessions")} />
      </Card>

      {(user.role === "admin" || home) && <SectionHeader title={t("funeralHome")} />}
      {user.role === "admin" ? (
        <Card rows>
          <Row
            icon="business-outline"
            title={t("home.title")}
            subtitle={home ? `${home.name} · ${home.phone}` : t("notSet")}
            onPress={() => setSheet("home")}
          />
          <Row icon="people-outline" title={t("staff.title")} onPress={() => router.push("/staff")} />
          <Row icon="gift-outline" title={t("catalogue")} onPress={() => router.push("/catalogue")} />
        </Card>
      ) : (
        home && (
          <Card rows>
            <Row icon="business-outline" title={home.name} subtitle={`${home.address}\n${home.phone}`} />
          </Card>
        )
      )}

      <Card rows>
        <SignOutRow />
      </Card>

      {sheet === "name" && <NameSheet user={user} onClose={onClose} />}
      {sheet === "email" && <EmailSheet user={user} onClose={onClose} />}
      {sheet === "sessions" && <SessionsSheet onClose={onClose} />}
      {sheet === "home" && <FuneralHomeSheet onClose={onClose} />}
    </Screen>
  );
}
