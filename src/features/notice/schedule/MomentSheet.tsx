import { explainFields, formatDay, momentSchema, type Moment } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chips, DateField, Sheet, TimeField } from "@/components";
import { useLanguage } from "@/locales";

interface MomentSheetProps {
  title: string;
  value: Moment | null;
  /** The likely days, a tap away. */
  nearDays: string[];
  withTime?: boolean;
  clearLabel: string;
  onSave: (moment: Moment | null) => void;
  onClose: () => void;
}

export function MomentSheet({ title, value, nearDays, withTime, clearLabel, onSave, onClose }: MomentSheetProps) {
  const { t } = useTranslation("notice");
  const language = useLanguage();
  const [day, setDay] = useState(value?.day ?? "");
  const [time, setTime] = useState(value?.time ?? "");
  const [tried, setTried] = useState(false);
  const { data: moment, error } = momentSchema.safeParse({ day: day || undefined, time: time || null });

  function finish(result: Moment | null) {
    onSave(result);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      onSave={() => (moment ? finish(moment) : setTried(true))}
      dirty={day !== (value?.day ?? "") || time !== (value?.time ?? "")}
      footer={value && <Button variant="quiet" label={clearLabel} onPress={() => finish(null)} />}
    >
      {nearDays.length > 0 && (
        <Chips
          hideLabel
          label={t("moment.nearDays")}
          options={nearDays.map((near) => ({ value: near, label: formatDay(near, language, { withYear: false }) }))}
          value={day}
          onChange={setDay}
        />
      )}
      <DateField
        label={t("moment.day")}
        value={day}
        onChange={setDay}
        error={tried && error ? explainFields(error).day?.[language] : undefined}
      />
      {withTime && <TimeField label={t("moment.time")} hint={t("moment.timeHint")} value={time} onChange={setTime} />}
      {withTime && time !== "" && (
        <Button compact variant="secondary" label={t("moment.clearTime")} onPress={() => setTime("")} />
      )}
    </Sheet>
  );
}
