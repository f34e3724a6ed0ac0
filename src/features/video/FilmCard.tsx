import type { MemorialVideo } from "@memorial/domain";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  ActionError,
  Button,
  Card,
  Icon,
  Inline,
  Picture,
  ProgressBar,
  StatusPill,
  Text,
  Touchable,
  VideoPlayer,
} from "@/components";
import { downloadAndShare, useTask } from "@/services";
import { useHall } from "@/state";
import { color, radius, shadow, space } from "@/theme/tokens";
import { formatRunningTime } from "./running-time";

/** A finished film: play it, keep it, and see whether it is the one on the notice. */
export function FilmCard({ video, children }: { video: MemorialVideo; children?: ReactNode }) {
  const { t } = useTranslation("video");
  const { hall } = useHall();
  const [playing, setPlaying] = useState(false);
  const [progress, setProgress] = useState(0);
  const name = t("fileName", { name: hall?.deceasedName });
  const share = useTask((url: string) => downloadAndShare(url, `${name}.mp4`, { onProgress: setProgress }));

  return (
    <Card shape="hero" style={styles.card}>
      <Touchable aria-label={t("playFilm")} onPress={() => setPlaying(true)}>
        <Picture uri={video.posterUrl} label="" style={styles.poster} />
        <View style={styles.play}>
          <Icon name="play" size={26} />
        </View>
      </Touchable>
      <Inline wrap style={styles.facts}>
        <StatusPill tone="good" label={t("state.ready")} />
        {video.isNoticeVideo && <StatusPill label={t("onNotice")} />}
        <Text variant="secondary">{formatRunningTime(video.durationSec)}</Text>
      </Inline>
      {(video.openingOutdated || video.itemsOutdated) && (
        <Text variant="secondary" style={styles.facts}>
          {t(video.openingOutdated ? "outdated.opening" : "outdated.items")}
        </Text>
      )}
      {children}
      <Button
        compact
        variant="secondary"
        icon="share-outline"
        label={t("share")}
        busy={share.busy}
        onPress={() => video.url && share.run(video.url)}
      />
      {share.busy && <ProgressBar value={progress} label={t("share")} />}
      <ActionError action={share} />
      <VideoPlayer uri={playing ? video.url : null} title={name} onClose={() => setPlaying(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md },
  poster: { aspectRatio: 16 / 9, borderRadius: radius.control },
  facts: { paddingHorizontal: 6 },
  play: {
    ...shadow.raised,
    position: "absolute",
    right: space.md,
    bottom: space.md,
    width: 56,
    height: 56,
    paddingLeft: 3,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: color.selected,
  },
});
