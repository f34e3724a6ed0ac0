import { useEffect } from "react";
import { get, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { Action } from "@/services/action";
import { ActionError } from "./Banner";
import { showFieldErrors } from "./form";
import { Sheet, type SheetProps } from "./Sheet";

interface FormSheetProps<Input extends FieldValues, Output> extends Omit<SheetProps, "onSave" | "busy" | "dirty"> {
  form: UseFormReturn<Input, unknown, Output>;
  action: Pick<Action, "busy" | "error" | "retry">;
  onSubmit: (values: Output) => unknown;
}

/** A sheet around a form and the action that saves it. A refusal shows beside its field, or else under the card. */
export function FormSheet<Input extends FieldValues, Output>(props: FormSheetProps<Input, Output>) {
  const { form, action, onSubmit, footer, ...sheet } = props;
  const { error } = action;
  useEffect(() => {
    if (error) showFieldErrors(form, error);
  }, [form, error]);
  const shownInField = Object.keys(error?.fields ?? {}).some((path) => get(form.getValues(), path) !== undefined);
  return (
    <Sheet
      {...sheet}
      dirty={form.formState.isDirty}
      busy={action.busy}
      onSave={form.handleSubmit(onSubmit)}
      footer={
        <>
          {!shownInField && <ActionError action={action} />}
          {footer}
        </>
      }
    />
  );
}
