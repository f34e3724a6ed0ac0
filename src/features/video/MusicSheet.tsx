import { listMusic, type MusicId, type MusicTrack } from "@memorial/domain";
import { setAudioModeAsync, useAudioPlayer } from "expo-audio";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, IconButton, QueryView, RadioRow, Sheet } from "@/components";
import { absoluteUrl, useResource } from "@/services";

interface MusicSheetProps {
  value: MusicId;
  onChange: (id: MusicId) => void;
  onClose: () => void;
}

export function MusicSheet({ value, onChange, onClose }: MusicSheetProps) {
  const { t } = useTranslation(["video", "common"]);
  const music = useResource(listMusic, {}, { scope: "music", offline: true });
  const player = useAudioPlayer();
  const [chosen, setChosen] = useState(value);
  const [playing, setPlaying] = useState<MusicId>();

  function toggle({ id, url }: MusicTrack) {
    setPlaying(id === playing ? undefined : id);
    if (id === playing) return player.pause();
    // Phones at a funeral are on silent, and this person asked to listen.
    void setAudioModeAsync({ playsInSilentMode: true });
    player.replace(absoluteUrl(url));
    player.loop = true;
    player.play();
  }

  function choose() {
    onChange(chosen);
    onClose();
  }

  return (
    <Sheet bare title={t("music.title")} onClose={onClose} onSave={choose} saveLabel={t("common:choose")}>
      <QueryView query={music}>
        {({ items }) => (
          <Card rows>
            {items.map((track) => (
              <RadioRow
                key={track.id}
                title={track.title}
                subtitle={track.description}
                checked={track.id === chosen}
                onSelect={() => setChosen(track.id)}
                action={
                  <IconButton
                    icon={track.id === playing ? "pause" : "play"}
                    label={t(track.id === playing ? "music.stop" : "music.listen", { title: track.title })}
                    onPress={() => toggle(track)}
                  />
                }
              />
            ))}
          </Card>
        )}
      </QueryView>
    </Sheet>
  );
}
