import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { color, radius, space } from "@/theme/tokens";

export function QrCode({ value, label, size = 180 }: { value: string; label: string; size?: number }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode value={value} size={size} color={color.dark} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: { alignSelf: "center", padding: space.xl, borderRadius: radius.control, backgroundColor: color.white },
});
