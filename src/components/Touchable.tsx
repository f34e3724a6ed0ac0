import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { pressedLook } from "@/theme/tokens";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It shows that it was pressed. */
export function Touchable({ role = "button", onPress, style, ...rest }: TouchableProps) {
  // react-native-web gives the space bar to buttons alone.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== " " || rest.disabled) return;
    event.preventDefault();
    onPress?.();
  };
  return (
    <Pressable
      role={role}
      {...(Platform.OS === "web" && role !== "button" && { onKeyDown })}
      {...rest}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [style, pressed && pressedLook]}
    />
  );
}
