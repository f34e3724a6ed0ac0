import { formatPhone, groupMourners, LIMITS, orderAfterMove, RELATIONS, type Mourner } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, IconButton, SideBySide, Row, Text, ToolButton } from "@/components";
import { EditorSection, useEditor } from "../editor";
import { MournerSheet } from "./MournerSheet";

function MoveButton({ mourner: { id, name }, step }: { mourner: Mourner; step: 1 | -1 }) {
  const { t } = useTranslation("notice");
  const { notice, save } = useEditor();
  const order = orderAfterMove(notice.mourners, id, step);
  return (
    <IconButton
      icon={step < 0 ? "arrow-up" : "arrow-down"}
      label={t(step < 0 ? "mourners.up" : "mourners.down", { name })}
      disabled={!order}
      onPress={() => order && save({ mourners: { order } })}
    />
  );
}

export function MournersSection() {
  const { t } = useTranslation(["notice", "common"]);
  const { notice, readOnly } = useEditor();
  const [sheet, setSheet] = useState<{ mourner?: Mourner } | null>(null);
  const [ordering, setOrdering] = useState(false);
  const mourners = groupMourners(notice.mourners).flatMap((group) => group.mourners);

  function inWords(relation: string) {
    const usual = RELATIONS.find((known) => known === relation);
    return usual ? t(`relations.${usual}`) : relation;
  }

  return (
    <>
      <EditorSection landmark="mourners" title={t("fields.mourners")} count={mourners.length} fields={["mourners"]} />
      <Card rows={mourners.length > 0} testID="mourners">
        {mourners.length === 0 && <Text tone="secondary">{t("mourners.none")}</Text>}
        {mourners.map((mourner) => (
          <Row
            key={mourner.id}
            title={mourner.name}
            subtitle={[inWords(mourner.relation), mourner.phone && formatPhone(mourner.phone)]
              .filter(Boolean)
              .join(" · ")}
            onPress={readOnly || ordering ? undefined : () => setSheet({ mourner })}
            action={
              ordering && (
                <>
                  <MoveButton mourner={mourner} step={-1} />
                  <MoveButton mourner={mourner} step={1} />
                </>
              )
            }
          />
        ))}
      </Card>
      {!readOnly && (
        <SideBySide>
          <ToolButton
            icon="add"
            label={t("mourners.add")}
            disabled={mourners.length >= LIMITS.mourners}
            onPress={() => setSheet({})}
          />
          {(ordering || mourners.length > 1) && (
            <ToolButton
              icon={ordering ? "checkmark" : "swap-vertical"}
              label={t(ordering ? "common:done" : "mourners.reorder")}
              onPress={() => setOrdering(!ordering)}
            />
          )}
        </SideBySide>
      )}
      {sheet && <MournerSheet mourner={sheet.mourner} onClose={() => setSheet(null)} />}
    </>
  );
}
