import { LIMITS, sortByDateTaken, type MediaItem } from "@memorial/domain";
import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { SideBySide, SectionHeader, Text, toast, ToolButton } from "@/components";
import { useHall } from "@/state";
import { ItemSheet } from "./ItemSheet";
import { saveArrangement } from "./media-queries";
import { MediaGrid } from "./MediaGrid";
import type { Picking } from "./use-picking";

interface StoryboardProps extends Pick<ComponentProps<typeof MediaGrid>, "items" | "faultyId" | "scrollRef"> {
  picking: Picking;
}

/** The film's photos and clips in their order, with the ways to change them. */
export function Storyboard({ items, picking, ...grid }: StoryboardProps) {
  const { t } = useTranslation("video");
  const { id: hallId, may } = useHall();
  const [openId, setOpenId] = useState<string>();
  const open = items.find((item) => item.id === openId);
  const editable = may("video.edit");
  const arrangeAs = (arranged: readonly MediaItem[]) => void saveArrangement(hallId, arranged);
  const clips = items.filter((item) => item.kind === "video").length;
  const counts = { photos: items.length - clips, mostPhotos: LIMITS.photos, clips, mostClips: LIMITS.clips };

  function sortByDate() {
    if (!items.some((item) => item.takenAt)) return toast(t("items.noDates"));
    arrangeAs(sortByDateTaken(items));
    toast(t("items.sorted"), { label: t("items.undo"), onPress: () => arrangeAs(items) });
  }

  return (
    <>
      <SectionHeader title={t("items.title")} count={items.length} />
      {editable && (
        <SideBySide>
          <ToolButton icon="add" label={t("items.add")} busy={picking.pick.busy} onPress={() => picking.pick.run()} />
          <ToolButton
            icon="calendar-outline"
            label={t("items.byDate")}
            disabled={items.length < 2}
            onPress={sortByDate}
          />
        </SideBySide>
      )}
      <MediaGrid
        {...grid}
        items={items}
        uploads={picking.uploads}
        onOpen={(item) => editable && setOpenId(item.id)}
        onArrange={editable ? arrangeAs : undefined}
      />
      {editable && (
        <Text variant="secondary" center>
          {t("items.counts", counts)}
          {"\n"}
          {t("items.hint")}
        </Text>
      )}
      {open && <ItemSheet item={open} items={items} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
