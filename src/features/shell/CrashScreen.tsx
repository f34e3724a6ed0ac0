import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Backdrop, Button, Column, EmptyState } from "@/components";
import { reportError } from "@/services";
import { space } from "@/theme/tokens";
import { restartAtLanding } from "./restart";

/** Needs no provider, since it may stand in for the root layout. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => reportError(error), [error]);
  return (
    <Backdrop role="alert" style={{ justifyContent: "center", padding: space.gutter }}>
      <Column align="center" gap="none">
        <EmptyState
          icon="alert-circle-outline"
          title={t("crashed.title")}
          message={t("crashed.message")}
          action={{ label: t("retry"), onPress: retry }}
        />
        <Button variant="quiet" label={t("toStart")} onPress={restartAtLanding} />
      </Column>
    </Backdrop>
  );
}
