import { getCondolenceSummary, type HallDetail } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Column, Icon, Inline, StatusPill, Text, type IconName, useLargeText } from "@/components";
import { useResource } from "@/services";
import { color, space, type Tone } from "@/theme/tokens";
import { openScreen, type HallScreen } from "./open-screen";

const VIDEO_TONES = {
  none: "neutral",
  queued: "progress",
  rendering: "progress",
  ready: "good",
  failed: "bad",
} as const;

interface TileProps {
  hallId: string;
  screen: HallScreen;
  icon: IconName;
  title: string;
  count: number;
  /** What is counted. */
  unit: string;
  status: { label: string; tone: Tone };
}

function Tile({ hallId, screen, icon, title, count, unit, status }: TileProps) {
  const paired = !useLargeText();
  return (
    <Card
      shape="tile"
      testID={`tile-${screen}`}
      onPress={() => openScreen(hallId, screen)}
      style={[styles.tile, { flexBasis: paired ? "40%" : "100%" }]}
    >
      <Text variant="label">{title}</Text>
      <Column gap="sm">
        <Inline>
          <Inline wrap grow align="baseline" style={styles.figure}>
            <Text variant="display">{count.toLocaleString("en-US")}</Text>
            <Text variant="secondary">{unit}</Text>
          </Inline>
          <Icon name={icon} color={color.textTertiary} />
        </Inline>
        <StatusPill {...status} />
      </Column>
    </Card>
  );
}

export function Tiles({ hall, withMonitor }: { hall: HallDetail; withMonitor: boolean }) {
  const { t } = useTranslation("halls");
  const { id: hallId, counts, noticeState } = hall;
  const videoState = hall.videoState ?? "none";
  const request = { params: { id: hallId } };
  const summary = useResource(getCondolenceSummary, request, { scope: [hallId, "condolences"], offline: true }).data;
  const unseen = summary ? summary.message.unseen + summary.visit.unseen : 0;
  const received = counts.messages + counts.visits;
  const giftsDone = counts.gifts > 0 && counts.gifts === counts.giftsDelivered;

  return (
    <Inline wrap gap="cardGap" align="stretch">
      <Tile
        hallId={hallId}
        screen="notice"
        icon="document-text-outline"
        title={t("tiles.notice")}
        count={counts.noticesSent}
        unit={t("tiles.noticesSent")}
        status={{ label: t(`tiles.${noticeState}`), tone: noticeState === "published" ? "good" : "attention" }}
      />
      <Tile
        hallId={hallId}
        screen="video"
        icon="film-outline"
        title={t("tiles.video")}
        count={counts.mediaItems}
        unit={t("tiles.mediaItems", { count: counts.mediaItems })}
        status={{ label: t(`tiles.videoState.${videoState}`), tone: VIDEO_TONES[videoState] }}
      />
      <Tile
        hallId={hallId}
        screen="condolences"
        icon="chatbubble-ellipses-outline"
        title={t("tiles.condolences")}
        count={received}
        unit={t("tiles.received")}
        status={
          unseen > 0
            ? { label: t("tiles.unseen", { count: unseen }), tone: "progress" }
            : { label: t("tiles.messages", { count: counts.messages }), tone: "neutral" }
        }
      />
      <Tile
        hallId={hallId}
        screen="thanks"
        icon="gift-outline"
        title={t("tiles.thanks")}
        count={counts.thanked}
        unit={t("tiles.thanked")}
        status={{ label: t("tiles.gifts", { count: counts.gifts }), tone: giftsDone ? "good" : "neutral" }}
      />
      {withMonitor && (
        <Tile
          hallId={hallId}
          screen="monitor"
          icon="tv-outline"
          title={t("tiles.monitor")}
          count={counts.displays}
          unit={t("tiles.displays", { count: counts.displays })}
          status={
            counts.displays > 0
              ? { label: t("tiles.paired"), tone: "good" }
              : { label: t("tiles.unpaired"), tone: "neutral" }
          }
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: "space-between", gap: space.sm, padding: space.lg },
  figure: { columnGap: space.xs, rowGap: 0 },
});
