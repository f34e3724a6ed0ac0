import { MomentField } from "./MomentField";
import type { MomentFieldProps } from "./moment";

export type DateFieldProps = Omit<MomentFieldProps, "mode">;

export const DateField = (props: DateFieldProps) => <MomentField mode="date" {...props} />;

export const TimeField = (props: Omit<DateFieldProps, "min" | "max">) => <MomentField mode="time" {...props} />;
