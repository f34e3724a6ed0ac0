import { PHONE_PROBLEMS, readPhone, type Recipient } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Column, IconButton, Row, StatusPill, TextField } from "@/components";
import { useLanguage } from "@/locales";
import { space } from "@/theme/tokens";

interface InvalidRowProps {
  recipient: Recipient;
  disabled?: boolean;
  onMend: (phone: string) => void;
  onRemove: () => void;
}

/** Says what is wrong with a number, and takes the right one in its place. */
export function InvalidRow({ recipient, disabled, onMend, onRemove }: InvalidRowProps) {
  const { t } = useTranslation("recipients");
  const language = useLanguage();
  const [typed, setTyped] = useState(recipient.phone);
  const { phone, problem } = readPhone(typed);
  const who = recipient.name ?? recipient.phone;
  // Not as it is typed: a number can pass through a valid stranger's on its way to the right one.
  const mend = () => phone && onMend(phone);
  return (
    <Column gap="none" testID="invalid-recipient" style={styles.row}>
      <Row
        title={recipient.name ?? t("noName")}
        trailing={<StatusPill tone="bad" label={t("invalid")} />}
        action={
          <IconButton icon="close" variant="quiet" label={t("remove", { who })} {...{ disabled }} onPress={onRemove} />
        }
      />
      <TextField
        hideLabel
        keypad="phone"
        label={t("numberOf", { who })}
        value={typed}
        disabled={disabled}
        error={problem ? PHONE_PROBLEMS[problem][language] : undefined}
        trailing={phone && <Button compact variant="quiet" icon="checkmark" label={t("mended")} onPress={mend} />}
        onChangeText={setTyped}
        onSubmitEditing={mend}
        onBlur={mend}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.lg } });
