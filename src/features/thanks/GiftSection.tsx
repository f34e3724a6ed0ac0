import { formatWon, type GiftItem } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner, Card, Figures, Inline, RadioRow, SectionHeader, Text } from "@/components";
import { useLanguage } from "@/locales";
import type { Batch, Writing } from "./batch";
import { PictureChoice } from "./PictureChoice";

export function BatchFigures({ batch: { people, gift, total } }: { batch: Batch }) {
  const { t } = useTranslation("thanks");
  const language = useLanguage();
  const figures = [
    { label: t("figures.recipients"), value: t("figures.people", { count: people.ready.length }) },
    { label: t("figures.each"), value: formatWon(gift?.price ?? 0, language) },
    { label: t("figures.total"), value: formatWon(total, language) },
  ];
  return (
    <>
      <Figures items={figures} />
      <Text variant="secondary" center>
        {t(gift ? "figures.billed" : "figures.free")}
      </Text>
      {gift?.examplePrice && <Banner tone="attention" message={t("example.askStaff")} />}
    </>
  );
}

export function GiftSection({ gifts, draft, batch, change }: Writing & { gifts: GiftItem[] }) {
  const { t } = useTranslation("thanks");
  const language = useLanguage();
  return (
    <>
      <SectionHeader title={t("gift.title")} />
      {batch.giftGone && <Banner tone="attention" message={t("gift.gone")} />}
      <Inline wrap align="stretch" role="radiogroup" aria-label={t("gift.title")}>
        <Card rows shape="tile" selected={!draft.itemId} style={styles.none}>
          <RadioRow
            title={t("gift.none")}
            value={t("gift.free")}
            checked={!draft.itemId}
            onSelect={() => change({ itemId: undefined })}
          />
        </Card>
        {gifts.map(({ id, name, description, price, examplePrice, imageUrl }) => (
          <PictureChoice
            key={id}
            label={`${name}, ${formatWon(price, language)}`}
            uri={imageUrl}
            aspectRatio={4 / 3}
            checked={id === draft.itemId}
            onSelect={() => change({ itemId: id })}
          >
            <Text variant="label">{name}</Text>
            <Text>{formatWon(price, language)}</Text>
            {examplePrice && <Text variant="caption">{t("example.mark")}</Text>}
            {!!description && <Text variant="secondary">{description}</Text>}
          </PictureChoice>
        ))}
      </Inline>
      <Card>
        <BatchFigures batch={batch} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ none: { width: "100%" } });
