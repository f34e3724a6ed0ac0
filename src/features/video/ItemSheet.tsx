import { captionSchema, LIMITS, type MediaItem } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import {
  ActionError,
  Button,
  FormTextField,
  SideBySide,
  Picture,
  Sheet,
  ToolButton,
  useSchemaForm,
  VideoPlayer,
} from "@/components";
import { saveArrangement, saveCaption } from "./media-queries";
import { useRemoval } from "./use-removal";

const formSchema = z.object({ caption: captionSchema });

interface ItemSheetProps {
  item: MediaItem;
  items: readonly MediaItem[];
  onClose: () => void;
}

/** One photo or clip: its caption, its place and its removal. */
export function ItemSheet({ item, items, onClose }: ItemSheetProps) {
  const { t } = useTranslation("video");
  const form = useSchemaForm(formSchema, { caption: item.caption ?? "" });
  const removal = useRemoval(onClose);
  const [playing, setPlaying] = useState(false);
  const storedIndex = items.indexOf(item);
  const [index, setIndex] = useState(storedIndex);
  const isClip = item.durationSec !== null;
  const title = t(isClip ? "item.clip" : "item.photo", { place: index + 1 });

  const save = form.handleSubmit(async ({ caption }) => {
    if (caption !== (item.caption ?? "")) await saveCaption(item, caption);
    if (index !== storedIndex) {
      const others = items.filter((other) => other !== item);
      await saveArrangement(item.hallId, [...others.slice(0, index), item, ...others.slice(index)]);
    }
    onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      onSave={save}
      dirty={form.formState.isDirty || index !== storedIndex}
      footer={
        <>
          <ActionError action={removal.action} />
          <Button
            compact
            variant="danger"
            icon="trash-outline"
            label={t("item.remove")}
            busy={removal.action.busy}
            onPress={() => removal.remove(item)}
          />
        </>
      }
    >
      <Picture uri={isClip ? item.thumbnailUrl : item.url} label={title} fit="contain" style={styles.picture} />
      {isClip && item.url && (
        <Button compact variant="secondary" icon="play" label={t("play")} onPress={() => setPlaying(true)} />
      )}
      <FormTextField
        control={form.control}
        name="caption"
        label={t("item.caption")}
        optional
        mostCharacters={LIMITS.captionCharacters}
        // A caption is one paragraph, but a long one has to be read whole to be mended.
        multiline
        submitBehavior="blurAndSubmit"
        style={styles.caption}
      />
      <SideBySide>
        <ToolButton
          icon="arrow-back"
          label={t("item.earlier")}
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <ToolButton
          icon="arrow-forward"
          label={t("item.later")}
          disabled={index >= items.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </SideBySide>
      <VideoPlayer uri={playing ? item.url : null} title={title} onClose={() => setPlaying(false)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 16 / 9 }, caption: { minHeight: 0 } });
