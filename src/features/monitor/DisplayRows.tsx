import { formatInstant, unpairDisplay, type Monitor } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { ActionError, Button, Card, confirm, Inline, Row, StatusPill } from "@/components";
import { useLanguage } from "@/locales";
import { useAction } from "@/services";
import { useHallId } from "@/state";

export function DisplayRows({ displays }: Pick<Monitor, "displays">) {
  const { t } = useTranslation("monitor");
  const language = useLanguage();
  const unpair = useAction(unpairDisplay, { scope: [useHallId(), "monitor"] });

  async function askToUnpair(id: string) {
    const question = { title: t("unpair.title"), message: t("unpair.message"), confirmLabel: t("unpair.label") };
    if (await confirm({ ...question, destructive: true })) await unpair.run({ params: { id } });
  }

  return (
    <>
      <Card rows>
        {displays.map(({ id, online, lastSeen }, index) => (
          <Row
            key={id}
            title={t("display", { number: index + 1 })}
            subtitle={online ? undefined : t("lastSeen", { time: formatInstant(lastSeen, language) })}
            action={<Button compact variant="secondary" label={t("unpair.label")} onPress={() => askToUnpair(id)} />}
          >
            <Inline>
              <StatusPill tone={online ? "good" : "bad"} label={t(online ? "online" : "offline")} />
            </Inline>
          </Row>
        ))}
      </Card>
      <ActionError action={unpair} />
    </>
  );
}
