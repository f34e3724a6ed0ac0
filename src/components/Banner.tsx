import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Action } from "@/services/action";
import { radius, space, tones, type Tone } from "@/theme/tokens";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Column, Inline } from "./Layout";
import { Text } from "./Text";

const ICONS: Record<Tone, IconName> = {
  neutral: "information-circle-outline",
  progress: "time-outline",
  good: "checkmark-circle-outline",
  attention: "alert-circle-outline",
  bad: "alert-circle-outline",
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: Pick<ButtonProps, "label" | "onPress" | "busy">[];
  children?: ReactNode;
  testID?: string;
}

export function Banner({ message, title, tone = "neutral", icon, actions = [], children, testID }: BannerProps) {
  const { text, fill } = tones[tone];
  return (
    <View role={tone === "bad" ? "alert" : "status"} testID={testID} style={[styles.banner, { backgroundColor: fill }]}>
      <Inline align="flex-start">
        <Icon name={icon ?? ICONS[tone]} color={text} />
        <Column gap="none" grow>
          {!!title && (
            <Text variant="secondary" strong style={{ color: text }}>
              {title}
            </Text>
          )}
          <Text variant="secondary" style={{ color: text }}>
            {message}
          </Text>
          {children}
        </Column>
      </Inline>
      {actions.length > 0 && (
        <Inline wrap style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} compact variant="secondary" {...action} />
          ))}
        </Inline>
      )}
    </View>
  );
}

/** Why an action failed, with Retry where another try may help. Shows nothing otherwise. */
export function ActionError({ action: { error, retry } }: { action: Pick<Action, "error" | "retry"> }) {
  const { t } = useTranslation();
  if (!error || error.code === "cancelled") return null;
  const offline = error.code === "offline";
  const offersRetry = error.retryable && !offline && error.status !== 429;
  return (
    <Banner
      tone="bad"
      icon={offline ? "cloud-offline-outline" : undefined}
      message={error.message}
      actions={offersRetry ? [{ label: t("retry"), onPress: retry }] : []}
    />
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.sm, paddingHorizontal: 14, paddingVertical: space.md, borderRadius: radius.control },
  actions: { justifyContent: "flex-end" },
});
