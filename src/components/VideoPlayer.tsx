import { useEvent } from "expo";
import { StatusBar } from "expo-status-bar";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOnline } from "@/services/connection";
import { absoluteUrl } from "@/services/server-address";
import { color, space } from "@/theme/tokens";
import { Button, IconButton } from "./Button";
import { Column, Inline } from "./Layout";
import { Text } from "./Text";

interface VideoPlayerProps {
  /** The player is open while there is one. */
  uri: string | null | undefined;
  title: string;
  onClose: () => void;
}

function Playback({ uri, onRetry }: { uri: string; onRetry: () => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  // A refreshed answer signs the same video anew, which must not restart it.
  const [source] = useState(absoluteUrl(uri));
  const player = useVideoPlayer(source);
  const { status } = useEvent(player, "statusChange", { status: player.status });
  useEffect(() => void player.play(), [player]);

  if (status !== "error")
    return <VideoView player={player} nativeControls playsInline contentFit="contain" style={styles.video} />;
  return (
    <Column grow align="center" gap="lg" style={styles.failure}>
      <Text role="alert" tone="onDark" center>
        {t(online ? "videoFailed" : "offline")}
      </Text>
      <Button variant="secondary" label={t("retry")} onPress={onRetry} />
    </Column>
  );
}

/** The app's one black screen. */
export function VideoPlayer({ uri, title, onClose }: VideoPlayerProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [attempt, setAttempt] = useState(0);
  if (!uri) return null;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        <Inline style={styles.bar}>
          <Text variant="label" tone="onDark" heading={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" variant="primary" label={t("close")} onPress={onClose} />
        </Inline>
        <Playback key={attempt} uri={uri} onRetry={() => setAttempt(attempt + 1)} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.black },
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  title: { flex: 1 },
  video: { flex: 1, width: "100%", minHeight: 0 },
  failure: { justifyContent: "center", padding: space.gutter },
});
