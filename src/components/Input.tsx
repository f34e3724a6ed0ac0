import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { createContext, useContext, type ComponentType, type Ref } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";
import { color, MOST_TEXT_SCALE } from "@/theme/tokens";
import { enlarged } from "./text-scale";

export const InSheetContext = createContext(false);

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

const SheetInput = BottomSheetTextInput as ComponentType<InputProps>;

/** A bare input. On a phone, a sheet needs its own kind to rise above the keyboard. */
export function Input(props: InputProps) {
  const Field = useContext(InSheetContext) && Platform.OS !== "web" ? SheetInput : TextInput;
  return (
    <Field
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      placeholderTextColor={color.textTertiary}
      cursorColor={color.dark}
      {...props}
      style={enlarged(props.style, props.maxFontSizeMultiplier)}
    />
  );
}
