import { useTranslation } from "react-i18next";
import { ActionError, Button, SectionHeader, Text } from "@/components";
import { useHall } from "@/state";
import { useMediaQuery } from "./media-queries";
import { MediaGrid } from "./MediaGrid";
import { UploadNotices } from "./UploadNotices";
import { usePicking } from "./use-picking";
import { useRemoval } from "./use-removal";

/** The staff's photos and clips for the room display. They go through the same picker and uploads as the film's. */
export function OnsiteFootage() {
  const { t } = useTranslation("video");
  const { id, may } = useHall();
  const items = useMediaQuery(id, { onsite: true }).data?.items ?? [];
  const picking = usePicking(items, { onsite: true });
  const removal = useRemoval();
  const editable = may("monitor.control");
  return (
    <>
      <SectionHeader title={t("onsite.title")} count={items.length} />
      <UploadNotices picking={picking} />
      <ActionError action={removal.action} />
      {items.length + picking.uploads.length > 0 && (
        <MediaGrid items={items} uploads={picking.uploads} onOpen={(item) => editable && removal.remove(item)} />
      )}
      {editable && items.length > 0 && <Text variant="secondary">{t("onsite.hint")}</Text>}
      {editable && (
        <Button
          variant="secondary"
          icon="cloud-upload-outline"
          label={t("onsite.add")}
          busy={picking.pick.busy}
          onPress={() => picking.pick.run()}
        />
      )}
    </>
  );
}
