import {
  addressDeadline,
  CARD_HEADING,
  CARD_TEMPLATES,
  CARD_TOKEN_CHARACTERS,
  cardLink,
  cardPicturePath,
  carrierText,
  salutationOf,
  signatureOf,
  thanksText,
  tidyLine,
  tidyParagraphs,
  type CardTemplateId,
  type Greetings,
  type Letter,
} from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner, Card, Column, Picture, Segmented, Sheet, Text } from "@/components";
import { radius, shadow, space } from "@/theme/tokens";
import type { Writing } from "./batch";
import { greetingKeyOf } from "./draft";

function CardFace({ templateId, letter }: { templateId: CardTemplateId; letter: Letter }) {
  return (
    <View testID="card-preview" style={[styles.card, { backgroundColor: CARD_TEMPLATES[templateId].paper }]}>
      <Picture uri={cardPicturePath(templateId)} label="" style={styles.picture} />
      <Column gap="lg" style={styles.letter}>
        <Text variant="heading" center>
          {CARD_HEADING}
        </Text>
        {!!letter.recipientName && <Text strong>{salutationOf(letter.recipientName)}</Text>}
        <Text>{letter.greeting}</Text>
        <Text strong style={styles.signature}>
          {signatureOf(letter)}
        </Text>
      </Column>
    </View>
  );
}

interface PreviewSheetProps extends Writing {
  greetingKey: keyof Greetings;
  onClose: () => void;
}

/** The card and the text of the first person who gets this greeting, made by the rules that the server uses. */
export function PreviewSheet({ basis, batch: { words, people, gift }, greetingKey, onClose }: PreviewSheetProps) {
  const { t } = useTranslation("thanks");
  const [view, setView] = useState<"card" | "text">("card");
  const [today] = useState(() => new Date());
  const letter: Letter = {
    ...basis,
    senderName: tidyLine(words.senderName),
    recipientName: people.ready.find((person) => greetingKeyOf(person) === greetingKey)?.name ?? "",
    greeting: tidyParagraphs(words[greetingKey]),
    gift: gift && { name: gift.name, addressBy: addressDeadline(today) },
  };
  const link = cardLink(basis.publicUrl, "x".repeat(CARD_TOKEN_CHARACTERS));
  const { text, changes } = carrierText(thanksText(letter, link));

  return (
    <Sheet bare title={t("preview.title")} description={t(`card.${greetingKey}`)} onClose={onClose}>
      <Segmented
        label={t("preview.title")}
        value={view}
        onChange={setView}
        options={(["card", "text"] as const).map((value) => ({ value, label: t(`preview.${value}`) }))}
      />
      {view === "card" ? (
        <CardFace templateId={words.templateId} letter={letter} />
      ) : (
        <>
          {changes.length > 0 && (
            <Banner
              tone="attention"
              message={t("preview.changed", { characters: changes.map(({ from }) => from).join(" ") })}
            />
          )}
          <Card testID="text-preview">
            <Text variant="secondary" tone="primary">
              {text}
            </Text>
          </Card>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { ...shadow.card, overflow: "hidden", borderRadius: radius.tile },
  picture: { width: "100%", aspectRatio: 2, borderRadius: 0 },
  letter: { padding: space.xl, paddingTop: space.md },
  signature: { textAlign: "right" },
});
