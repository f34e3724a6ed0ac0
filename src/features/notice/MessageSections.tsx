import { declineSentenceOf, LIMITS, suggestedMessages } from "@memorial/domain";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, CheckboxRow, confirm, Row, Sheet, Text } from "@/components";
import { useLanguage } from "@/locales";
import { EditorSection, NoticeTextField, useEditor } from "./editor";

const WISHES = ["declinesVisits", "declinesMoney", "declinesWreaths"] as const;

export function MessageSection() {
  const { t } = useTranslation("notice");
  const language = useLanguage();
  const { notice, typing, readOnly } = useEditor();
  const [suggesting, setSuggesting] = useState(false);

  async function startFrom(text: string) {
    const isBlank = typing.bind("message").value.trim() === "";
    const question = { title: t("suggestions.replaceTitle"), confirmLabel: t("suggestions.replace") };
    if (!isBlank && !(await confirm(question))) return;
    typing.type("message", text);
    setSuggesting(false);
  }

  return (
    <>
      <EditorSection landmark="message" title={t("fields.message")} fields={["message"]} />
      <Card>
        <NoticeTextField field="message" hideLabel multiline mostCharacters={LIMITS.messageCharacters} />
        {!readOnly && (
          <Button compact variant="secondary" label={t("suggestions.open")} onPress={() => setSuggesting(true)} />
        )}
      </Card>
      <Sheet
        bare
        open={suggesting}
        title={t("suggestions.title")}
        description={t("suggestions.hint")}
        onClose={() => setSuggesting(false)}
      >
        {suggestedMessages(notice).map(({ title, text }) => (
          <Card key={title.en} shape="tile" onPress={() => startFrom(text)}>
            <Text variant="label">{title[language]}</Text>
            <Text tone="secondary">{text}</Text>
          </Card>
        ))}
      </Sheet>
    </>
  );
}

export function WishesSection() {
  const { t } = useTranslation("notice");
  const { notice, save, readOnly } = useEditor();
  const sentence = declineSentenceOf(notice);
  return (
    <>
      <EditorSection title={t("sections.wishes")} fields={[...WISHES]} />
      <Card rows>
        {WISHES.map((wish) => (
          <CheckboxRow
            key={wish}
            title={t(`fields.${wish}`)}
            checked={notice[wish]}
            onChange={(checked) => save({ [wish]: checked })}
            disabled={readOnly}
          />
        ))}
        {sentence && <Row title={t("wishesShown")} subtitle={sentence} />}
      </Card>
      <Card rows>
        <Row
          icon="film-outline"
          title={t("fields.videoId")}
          subtitle={notice.videoId ? t("video.set") : readOnly ? null : t("video.none")}
          onPress={() => router.navigate(`/hall/${notice.hallId}/video`)}
        />
      </Card>
    </>
  );
}
