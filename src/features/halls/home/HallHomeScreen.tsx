import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Card, Row, Screen } from "@/components";
import { refresh, useInstallation } from "@/services";
import { useHall } from "@/state";
import { NextStepCard } from "./NextStepCard";
import { openScreen, type HallScreen } from "./open-screen";
import { PortraitCard } from "./PortraitCard";
import { Tiles } from "./Tiles";

export function HallHomeScreen() {
  const { t } = useTranslation(["halls", "common"]);
  const { id, hall, may } = useHall();
  const home = useInstallation().data?.funeralHome;
  if (!hall) return null;

  const to = (screen: HallScreen) => () => openScreen(id, screen);
  const { gifts, giftsDelivered } = hall.counts;
  return (
    <Screen
      title={t("home.title")}
      overline={home?.name ?? ""}
      onRefresh={refresh}
      actions={[
        { icon: "settings-outline", label: t("common:dock.settings"), onPress: () => router.navigate("/settings") },
      ]}
    >
      <PortraitCard hall={hall} />
      <NextStepCard hall={hall} />
      <Tiles hall={hall} withMonitor={may("monitor.read")} />
      <Card rows>
        <Row
          icon="cube-outline"
          title={t("home.deliveries")}
          subtitle={gifts > 0 ? t("home.delivered", { gifts, giftsDelivered }) : null}
          onPress={to("deliveries")}
        />
        <Row icon="book-outline" title={t("home.keepsake")} onPress={to("keepsake")} />
        <Row icon="people-outline" title={t("members.title")} onPress={to("members")} />
        <Row icon="time-outline" title={t("history.title")} onPress={to("activity")} />
        {may("hall.setStatus") && <Row icon="options-outline" title={t("details.title")} onPress={to("details")} />}
      </Card>
    </Screen>
  );
}
