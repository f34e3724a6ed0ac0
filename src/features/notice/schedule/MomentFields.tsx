import { addDays, doubtsAbout, formatDay, formatMoment, seoulDay, type DoubtfulField } from "@memorial/domain";
import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { PickerField } from "@/components";
import { useLanguage } from "@/locales";
import { useEditor } from "../editor";
import { MomentSheet } from "./MomentSheet";

const MOST_NEAR_DAYS = 6;

interface SheetFieldProps extends Omit<ComponentProps<typeof MomentSheet>, "title" | "onClose"> {
  field: DoubtfulField;
  shown: string | null;
  placeholder?: string;
}

function SheetField({ field, shown, placeholder, ...sheet }: SheetFieldProps) {
  const { t } = useTranslation("notice");
  const language = useLanguage();
  const { notice, readOnly } = useEditor();
  const [open, setOpen] = useState(false);
  const label = t(`fields.${field}`);
  return (
    <>
      <PickerField
        label={label}
        icon="calendar-outline"
        value={shown}
        placeholder={placeholder}
        optional={!sheet.withTime}
        error={doubtsAbout(notice, seoulDay(new Date()))[field]?.[language]}
        disabled={readOnly}
        onPress={() => setOpen(true)}
      />
      {open && <MomentSheet {...sheet} title={label} onClose={() => setOpen(false)} />}
    </>
  );
}

export function DayField({ field }: { field: "birthDate" | "deathDate" }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { notice, save } = useEditor();
  const day = notice[field];
  return (
    <SheetField
      field={field}
      shown={day && formatDay(day, language)}
      value={day ? { day, time: null } : null}
      nearDays={field === "deathDate" ? [addDays(notice.startDate, -1), notice.startDate] : []}
      clearLabel={t("clear")}
      onSave={(moment) => save({ [field]: moment?.day ?? null })}
    />
  );
}

export function RiteField({ field }: { field: "encoffining" | "departure" }) {
  const { t } = useTranslation("notice");
  const language = useLanguage();
  const { notice, save } = useEditor();
  const days = Array.from({ length: MOST_NEAR_DAYS }, (_, index) => addDays(notice.startDate, index));
  return (
    <SheetField
      withTime
      field={field}
      shown={notice[field] && formatMoment(notice[field], language)}
      placeholder={formatMoment(null, language)}
      value={notice[field]}
      nearDays={days.filter((day) => day <= notice.endDate)}
      clearLabel={t("moment.undecided")}
      onSave={(moment) => save({ [field]: moment })}
    />
  );
}
