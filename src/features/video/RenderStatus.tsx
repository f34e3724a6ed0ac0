import { retryVideo, type MemorialVideo } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { ActionError, Banner } from "@/components";
import { useAction } from "@/services";
import { useHall } from "@/state";
import { ProgressCard } from "./ProgressCard";

/** The newest video, until it is ready. */
export function RenderStatus({ video }: { video: MemorialVideo }) {
  const { t } = useTranslation(["video", "common"]);
  const { id: hallId, may } = useHall();
  const retry = useAction(retryVideo, { scope: [hallId, "video"] });
  if (video.state === "ready") return null;
  if (video.state !== "failed") {
    return <ProgressCard percent={video.progress} title={t(`state.${video.state}`)} message={t("leaveFreely")} />;
  }
  const again = { label: t("common:retry"), busy: retry.busy, onPress: () => retry.run({ params: { id: video.id } }) };
  return (
    <>
      <Banner
        tone="bad"
        title={t("state.failed")}
        message={video.error ?? ""}
        actions={may("video.edit") ? [again] : []}
      />
      <ActionError action={retry} />
    </>
  );
}
