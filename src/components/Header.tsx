import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";
import { IconButton, type IconButtonProps } from "./Button";
import { Column, Inline } from "./Layout";
import { useSurroundings } from "./screen-context";
import { Text } from "./Text";
import { useLargeText } from "./use-large-text";

export interface HeaderProps {
  title: string;
  /** Inside a hall, the deceased and the room unless given. */
  overline?: string;
  /** Replaces the layout's back button; `null` removes it. */
  onBack?: (() => void) | null;
  /** Round buttons at the end of the header. */
  actions?: IconButtonProps[];
  /** Anything else at the end of the header, such as a status. */
  trailing?: ReactNode;
}

// The title is large already, and shares its line with buttons.
const MOST_HEADER_SCALE = 1.3;

export function Header({ title, actions = [], trailing, ...own }: HeaderProps) {
  const { t } = useTranslation();
  const around = useSurroundings();
  const { overline = around.overline, onBack = around.onBack } = own;
  const largeText = useLargeText();
  const isCrowded = onBack || (largeText && actions.length > 1);
  return (
    <>
      <Inline gap="md" style={styles.header}>
        {onBack && <IconButton icon="chevron-back" label={t("back")} onPress={onBack} />}
        <Column gap="none" grow>
          {!!overline && (
            <Text variant="overline" tone="tertiary" numberOfLines={2} maxFontSizeMultiplier={MOST_HEADER_SCALE}>
              {overline}
            </Text>
          )}
          <Text variant={isCrowded ? "title" : "display"} heading={1} maxFontSizeMultiplier={MOST_HEADER_SCALE}>
            {title}
          </Text>
        </Column>
        <Inline>
          {!largeText && trailing}
          {actions.map((action) => (
            <IconButton key={action.label} {...action} />
          ))}
        </Inline>
      </Inline>
      {largeText && trailing}
      {around.banners}
    </>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 58, marginBottom: space.xs } });
