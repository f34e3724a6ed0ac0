import { formatInstant, listSessions, revokeOtherSessions, revokeSession, type Device } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { ActionError, Button, Card, QueryView, Row, Sheet, StatusPill, type IconName } from "@/components";
import { useLanguage } from "@/locales";
import { useAction, useList } from "@/services";

const ICONS: Record<Device, IconName> = {
  iphone: "phone-portrait-outline",
  android: "phone-portrait-outline",
  computer: "desktop-outline",
  other: "globe-outline",
};

export function SessionsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("settings");
  const language = useLanguage();
  const sessions = useList(listSessions, {}, { scope: "sessions" });
  const endOne = useAction(revokeSession, { scope: "sessions" });
  const endOthers = useAction(revokeOtherSessions, { scope: "sessions" });
  return (
    <Sheet bare title={t("sessions.title")} description={t("sessions.why")} onClose={onClose}>
      <QueryView query={sessions}>
        {(items) => (
          <Card rows>
            {items.map(({ id, device, lastSeenAt, current }) => (
              <Row
                key={id}
                icon={ICONS[device]}
                title={t(`sessions.device.${device}`)}
                subtitle={current ? null : t("sessions.lastSeen", { time: formatInstant(lastSeenAt, language) })}
                trailing={current && <StatusPill tone="good" label={t("sessions.current")} />}
                action={
                  !current && (
                    <Button
                      compact
                      variant="secondary"
                      label={t("sessions.end")}
                      disabled={endOne.busy}
                      onPress={() => endOne.run({ params: { sessionId: id } })}
                    />
                  )
                }
              />
            ))}
          </Card>
        )}
      </QueryView>
      <ActionError action={endOne} />
      <ActionError action={endOthers} />
      {sessions.items.length > 1 && (
        <Button
          variant="danger"
          label={t("sessions.endOthers")}
          busy={endOthers.busy}
          onPress={() => endOthers.run({})}
        />
      )}
    </Sheet>
  );
}
