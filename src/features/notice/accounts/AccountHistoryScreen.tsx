import {
  describeAccount,
  formatInstant,
  listAccountChanges,
  type AccountChange,
  type AccountFields,
} from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { Button, Card, QueryView, Screen, Text, Timeline, type TimelineEntry } from "@/components";
import { useLanguage } from "@/locales";
import { useList } from "@/services";
import { useHallId } from "@/state";
import { spacedNumber } from "./AccountInLargeType";

const TONES = { added: "good", changed: "attention", removed: "bad" } as const;

/** The number in the groups that the notice shows, so that two can be compared by eye. */
const inGroups = (account: AccountFields) => describeAccount({ ...account, number: spacedNumber(account.number) });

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
          {after && <Text>{inGroups(after)}</Text>}
          {before && <Text variant="secondary">{t("history.before", { account: inGroups(before) })}</Text>}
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
