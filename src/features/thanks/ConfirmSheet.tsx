import { createGiftBatch, formatPhone } from "@memorial/domain";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionError, Banner, Divider, Picture, Row, Sheet, toast } from "@/components";
import { call, refresh, useTask } from "@/services";
import { useHallId } from "@/state";
import type { Writing } from "./batch";
import { withoutPeople, type Person } from "./draft";
import { BatchFigures } from "./GiftSection";

const NAMES_SHOWN = 3;

function namesOf(people: readonly Person[]): string {
  const names = people.slice(0, NAMES_SHOWN).map(({ name, phone }) => name || formatPhone(phone));
  return names.join(", ") + (people.length > NAMES_SHOWN ? " …" : "");
}

export function ConfirmSheet({
  draft,
  batch,
  change,
  onSent,
  onClose,
}: Writing & Record<"onSent" | "onClose", () => void>) {
  const { t } = useTranslation("thanks");
  const id = useHallId();
  const { people, gift, giftGone, body } = batch;
  const again = people.ready.filter((one) => one.thankedWith);
  // While a batch is in doubt, its own recipients may already look thanked.
  const [againAtFirstTry, setAgainAtFirstTry] = useState<Person[]>();

  const sending = useTask(
    () => {
      const idempotencyKey = draft.idempotencyKey ?? randomUUID();
      change({ idempotencyKey });
      setAgainAtFirstTry(againAtFirstTry ?? again);
      return call(createGiftBatch, { params: { id }, body }, { idempotencyKey });
    },
    {
      onSuccess({ count }) {
        const entries = [...draft.later, ...withoutPeople(draft.entries, people.ready)];
        change({ entries, later: [], idempotencyKey: undefined });
        void refresh();
        toast(t(draft.later.length > 0 ? "confirm.sentWithRest" : "confirm.sent", { count, rest: draft.later.length }));
        onSent();
      },
      onError({ code, status }) {
        // An earlier try went through after all. Its recipients are now flagged, and the next try is a new batch.
        if (code === "idempotency_key_reused") change({ idempotencyKey: undefined });
        if (status !== 409 && status !== 404) return;
        setAgainAtFirstTry(undefined);
        void refresh();
      },
    },
  );

  const cautions = [
    { key: "again", who: againAtFirstTry ?? again },
    { key: "fromGuest", who: gift ? people.ready.filter((one) => one.phoneFromGuest) : [] },
    { key: "leftOut", who: [...people.numberless, ...people.listed.filter((one) => one.problem)] },
  ] as const;

  return (
    <Sheet
      title={t("confirm.title", { count: people.ready.length })}
      description={namesOf(people.ready)}
      saveLabel={t("confirm.send")}
      saveDisabled={giftGone}
      busy={sending.busy}
      onSave={() => sending.run()}
      onClose={onClose}
      footer={
        <>
          {cautions.map(
            ({ key, who }) =>
              who.length > 0 && (
                <Banner
                  key={key}
                  tone="attention"
                  title={t(`confirm.${key}`, { count: who.length })}
                  message={namesOf(who)}
                />
              ),
          )}
          <ActionError action={sending} />
        </>
      }
    >
      <Row
        title={gift?.name ?? t("gift.none")}
        subtitle={t(gift ? "confirm.withGift" : "confirm.cardOnly")}
        leading={<Picture uri={gift?.imageUrl} label="" placeholder="mail-outline" style={styles.picture} />}
      />
      <Divider />
      <BatchFigures batch={batch} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picture: { width: 64, height: 64 } });
