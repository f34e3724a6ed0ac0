import { bankNameOf, digitGroupsOf, type AccountFields } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Text } from "@/components";

export const spacedNumber = (number: string): string => digitGroupsOf(number).join(" ");

export function AccountInLargeType({ account, largest }: { account: AccountFields; largest?: boolean }) {
  const { t } = useTranslation("notice");
  const words = largest ? "heading" : "label";
  return (
    <Column gap={largest ? "sm" : "none"}>
      <Text variant={words}>{bankNameOf(account.bank)}</Text>
      <Text variant={largest ? "display" : "title"} style={styles.digits}>
        {spacedNumber(account.number)}
      </Text>
      <Text variant={words}>{t("accounts.heldBy", { holder: account.holder })}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ["tabular-nums"] } });
