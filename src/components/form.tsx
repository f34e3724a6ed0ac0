import { explainFields } from "@memorial/domain";
import {
  get,
  set,
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from "react-hook-form";
import type { TextInput } from "react-native";
import type { z } from "zod";
import { currentLanguage } from "@/locales";
import type { CallError } from "@/services/call-error";
import { Chips, type ChoiceProps } from "./Choices";
import { DateField, type DateFieldProps } from "./DateField";
import { TextField, type TextFieldProps } from "./TextField";

/** Checks a form with the server's own schema, and gives the server's own reasons. */
export function schemaResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors: FieldErrors<Input> = {};
    for (const [path, reason] of Object.entries(explainFields(result.error))) {
      set(errors, path, { type: "schema", message: reason[currentLanguage()] });
    }
    return { values: {}, errors };
  };
}

/** Errors show at the first submit, and then follow the typing. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  return useForm<Input, unknown, Output>({ resolver: schemaResolver(schema), defaultValues });
}

/** Puts a refusal's reasons beside the fields that they name. */
export function showFieldErrors<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  { fields }: CallError,
): void {
  for (const [path, message] of Object.entries(fields)) {
    if (get(form.getValues(), path) !== undefined) form.setError(path as FieldPath<Input>, { type: "server", message });
  }
}

interface Bound<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

function useBinding<Input extends FieldValues, Output>(bound: Bound<Input, Output>) {
  const { field, fieldState } = useController(bound);
  return { field, shared: { value: String(field.value ?? ""), error: fieldState.error?.message } };
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  inputRef,
  ...props
}: Bound<Input, Output> & Omit<TextFieldProps, "value" | "ref"> & { inputRef?: (input: TextInput | null) => void }) {
  const {
    field: { ref, onChange, onBlur },
    shared,
  } = useBinding({ control, name });
  return (
    <TextField
      {...props}
      {...shared}
      error={shared.error ?? props.error}
      ref={(input) => {
        ref(input);
        inputRef?.(input);
      }}
      onChangeText={(text) => {
        onChange(text);
        props.onChangeText?.(text);
      }}
      onBlur={(event) => {
        onBlur();
        props.onBlur?.(event);
      }}
    />
  );
}

export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Input, Output> & Omit<DateFieldProps, "value" | "onChange">) {
  const { field, shared } = useBinding({ control, name });
  return <DateField {...props} {...shared} onChange={field.onChange} />;
}

export function FormChips<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Input, Output> & Omit<ChoiceProps<string>, "value" | "onChange">) {
  const { field, shared } = useBinding({ control, name });
  return <Chips {...props} {...shared} onChange={field.onChange} />;
}
