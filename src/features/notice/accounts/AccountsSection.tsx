import { bankNameOf, LIMITS, type Account } from "@memorial/domain";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Card, SideBySide, Row, Text, ToolButton } from "@/components";
import { EditorSection, useEditor } from "../editor";
import { spacedNumber } from "./AccountInLargeType";
import { AccountSheet } from "./AccountSheet";

export function AccountsSection() {
  const { t } = useTranslation("notice");
  const { notice, readOnly } = useEditor();
  const [sheet, setSheet] = useState<{ account?: Account } | null>(null);
  const { accounts } = notice;
  const isFull = accounts.length >= LIMITS.accounts;

  return (
    <>
      <EditorSection
        landmark="accounts"
        title={t("fields.accounts")}
        count={`${accounts.length} / ${LIMITS.accounts}`}
        fields={["accounts"]}
      />
      {notice.declinesMoney && accounts.length > 0 && <Banner message={t("accounts.hidden")} />}
      <Card rows={accounts.length > 0} testID="accounts">
        {accounts.length === 0 && <Text tone="secondary">{t("accounts.none")}</Text>}
        {accounts.map((account) => (
          <Row
            key={account.id}
            title={spacedNumber(account.number)}
            subtitle={`${bankNameOf(account.bank)} · ${account.holder}`}
            onPress={readOnly ? undefined : () => setSheet({ account })}
          />
        ))}
      </Card>
      <SideBySide>
        {!readOnly && (
          <ToolButton icon="add" label={t("accounts.add")} disabled={isFull} onPress={() => setSheet({})} />
        )}
        <ToolButton
          icon="time-outline"
          label={t("history.open")}
          onPress={() => router.push(`/hall/${notice.hallId}/account-history`)}
        />
      </SideBySide>
      {isFull && !readOnly && (
        <Text variant="secondary" center>
          {t("accounts.full", { most: LIMITS.accounts })}
        </Text>
      )}
      {sheet && <AccountSheet account={sheet.account} onClose={() => setSheet(null)} />}
    </>
  );
}
