import { announcementOf, faithSchema, sexSchema } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { Card, Chips } from "@/components";
import { EditorSection, NoticeTextField, useEditor } from "./editor";
import { PortraitField } from "./portrait/PortraitField";
import { DayField } from "./schedule/MomentFields";

export function DeceasedSection() {
  const { t } = useTranslation("notice");
  const { notice, save, readOnly, typing } = useEditor();
  const takesTitle = notice.faith !== "none" || typing.bind("title").value !== "";
  return (
    <>
      <EditorSection
        title={t("sections.deceased")}
        fields={["deceasedName", "age", "sex", "faith", "title", "birthDate", "deathDate"]}
      />
      <Card>
        <PortraitField />
        <NoticeTextField field="deceasedName" autoComplete="off" />
        <NoticeTextField field="age" keypad="number" optional />
        <Chips
          label={t("fields.sex")}
          hint={t("hints.sex")}
          options={sexSchema.options.map((value) => ({ value, label: t(`sexes.${value}`) }))}
          value={notice.sex}
          onChange={(sex) => save({ sex })}
          disabled={readOnly}
        />
        <Chips
          label={t("fields.faith")}
          hint={announcementOf(notice)}
          options={faithSchema.options.map((value) => ({ value, label: t(`faiths.${value}`) }))}
          value={notice.faith}
          onChange={(faith) => save({ faith })}
          disabled={readOnly}
        />
        {takesTitle && <NoticeTextField field="title" label={t(`titles.${notice.faith}`)} optional />}
        <DayField field="deathDate" />
        <DayField field="birthDate" />
      </Card>
    </>
  );
}
