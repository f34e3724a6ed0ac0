import { DEFAULT_MUSIC_ID, LIMITS, MUSIC, runningSeconds, updateNotice, type MusicId } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { useAnimatedRef } from "react-native-reanimated";
import { ActionError, Button, Card, EmptyState, QueryView, Row, Screen, toast } from "@/components";
import { useLanguage } from "@/locales";
import { refresh, useAction } from "@/services";
import { useHall } from "@/state";
import { CreateButton } from "./CreateButton";
import { isInTheMaking, useCreation, useVideos } from "./film-queries";
import { FilmCard } from "./FilmCard";
import { useFilmItems } from "./media-queries";
import { MusicSheet } from "./MusicSheet";
import { RenderStatus } from "./RenderStatus";
import { Storyboard } from "./Storyboard";
import { UploadNotices } from "./UploadNotices";
import { UploadStatus } from "./UploadStatus";
import { usePicking } from "./use-picking";

export function VideoMakerScreen() {
  const { t } = useTranslation("video");
  const language = useLanguage();
  const { id: hallId, may } = useHall();
  const scrollRef = useAnimatedRef<ScrollView>();
  const { query, items, isSaving } = useFilmItems(hallId);
  const { latest, finished } = useVideos(hallId);
  const picking = usePicking(items);
  const [chosenMusic, setChosenMusic] = useState<MusicId>();
  const [choosingMusic, setChoosingMusic] = useState(false);

  const editable = may("video.edit");
  const musicId = chosenMusic ?? latest?.musicId ?? DEFAULT_MUSIC_ID;
  const coming = picking.uploads.filter((upload) => upload.state !== "refused");
  const planned = [...items, ...coming.map(({ media }) => ({ durationSec: media.seconds }))];
  const creation = useCreation({ hallId, items, musicId, settled: coming.length === 0 && !isSaving });
  const putOnNotice = useAction(updateNotice, { onSuccess: () => toast(t("putOnNotice")) });

  const changed = coming.length > 0 || isSaving || finished?.itemsOutdated || finished?.openingOutdated;
  const upToDate = finished !== undefined && !changed && finished.musicId === musicId;
  const busy = creation.waiting || isInTheMaking(latest);
  const noticeButton = (variant: "primary" | "secondary") =>
    finished &&
    !finished.isNoticeVideo &&
    may("notice.edit") && (
      <Button
        variant={variant}
        compact={variant === "secondary"}
        label={t("setAsNoticeVideo")}
        busy={putOnNotice.busy}
        onPress={() => putOnNotice.run({ params: { id: hallId }, body: { changes: { videoId: finished.id } } })}
      />
    );

  function create() {
    scrollRef.current?.scrollTo({ y: 0 });
    return creation.start();
  }

  const mainAction = upToDate
    ? noticeButton("primary")
    : editable &&
      !busy &&
      planned.length > 0 && (
        <CreateButton
          seconds={runningSeconds(planned)}
          again={!!finished}
          busy={creation.action.busy}
          onPress={create}
        />
      );

  return (
    <Screen title={t("title")} scrollRef={scrollRef} onRefresh={() => refresh()} footer={mainAction}>
      <ActionError action={creation.action} />
      <ActionError action={putOnNotice} />
      {creation.waiting && coming.length > 0 ? (
        <UploadStatus uploads={coming} onCancel={creation.cancel} />
      ) : (
        latest && <RenderStatus video={latest} />
      )}
      {finished && !busy && <FilmCard video={finished}>{!upToDate && noticeButton("secondary")}</FilmCard>}
      <UploadNotices picking={picking} />
      <QueryView query={query}>
        {() =>
          planned.length === 0 ? (
            <EmptyState
              icon="images-outline"
              title={t(editable ? "empty.title" : "empty.archived")}
              message={
                editable
                  ? t("empty.message", { photos: LIMITS.photos, clips: LIMITS.clips, seconds: LIMITS.clipSeconds })
                  : undefined
              }
              action={
                editable
                  ? { label: t("empty.pick"), busy: picking.pick.busy, onPress: () => picking.pick.run() }
                  : undefined
              }
            />
          ) : (
            <>
              {editable && (
                <Card rows>
                  <Row
                    icon="musical-notes-outline"
                    title={t("music.title")}
                    value={MUSIC[musicId].title[language]}
                    onPress={() => setChoosingMusic(true)}
                  />
                </Card>
              )}
              <Storyboard items={items} picking={picking} faultyId={latest?.failedItemId} scrollRef={scrollRef} />
            </>
          )
        }
      </QueryView>
      {choosingMusic && (
        <MusicSheet value={musicId} onChange={setChosenMusic} onClose={() => setChoosingMusic(false)} />
      )}
    </Screen>
  );
}
