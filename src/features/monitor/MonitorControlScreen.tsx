import { getMonitor, LIMITS, type DisplayFeed } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { Banner, Button, Card, QueryView, Row, Screen, SectionHeader, Text } from "@/components";
import { setMessageHidden, useWithQueuedChanges } from "@/features/condolences";
import { OnsiteFootage } from "@/features/video";
import { useResource } from "@/services";
import { useHall } from "@/state";
import { DisplayRows } from "./DisplayRows";
import { PairingCard } from "./PairingCard";

function MessageQueue({ messages }: Pick<DisplayFeed, "messages">) {
  const { t } = useTranslation("monitor");
  const { id: hallId } = useHall();
  const showing = useWithQueuedChanges(messages).filter((message) => !message.hidden);
  return (
    <>
      <SectionHeader title={t("messages")} count={showing.length} />
      {showing.length === 0 ? (
        <Text variant="secondary">{t("noMessages")}</Text>
      ) : (
        <Card rows>
          {showing.map((message) => (
            <Row
              key={message.id}
              title={message.name}
              subtitle={message.body}
              action={
                <Button
                  compact
                  variant="secondary"
                  label={t("hide")}
                  accessibilityLabel={t("hideFrom", { name: message.name })}
                  onPress={() => setMessageHidden({ ...message, hallId }, true)}
                />
              }
            />
          ))}
        </Card>
      )}
    </>
  );
}

export function MonitorControlScreen() {
  const { t } = useTranslation("monitor");
  const { id, may } = useHall();
  // No event says that a display has fallen silent, so this is read on a timer too.
  const query = useResource(getMonitor, { params: { id } }, { scope: [id, "hall"], refetchInterval: LIMITS.pollingMs });
  return (
    <Screen title={t("title")} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(monitor) => {
          const { hall, playlist, messages } = monitor.feed;
          const hasFilm = playlist.some((entry) => entry.kind === "memorial");
          return (
            <>
              {!hall && <Banner message={t("blank")} />}
              {monitor.displays.length > 0 && <DisplayRows displays={monitor.displays} />}
              {hall && may("monitor.control") && <PairingCard monitor={monitor} />}
              {hall && (
                <>
                  <SectionHeader title={t("queue")} />
                  <Card rows>
                    <Row icon="film-outline" title={t("film")} subtitle={t(hasFilm ? "filmLoops" : "noFilm")} />
                  </Card>
                  <OnsiteFootage />
                  <MessageQueue messages={messages} />
                </>
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
