import { formatWon, getVideoPrice } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { Button, FooterNote } from "@/components";
import { useLanguage } from "@/locales";
import { useResource } from "@/services";
import { useHallId } from "@/state";
import { formatRunningTime } from "./running-time";

interface CreateButtonProps {
  seconds: number;
  again: boolean;
  busy: boolean;
  onPress: () => unknown;
}

/** Create, under the running time and what it adds to the bill. */
export function CreateButton({ seconds, again, busy, onPress }: CreateButtonProps) {
  const { t } = useTranslation("video");
  const id = useHallId();
  const language = useLanguage();
  const { data: offer } = useResource(getVideoPrice, { params: { id } }, { scope: [id, "video"], offline: true });
  const facts = [t("runningTime", { time: formatRunningTime(seconds) })];
  if (offer?.charged) facts.push(t("price.paid"));
  else if (offer?.price) facts.push(t("price.due", { price: formatWon(offer.price, language) }));
  return (
    <>
      <FooterNote>{facts.join(" · ")}</FooterNote>
      <Button label={t(again ? "createAgain" : "create")} busy={busy} disabled={!offer} onPress={onPress} />
    </>
  );
}
