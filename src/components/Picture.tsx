import { Image, type ImageContentFit } from "expo-image";
import { useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useOnline } from "@/services/connection";
import { absoluteUrl } from "@/services/server-address";
import { color, radius } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";

interface PictureProps {
  /** A server path, a whole address or a picked file. */
  uri: string | null | undefined;
  /** Empty for a picture that the text beside it already names. */
  label: string;
  fit?: ImageContentFit;
  /** Shown where there is no picture, or it can't be loaded. */
  placeholder?: IconName;
  /** Must give a size. */
  style?: StyleProp<ViewStyle>;
}

// A stored file never changes, though its link is signed anew every few hours.
const STORED_FILE = /\/files\/[^?]+/;

export function Picture({ uri, label, fit = "cover", placeholder = "image-outline", style }: PictureProps) {
  // What failed with no network gets another try with one.
  const attempt = `${useOnline()} ${uri}`;
  const [failed, setFailed] = useState<string>();
  return (
    <View style={[styles.frame, style]}>
      {uri && attempt !== failed ? (
        <Image
          source={{ uri: absoluteUrl(uri), cacheKey: STORED_FILE.exec(uri)?.[0] }}
          accessibilityLabel={label}
          accessible={label !== ""}
          contentFit={fit}
          recyclingKey={uri}
          onError={() => setFailed(attempt)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={placeholder} size={28} color={color.textTertiary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.field,
    backgroundColor: color.fill,
  },
});
