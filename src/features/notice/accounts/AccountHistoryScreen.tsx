import { describeAccount, formatInstant, listAccountChanges, type AccountChange } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { Button, Card, QueryView, Screen, Text, Timeline, type TimelineEntry } from "@/components";
import { useLanguage } from "@/locales";
import { useList } from "@/services";
import { useHallId } from "@/state";

const TONES = { added: "good", changed: "attention", removed: "bad" } as const;

export function AccountHistoryScreen() {
  const { t } = useTranslation("notice");
  const language = useLanguage();
  const id = useHallId();
  const changes = useList(listAccountChanges, { params: { id } }, { scope: [id, "notice"], offline: true });

  function entryOf({ before, after, by, at }: AccountChange): TimelineEntry {
    const kind = before && after ? "changed" : after ? "added" : "removed";
    return {
      title: t(`history.${kind}`, { by }),
      time: formatInstant(at, language),
      tone: TONES[kind],
      detail: (
        <>
          {after && <Text>{describeAccount(after)}</Text>}
          {before && <Text variant="secondary">{t("history.before", { account: describeAccount(before) })}</Text>}
        </>
      ),
    };
  }

  return (
    <Screen title={t("history.title")} onRefresh={changes.refetch}>
      <QueryView
        query={changes}
        empty={{ icon: "time-outline", title: t("history.none"), message: t("history.noneHint") }}
      >
        {(items) => (
          <Card>
            <Timeline entries={items.map(entryOf)} />
          </Card>
        )}
      </QueryView>
      {changes.hasNextPage && (
        <Button
          variant="secondary"
          label={t("history.more")}
          busy={changes.isFetchingNextPage}
          onPress={changes.loadMore}
        />
      )}
    </Screen>
  );
}
