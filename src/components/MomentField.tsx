import { seoulDay, seoulInstant, seoulTime } from "@memorial/domain";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform } from "react-native";
import { useLanguage } from "@/locales";
import { color } from "@/theme/tokens";
import { Button } from "./Button";
import { Column, Inline } from "./Layout";
import { describeMoment, type MomentFieldProps } from "./moment";
import { PickerField } from "./PickerField";

export function MomentField({ mode, value, onChange, min, max, ...field }: MomentFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  // iOS turns its wheels in place, so the choice waits here for Done.
  const [turning, setTurning] = useState<Date | null>(null);
  const { words, icon } = describeMoment({ mode, value }, language);
  const isDate = mode === "date";
  const picker = {
    mode,
    timeZoneName: "Asia/Seoul",
    minimumDate: min ? seoulInstant(min) : undefined,
    maximumDate: max ? seoulInstant(max, "23:59") : undefined,
  };

  function finish(next: string) {
    setTurning(null);
    onChange(next);
  }
  const choose = (instant: Date) => finish(isDate ? seoulDay(instant) : seoulTime(instant));

  function open() {
    Keyboard.dismiss();
    const today = seoulDay(Date.now());
    // iOS would show the first day on offer and report no change, leaving an earlier one chosen.
    const day = value || today;
    const start = isDate ? seoulInstant(min && min > day ? min : day, "12:00") : seoulInstant(today, value || "09:00");
    if (Platform.OS !== "android") return setTurning(turning ? null : start);
    DateTimePickerAndroid.open({
      ...picker,
      value: start,
      onValueChange: (_, instant) => choose(instant),
      ...(field.optional && { neutralButton: { label: t("clear") }, onNeutralButtonPress: () => finish("") }),
    });
  }

  return (
    <Column gap="sm">
      <PickerField {...field} value={words} icon={icon} onPress={open} />
      {turning && (
        <>
          <DateTimePicker
            {...picker}
            value={turning}
            display="spinner"
            locale={language}
            themeVariant="light"
            textColor={color.dark}
            onValueChange={(_, instant) => setTurning(instant)}
          />
          <Inline>
            {field.optional && <Button grow compact variant="quiet" label={t("clear")} onPress={() => finish("")} />}
            <Button grow compact variant="secondary" label={t("done")} onPress={() => choose(turning)} />
          </Inline>
        </>
      )}
    </Column>
  );
}
