import { BlurView } from "expo-blur";
import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import { Platform, StyleSheet, View } from "react-native";
import { color } from "@/theme/tokens";

/** Fills its parent with the best glass that the device has. The geometry is the same in each case. */
export function Glass({ borderRadius }: { borderRadius: number }) {
  const shape = [StyleSheet.absoluteFill, { borderRadius, overflow: "hidden" as const }];
  if (Platform.OS === "android") return <View style={[shape, { backgroundColor: color.sheet }]} />;
  if (isLiquidGlassAvailable()) return <GlassView colorScheme="light" tintColor={color.bar} style={shape} />;
  // Some browsers blur weakly or not at all, so the tint alone must keep the labels legible.
  return (
    <BlurView tint="light" intensity={80} style={shape}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: color.bar }]} />
    </BlurView>
  );
}
