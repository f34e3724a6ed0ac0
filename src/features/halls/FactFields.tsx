import { doubtAboutDates, listRoomBookings, seoulDay, type HallFacts } from "@memorial/domain";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner, FormDateField, FormTextField, useDebounced } from "@/components";
import { useLanguage } from "@/locales";
import { useResource } from "@/services";
import { funeralDays } from "./HallSummary";

type Booking = Omit<HallFacts, "deceasedName">;

export function RoomWarning({ room, startDate, endDate, exceptHallId }: Booking & { exceptHallId?: string }) {
  const { t } = useTranslation(["halls", "common"]);
  const language = useLanguage();
  const query = { room: useDebounced(room), startDate, endDate, exceptHallId };
  const enabled = listRoomBookings.query.safeParse(query).success;
  const bookings = useResource(listRoomBookings, { query }, { scope: "room-bookings", enabled }).data?.items ?? [];
  if (bookings.length === 0) return null;
  const lines = bookings.map(({ deceasedName: name, ...days }) =>
    [name ? t("common:deceased", { name }) : t("form.colleaguesHall"), funeralDays(days, language)].join(" · "),
  );
  return <Banner tone="attention" title={t("form.roomTaken")} message={lines.join("\n")} />;
}

export function DateWarning(dates: Omit<Booking, "room">) {
  const { t } = useTranslation("halls");
  const doubt = dates.startDate && dates.endDate && doubtAboutDates(dates, seoulDay(Date.now()));
  return doubt ? <Banner tone="attention" message={t(`form.doubt.${doubt}`)} /> : null;
}

interface FactFieldsProps<Values extends HallFacts> {
  control: Control<Values, unknown, Values>;
  /** The hall being edited, which doesn't clash with itself. */
  hallId?: string;
  disabled?: boolean;
}

export function FactFields<Values extends HallFacts>({ hallId, disabled, ...form }: FactFieldsProps<Values>) {
  const { t } = useTranslation("halls");
  const control = form.control as unknown as Control<HallFacts, unknown, HallFacts>;
  const [room, startDate, endDate] = useWatch({ control, name: ["room", "startDate", "endDate"] });
  const bound = { control, disabled };
  return (
    <>
      <FormTextField {...bound} name="deceasedName" label={t("form.deceasedName")} autoComplete="off" />
      <FormTextField {...bound} name="room" label={t("form.room")} autoComplete="off" />
      <FormDateField {...bound} name="startDate" label={t("form.startDate")} />
      <FormDateField {...bound} name="endDate" label={t("form.endDate")} min={startDate} />
      {!disabled && <RoomWarning {...{ room, startDate, endDate }} exceptHallId={hallId} />}
    </>
  );
}
