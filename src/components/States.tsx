import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { CallError } from "@/services/call-error";
import { useOnline } from "@/services/connection";
import { color, radius, space } from "@/theme/tokens";
import { Banner } from "./Banner";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";

export interface EmptyStateProps {
  icon?: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon = "leaf-outline", title, message, action }: EmptyStateProps) {
  return (
    <Column align="center" gap="lg" style={styles.state}>
      <View style={styles.medallion}>
        <Icon name={icon} size={30} color={color.textSecondary} />
      </View>
      <Column gap="xs">
        <Text variant="heading" center>
          {title}
        </Text>
        {!!message && (
          <Text tone="secondary" center>
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} style={[styles.action, action.style]} />}
    </Column>
  );
}

export function Loading() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t("loading")} size="large" color={color.textTertiary} style={styles.state} />;
}

export function ProgressBar({ value, label }: { value: number; label: string }) {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.progress, { width: `${percent}%` }]} />
    </View>
  );
}

/** What `useResource` and `useList` both return. */
export interface Readable<Data> {
  data: Data | undefined;
  error: CallError | null;
  fetchStatus: "fetching" | "paused" | "idle";
  refetch: () => Promise<unknown>;
}

/** Says that what is shown could not be refreshed. Being offline has its own banner. */
export function StaleNotice({ query }: { query: Readable<unknown> }) {
  const { t } = useTranslation();
  if (!useOnline() || !query.error || query.data === undefined) return null;
  const message = query.error.retryable ? t("staleReading") : query.error.message;
  return <Banner tone="attention" message={message} actions={[{ label: t("retry"), onPress: query.refetch }]} />;
}

/** Stands in for an answer that has not come: offline, failed or loading. */
export function Unanswered({ query }: { query: Readable<unknown> }) {
  const { t } = useTranslation();
  if (!useOnline())
    return <EmptyState icon="cloud-offline-outline" title={t("offlineTitle")} message={t("offlineEmpty")} />;
  if (!query.error || query.fetchStatus === "fetching") return <Loading />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t("loadFailed")}
      message={query.error.message}
      action={{ label: t("retry"), variant: "secondary", onPress: query.refetch }}
    />
  );
}

interface QueryViewProps<Data> {
  query: Readable<Data>;
  empty?: EmptyStateProps;
  /** By default, an array with nothing in it. */
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
}

const isEmptyArray = (data: unknown) => Array.isArray(data) && data.length === 0;

/** The four states around a query's answer. */
export function QueryView<Data>({ query, empty, isEmpty = isEmptyArray, children }: QueryViewProps<Data>) {
  if (query.data === undefined) return <Unanswered query={query} />;
  return (
    <>
      <StaleNotice query={query} />
      {empty && isEmpty(query.data) ? <EmptyState {...empty} /> : children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: 44, paddingHorizontal: space.md },
  medallion: { padding: space.card, borderRadius: radius.pill, backgroundColor: color.field },
  action: { paddingHorizontal: space.xxl },
  track: { height: 8, borderRadius: radius.pill, backgroundColor: color.hairline, overflow: "hidden" },
  progress: { height: "100%", borderRadius: radius.pill, backgroundColor: color.dark },
});
