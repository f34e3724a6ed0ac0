import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { ActionError, Banner } from "@/components";
import { dropUploads, resumeUploads } from "./uploader";
import type { Picking } from "./use-picking";

const MOST_REASONS_SHOWN = 5;

/** Why something that was picked is not in the set, and what to do about it. */
export function UploadNotices({ picking: { pick, denied, uploads } }: { picking: Picking }) {
  const { t } = useTranslation(["video", "common"]);
  const refused = uploads.filter((upload) => upload.state === "refused");
  const interrupted = uploads.filter((upload) => upload.state === "interrupted");
  const reasons = refused.slice(0, MOST_REASONS_SHOWN).map((upload) => upload.reason);
  if (refused.length > reasons.length) reasons.push(t("uploads.andMore", { count: refused.length - reasons.length }));

  return (
    <>
      <ActionError action={pick} />
      {denied && (
        <Banner
          tone="attention"
          title={t("denied.title")}
          message={t("denied.message")}
          actions={[{ label: t("denied.open"), onPress: () => Linking.openSettings() }]}
        />
      )}
      {refused.length > 0 && (
        <Banner
          tone="bad"
          title={t("uploads.refused", { count: refused.length })}
          message={reasons.join("\n")}
          actions={[{ label: t("common:confirm"), onPress: () => dropUploads((upload) => refused.includes(upload)) }]}
        />
      )}
      {interrupted.length > 0 && (
        <Banner
          tone="bad"
          title={t("uploads.interrupted", { count: interrupted.length })}
          message={interrupted[0]?.reason ?? ""}
          actions={[
            { label: t("uploads.giveUp"), onPress: () => dropUploads((upload) => interrupted.includes(upload)) },
            { label: t("common:retry"), onPress: resumeUploads },
          ]}
        />
      )}
    </>
  );
}
