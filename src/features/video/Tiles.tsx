import type { MediaItem } from "@memorial/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { confirm, Icon, Picture, ProgressBar, Text, Touchable } from "@/components";
import { color, radius, space, tones } from "@/theme/tokens";
import { formatRunningTime } from "./running-time";
import { useUploadProgress, type Upload } from "./upload-store";
import { dropUploads } from "./uploader";

// Tags share a small picture, and must leave it in view.
const MOST_TAG_SCALE = 1.4;

const Tag = ({ children }: { children: ReactNode }) => (
  <View style={styles.tag}>
    <Text variant="caption" maxFontSizeMultiplier={MOST_TAG_SCALE} strong tone="onDark">
      {children}
    </Text>
  </View>
);

interface ItemTileProps {
  item: MediaItem;
  /** Its place in the film, from 1. */
  place: number;
  atFault?: boolean;
  onPress: () => void;
}

export function ItemTile({ item, place, atFault, onPress }: ItemTileProps) {
  const { t } = useTranslation("video");
  const name = t(item.durationSec === null ? "item.photo" : "item.clip", { place });
  return (
    <Touchable aria-label={item.caption ? `${name}, ${item.caption}` : name} onPress={onPress}>
      <Picture uri={item.thumbnailUrl} label="" style={[styles.picture, atFault && styles.atFault]} />
      <View style={styles.overlay}>
        <Tag>{place}</Tag>
        {item.durationSec !== null && (
          <Tag>
            <Icon name="play" size={11} color={color.onDark} /> {formatRunningTime(item.durationSec)}
          </Tag>
        )}
        {!!item.caption && (
          <View style={[styles.tag, styles.caption]}>
            <Text variant="caption" maxFontSizeMultiplier={MOST_TAG_SCALE} tone="onDark" numberOfLines={1}>
              {item.caption}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

export function UploadTile({ upload }: { upload: Upload }) {
  const { t } = useTranslation("video");
  const { id, media, state, previewUri } = upload;
  const progress = useUploadProgress((all) => (state === "sending" ? (all[id] ?? 0) : 0));
  const status = t(
    state === "interrupted" ? "uploads.stopped" : state === "sending" ? "uploads.sending" : "uploads.waiting",
  );

  async function offerToCancel() {
    const question = { title: t("uploads.cancelTitle"), message: media.name, confirmLabel: t("uploads.giveUp") };
    if (await confirm({ ...question, destructive: true })) dropUploads((other) => other.id === id);
  }

  return (
    <View>
      <Touchable aria-label={`${media.name}, ${status}`} onPress={offerToCancel}>
        <Picture
          uri={previewUri}
          label=""
          placeholder={media.isClip ? "videocam-outline" : "image-outline"}
          style={styles.picture}
        />
      </Touchable>
      <View style={styles.status}>
        <Text variant="caption" maxFontSizeMultiplier={MOST_TAG_SCALE} strong center>
          {status}
        </Text>
        <ProgressBar value={progress} label={media.name} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 1 },
  atFault: { borderWidth: 4, borderColor: tones.bad.dot },
  overlay: { ...StyleSheet.absoluteFill, alignItems: "flex-start", gap: space.xs, padding: 6, overflow: "hidden" },
  tag: {
    minWidth: 22,
    alignItems: "center",
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 11,
    backgroundColor: color.dark,
  },
  caption: { marginTop: "auto", alignSelf: "stretch", alignItems: "stretch" },
  status: {
    position: "absolute",
    left: 6,
    right: 6,
    bottom: 6,
    gap: space.xs,
    padding: 6,
    borderRadius: radius.field - 6,
    backgroundColor: color.selected,
    pointerEvents: "none",
  },
});
