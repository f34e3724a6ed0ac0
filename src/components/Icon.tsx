import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";
import { color as colors } from "@/theme/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration: the control around it carries the label. */
export function Icon({ name, size = 22, color = colors.text }: { name: IconName; size?: number; color?: string }) {
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: "center", justifyContent: "center" }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}
