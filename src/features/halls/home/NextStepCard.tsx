import { nextStepFor, seoulDay, type HallDetail, type NextStep } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, Text } from "@/components";
import { openScreen, type HallScreen } from "./open-screen";

const SCREENS: Record<NextStep, HallScreen> = {
  writeNotice: "notice",
  sendNotice: "send",
  makeVideo: "video",
  awaitVideo: "video",
  retryVideo: "video",
  attachVideo: "video",
  readCondolences: "condolences",
  closeHall: "details",
  sendThanks: "thanks",
  trackGifts: "deliveries",
  keepRecords: "keepsake",
};

export function NextStepCard({ hall }: { hall: HallDetail }) {
  const { t } = useTranslation("halls");
  const step = nextStepFor(hall, seoulDay(Date.now()));
  return (
    <Card testID="next-step">
      <Column gap="xs">
        <Text variant="overline" tone="tertiary" heading={2}>
          {t("next.title")}
        </Text>
        <Text>{t(`next.${step}.why`)}</Text>
      </Column>
      <Button label={t(`next.${step}.action`)} onPress={() => openScreen(hall.id, SCREENS[step])} />
    </Card>
  );
}
