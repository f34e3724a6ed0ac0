import { getNotice, HOUR_MS } from "@memorial/domain";
import { router } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, type ScrollView } from "react-native";
import { ActionError, Banner, Button, Inline, QueryView, Screen, StatusPill } from "@/components";
import { CorrectionBanner } from "@/features/sending";
import { call, openLink, useOnline, useTask } from "@/services";
import { useEditStore } from "@/services/edit-store";
import { useHall } from "@/state";
import { AccountsSection } from "./accounts/AccountsSection";
import { DeceasedSection } from "./DeceasedSection";
import { EditorContext, type Editor } from "./editor";
import { LinkCard, LinkSettings } from "./LinkSections";
import { MessageSection, WishesSection } from "./MessageSections";
import { MournerSheet } from "./mourners/MournerSheet";
import { MournersSection } from "./mourners/MournersSection";
import { PublishSheet } from "./PublishSheet";
import { ReplacedEdits } from "./ReplacedEdits";
import { ScheduleSection } from "./schedule/ScheduleSection";
import { Shortcuts, type Landmark } from "./Shortcuts";
import { isSaved, saveNotice, untilSaved, useNotice } from "./use-notice";
import { useTyping } from "./use-typing";

export function NoticeEditorScreen() {
  const { t } = useTranslation(["notice", "common"]);
  const { id, readOnly } = useHall();
  const { query, notice, waiting } = useNotice();
  const typing = useTyping(id, notice);
  const online = useOnline();
  const stalled = useEditStore((queue) => queue.stalled);
  const scroller = useRef<ScrollView>(null);
  const [landmarks] = useState<Editor["landmarks"]>(() => new Map());
  const [sheet, setSheet] = useState<"publish" | "firstMourner" | null>(null);

  const preview = useTask(async () => {
    typing.commit();
    // A browser may block a tab that opens after a wait, so wait only for unsaved edits or a link that has aged.
    const isReady = online && notice && isSaved(id) && Date.now() - query.dataUpdatedAt < HOUR_MS;
    const readAgain = () => untilSaved(id).then(() => call(getNotice, { params: { id } }));
    const { publicUrl, previewUrl } = isReady ? notice : await readAgain();
    await openLink(publicUrl ?? previewUrl);
  });

  const editor: Editor | null = notice
    ? {
        notice,
        readOnly,
        typing,
        landmarks,
        held: online && !stalled ? [] : waiting,
        save: (changes) => void saveNotice(id, changes),
      }
    : null;
  const isPublished = notice?.state === "published";

  function leaveField(then?: () => void) {
    Keyboard.dismiss();
    if (typing.commit()) then?.();
  }

  function scrollTo(landmark: Landmark) {
    landmarks.get(landmark)?.measure((_x, y) => scroller.current?.scrollTo({ y }));
  }

  function startPublishing() {
    if (notice?.mourners.length) return setSheet("publish");
    // Otherwise the mourner would be added out of sight, and the screen would look as it did before.
    scrollTo("mourners");
    setSheet("firstMourner");
  }

  function showLink() {
    setSheet(null);
    scroller.current?.scrollTo({ y: 0 });
    AccessibilityInfo.announceForAccessibility(t("publish.done"));
  }

  // Leaving a field saves it in the middle of the press, so the main button never changes its meaning.
  const mainAction = isPublished
    ? { label: t("send"), onPress: () => leaveField(() => router.push(`/hall/${id}/send`)) }
    : { label: t("publish.open"), onPress: () => leaveField(startPublishing) };
  const invalidFields = typing.invalid.map((field) => t(`fields.${field}`)).join(", ");

  const footer = notice && (
    <>
      <ActionError action={preview} />
      {invalidFields !== "" && <Banner tone="attention" message={t("notSaved", { fields: invalidFields })} />}
      {isPublished && typing.hasUnsaved && invalidFields === "" && (
        <Button variant="secondary" icon="checkmark" label={t("saveLive")} onPress={() => leaveField()} />
      )}
      <Inline align="stretch">
        <Button grow variant="secondary" label={t("preview")} busy={preview.busy} onPress={() => preview.run()} />
        {!readOnly && <Button grow {...mainAction} />}
      </Inline>
    </>
  );

  return (
    <Screen
      title={t("title")}
      trailing={notice && <StatusPill label={t(`states.${notice.state}`)} tone={isPublished ? "good" : "attention"} />}
      footer={footer}
      scrollRef={scroller}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {() => (
          <EditorContext value={editor}>
            <ReplacedEdits />
            <CorrectionBanner />
            <LinkCard />
            <Shortcuts onChoose={scrollTo} />
            <DeceasedSection />
            <ScheduleSection />
            <MournersSection />
            <AccountsSection />
            <MessageSection />
            <WishesSection />
            <LinkSettings />
            {sheet === "firstMourner" && <MournerSheet neededToPublish onClose={() => setSheet(null)} />}
            {sheet === "publish" && <PublishSheet onClose={() => setSheet(null)} onPublished={showLink} />}
          </EditorContext>
        )}
      </QueryView>
    </Screen>
  );
}
