import { useTranslation } from "react-i18next";
import { Chip, Inline, Text } from "@/components";

const LANDMARKS = ["schedule", "mourners", "accounts", "message"] as const;
export type Landmark = (typeof LANDMARKS)[number];

/** The form is four screens long, and what a family most often comes back for is near its end. */
export function Shortcuts({ onChoose }: { onChoose: (landmark: Landmark) => void }) {
  const { t } = useTranslation("notice");
  return (
    <Inline wrap role="group" aria-label={t("shortcuts.title")}>
      <Text variant="caption" tone="tertiary" aria-hidden>
        {t("shortcuts.title")}
      </Text>
      {LANDMARKS.map((name) => (
        <Chip key={name} label={t(`shortcuts.${name}`)} onPress={() => onChoose(name)} />
      ))}
    </Inline>
  );
}
