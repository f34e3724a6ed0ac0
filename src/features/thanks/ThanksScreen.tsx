import { listGiftItems } from "@memorial/domain";
import { router, useIsFocused } from "expo-router";
import { useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { Card, EmptyState, QueryView, Row, Screen } from "@/components";
import { useResource } from "@/services";
import { useHall } from "@/state";
import { batchOf, type Writing } from "./batch";
import { CardSection } from "./CardSection";
import { ConfirmBar } from "./ConfirmBar";
import { ConfirmSheet } from "./ConfirmSheet";
import { withRecords, type Draft } from "./draft";
import { GiftSection } from "./GiftSection";
import { useHandOver } from "./hand-over";
import { RecipientSection } from "./RecipientSection";
import { useThanksBasis } from "./use-basis";
import { useDraft } from "./use-draft";

export function ThanksScreen() {
  const { t } = useTranslation("thanks");
  const { id, hall, may } = useHall();
  const scroll = useRef<ScrollView>(null);
  const [confirming, setConfirming] = useState(false);
  const [draft, setDraft] = useDraft(id);
  // Every live event makes the guest list stale, so it is read only while it is in view.
  const reading = { offline: true, enabled: useIsFocused() };
  const basisQuery = useThanksBasis(id, reading);
  const giftQuery = useResource(listGiftItems, {}, { ...reading, scope: "gifts" });
  const [basis, gifts] = [basisQuery.data, giftQuery.data?.items];

  const handedOver = useHandOver((state) => (state.hallId === id ? state.recordIds : undefined));
  useEffect(() => {
    if (!handedOver) return;
    useHandOver.setState({ recordIds: undefined });
    setDraft({ ...draft, ...withRecords(draft, handedOver) });
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [handedOver, draft, setDraft]);

  const batch = useMemo(() => basis && gifts && batchOf(draft, basis, gifts), [draft, basis, gifts]);
  const change = (changes: Partial<Draft>) => setDraft({ ...draft, ...changes });
  const writing: Writing | undefined =
    basis && batch && may("thanks.send") ? { basis, draft, batch, change } : undefined;
  const openTracker = () => router.push(`/hall/${id}/deliveries`);

  function onSent() {
    setConfirming(false);
    scroll.current?.scrollTo({ y: 0, animated: false });
    openTracker();
  }

  return (
    <Screen
      title={t("title")}
      scrollRef={scroll}
      actions={[{ icon: "cube-outline", label: t("tracker.open"), onPress: openTracker }]}
      onRefresh={() => Promise.all([basisQuery.refetch(), giftQuery.refetch()])}
      footer={writing && <ConfirmBar {...writing} onConfirm={() => setConfirming(true)} />}
    >
      {hall && hall.counts.thanked > 0 && (
        <Card rows>
          <Row
            title={t("tracker.thanked", { count: hall.counts.thanked })}
            subtitle={hall.counts.gifts > 0 ? t("tracker.gifts", hall.counts) : t("tracker.hint")}
            onPress={openTracker}
          />
        </Card>
      )}
      {may("thanks.send") ? (
        <QueryView<unknown> query={basis ? giftQuery : basisQuery}>
          {() =>
            writing && (
              <>
                <RecipientSection {...writing} />
                <CardSection {...writing} />
                <GiftSection {...writing} gifts={gifts ?? []} />
                {confirming && <ConfirmSheet {...writing} onSent={onSent} onClose={() => setConfirming(false)} />}
              </>
            )
          }
        </QueryView>
      ) : (
        <EmptyState icon="archive-outline" title={t("archived.title")} message={t("archived.message")} />
      )}
    </Screen>
  );
}
