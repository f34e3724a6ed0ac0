import { batchSizeRefusal, formatWon, LIMITS } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { Button, FooterNote } from "@/components";
import { useLanguage } from "@/locales";
import type { Writing } from "./batch";
import { keepFirstBatch } from "./draft";

/** The main action, and why it is blocked where it is. */
export function ConfirmBar({ draft, batch, change, onConfirm }: Writing & { onConfirm: () => void }) {
  const { t } = useTranslation("thanks");
  const language = useLanguage();
  const { people, errors, gift, giftGone, total } = batch;
  const count = people.ready.length;
  if (count === 0)
    return (
      <>
        <FooterNote>{t("confirm.nobody")}</FooterNote>
        <Button disabled label={t("confirm.open")} onPress={onConfirm} />
      </>
    );

  const tooMany = batchSizeRefusal(count)?.wording[language];
  const [wrongWords] = Object.keys(errors) as (keyof Omit<Writing["batch"]["words"], "templateId">)[];
  const obstacle =
    tooMany ?? (giftGone ? t("gift.gone") : wrongWords && t("confirm.check", { field: t(`card.${wrongWords}`) }));
  const summary = [
    t("figures.people", { count }),
    gift ? gift.name : t("gift.none"),
    gift && formatWon(total, language),
  ];
  return (
    <>
      <FooterNote strong={!!obstacle} tone={obstacle ? "error" : "secondary"} aria-live="polite">
        {obstacle || summary.filter(Boolean).join(" · ")}
      </FooterNote>
      {!!tooMany && (
        <Button
          compact
          variant="secondary"
          label={t("later.split", { most: LIMITS.giftRecipients, count: count - LIMITS.giftRecipients })}
          onPress={() => change(keepFirstBatch(draft, people))}
        />
      )}
      <Button disabled={!!obstacle} label={t("confirm.open")} onPress={onConfirm} />
    </>
  );
}
