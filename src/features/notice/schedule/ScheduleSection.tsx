import { roomStateSchema, TO_BE_ANNOUNCED } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { Card, Chips, Text, Well } from "@/components";
import { useLanguage } from "@/locales";
import { EditorSection, NoticeTextField, useEditor } from "../editor";
import { RiteField } from "./MomentFields";
import { PeriodField } from "./PeriodField";

export function ScheduleSection() {
  const { t } = useTranslation("notice");
  const language = useLanguage();
  const { notice, save, readOnly, typing } = useEditor();
  const home = notice.funeralHome;
  return (
    <>
      <EditorSection
        landmark="schedule"
        title={t("sections.schedule")}
        fields={["roomState", "room", "startDate", "endDate", "encoffining", "departure", "restingPlace", "schedule"]}
      />
      <Card>
        <Well>
          {home && <Text variant="label">{home.name}</Text>}
          <Text variant="secondary">{home ? `${home.address}\n${home.phone}` : t("noFuneralHome")}</Text>
        </Well>
        <Chips
          label={t("fields.roomState")}
          options={roomStateSchema.options.map((value) => ({ value, label: t(`roomStates.${value}`) }))}
          value={notice.roomState}
          onChange={(roomState) => save({ roomState })}
          disabled={readOnly}
        />
        {(notice.roomState === "named" || typing.invalid.includes("room")) && <NoticeTextField field="room" />}
        <PeriodField />
        <RiteField field="encoffining" />
        <RiteField field="departure" />
        <NoticeTextField field="restingPlace" placeholder={TO_BE_ANNOUNCED[language]} hint={t("hints.restingPlace")} />
        <NoticeTextField field="schedule" hint={t("hints.schedule")} multiline optional style={{ minHeight: 84 }} />
      </Card>
    </>
  );
}
