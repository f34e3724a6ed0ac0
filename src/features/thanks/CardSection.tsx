import { CARD_TEMPLATES, cardPicturePath, cardTemplateIdSchema, LIMITS, type Greetings } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Chip, confirm, Inline, SectionHeader, Segmented, Text, TextField } from "@/components";
import { useLanguage } from "@/locales";
import type { Writing } from "./batch";
import { greetingKeyOf } from "./draft";
import { PictureChoice } from "./PictureChoice";
import { PreviewSheet } from "./PreviewSheet";

export function CardSection(writing: Writing) {
  const { basis, draft, batch, change } = writing;
  const { words, errors, greetingKeys, people } = batch;
  const { t } = useTranslation("thanks");
  const language = useLanguage();
  const [tab, setTab] = useState<keyof Greetings>("greeting");
  const [previewing, setPreviewing] = useState(false);
  const key = greetingKeys.includes(tab) ? tab : (greetingKeys[0] ?? tab);
  const countOf = (kind: keyof Greetings) => people.ready.filter((person) => greetingKeyOf(person) === kind).length;

  async function restore() {
    const question = { title: t("card.restoreTitle"), confirmLabel: t("card.restore"), destructive: true };
    if (await confirm(question)) change({ [key]: undefined });
  }

  return (
    <>
      <SectionHeader title={t("card.title")} />
      <Inline wrap align="stretch" role="radiogroup" aria-label={t("card.design")}>
        {cardTemplateIdSchema.options.map((templateId) => (
          <PictureChoice
            key={templateId}
            label={CARD_TEMPLATES[templateId].name[language]}
            uri={cardPicturePath(templateId)}
            aspectRatio={2}
            checked={templateId === words.templateId}
            onSelect={() => change({ templateId })}
          >
            <Text variant="secondary" tone="primary" strong={templateId === words.templateId} center>
              {CARD_TEMPLATES[templateId].name[language]}
            </Text>
          </PictureChoice>
        ))}
      </Inline>
      <Card>
        {greetingKeys.length > 1 && (
          <Segmented
            label={t("card.whose")}
            value={key}
            onChange={setTab}
            options={greetingKeys.map((value) => ({
              value,
              label: t(`attendance.${value}`),
              count: countOf(value) || undefined,
            }))}
          />
        )}
        <TextField
          key={key}
          multiline
          label={t(`card.${key}`)}
          hint={t("card.greetingHint")}
          value={words[key]}
          error={errors[key]?.[language]}
          mostCharacters={LIMITS.greetingCharacters}
          onChangeText={(text) => change({ [key]: text })}
        />
        {draft[key] !== undefined && <Button compact variant="quiet" label={t("card.restore")} onPress={restore} />}
        <TextField
          label={t("card.senderName")}
          hint={t("card.senderHint")}
          value={words.senderName}
          error={errors.senderName?.[language]}
          onChangeText={(senderName) => change({ senderName })}
        />
        {basis.mournerNames.length > 1 && (
          <Inline wrap>
            {[...new Set(basis.mournerNames)].map((senderName) => (
              <Chip key={senderName} label={senderName} onPress={() => change({ senderName })} />
            ))}
          </Inline>
        )}
        <Button variant="secondary" icon="eye-outline" label={t("preview.title")} onPress={() => setPreviewing(true)} />
      </Card>
      {previewing && <PreviewSheet {...writing} greetingKey={key} onClose={() => setPreviewing(false)} />}
    </>
  );
}
