import {
  announcementOf,
  declineSentenceOf,
  doubtsAbout,
  groupMourners,
  noticeFacts,
  publishNotice,
  seoulDay,
} from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionError, Banner, Card, Inline, SectionHeader, Sheet, Text } from "@/components";
import { useLanguage } from "@/locales";
import { call, useTask } from "@/services";
import { AccountInLargeType } from "./accounts/AccountInLargeType";
import { useEditor } from "./editor";
import { showNotice, untilSaved } from "./use-notice";

function Line({ label, value, known = true }: { label: string; value: string; known?: boolean }) {
  return (
    <Inline align="flex-start" gap="md">
      <Text tone="secondary" style={styles.label}>
        {label}
      </Text>
      <Text tone={known ? "primary" : "tertiary"} style={styles.value}>
        {value}
      </Text>
    </Inline>
  );
}

/** A last look, in the page's own words, with every account in large type. */
export function PublishSheet({ onClose, onPublished }: { onClose: () => void; onPublished: () => void }) {
  const { t } = useTranslation("notice");
  const language = useLanguage();
  const { notice } = useEditor();
  const id = notice.hallId;
  const publish = useTask(
    async () => {
      await untilSaved(id);
      showNotice(await call(publishNotice, { params: { id } }));
    },
    { scope: [id, "hall"], onSuccess: onPublished },
  );
  const accounts = notice.declinesMoney ? [] : notice.accounts;
  const declined = declineSentenceOf(notice);

  return (
    <Sheet
      bare
      title={t("publish.title")}
      description={t("publish.hint")}
      onClose={onClose}
      onSave={() => publish.run()}
      saveLabel={t("publish.confirm")}
      busy={publish.busy}
      footer={<ActionError action={publish} />}
    >
      {Object.values(doubtsAbout(notice, seoulDay(new Date()))).map((doubt) => (
        <Banner key={doubt.en} tone="attention" message={doubt[language]} />
      ))}
      <Card>
        <Text variant="label">{announcementOf(notice)}</Text>
        {noticeFacts(notice).map(({ key, ...fact }) => (
          <Line key={key} {...fact} />
        ))}
        {groupMourners(notice.mourners).map(({ relation, mourners }) => (
          <Line
            key={relation}
            label={relation || t("fields.mourners")}
            value={mourners.map(({ name }) => name).join(", ")}
          />
        ))}
        {declined && <Text tone="secondary">{declined}</Text>}
      </Card>
      <SectionHeader title={t("fields.accounts")} count={accounts.length} />
      {accounts.length === 0 && <Text tone="secondary">{t("publish.noAccounts")}</Text>}
      {accounts.map((account) => (
        <Card key={account.id} shape="tile">
          <AccountInLargeType account={account} />
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ label: { minWidth: 48, maxWidth: "35%" }, value: { flex: 1 } });
