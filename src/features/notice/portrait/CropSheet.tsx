import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { ActionError, IconButton, Inline, Picture, Sheet } from "@/components";
import type { Action } from "@/services";
import { color, radius } from "@/theme/tokens";
import { adjustCrop, firstCrop, type Adjustment, type Crop, type Size } from "./framing";

const FRAME = { width: 240, height: 320 };
const STEP = 0.08;

const CONTROLS = [
  { name: "smaller", icon: "remove", adjustment: { zoom: 1 / 1.2 } },
  { name: "larger", icon: "add", adjustment: { zoom: 1.2 } },
  { name: "left", icon: "arrow-back", adjustment: { right: -STEP } },
  { name: "up", icon: "arrow-up", adjustment: { down: -STEP } },
  { name: "down", icon: "arrow-down", adjustment: { down: STEP } },
  { name: "right", icon: "arrow-forward", adjustment: { right: STEP } },
] as const;

interface CropSheetProps {
  photo: Size & { uri: string };
  saving: Pick<Action, "busy" | "error" | "retry">;
  onSave: (crop: Crop) => unknown;
  onClose: () => void;
}

export function CropSheet({ photo, saving, onSave, onClose }: CropSheetProps) {
  const { t } = useTranslation("notice");
  const [crop, setCrop] = useState(() => firstCrop(photo));
  const adjust = (adjustment: Adjustment) => setCrop((last) => adjustCrop(photo, last, adjustment));
  const gestures = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) => adjust({ right: changeX / FRAME.width, down: changeY / FRAME.width })),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => adjust({ zoom: scaleChange })),
  );
  const scale = FRAME.width / crop.width;
  const placement = {
    width: photo.width * scale,
    height: photo.height * scale,
    left: -crop.originX * scale,
    top: -crop.originY * scale,
  };

  return (
    <Sheet
      bare
      title={t("portrait.cropTitle")}
      description={t("portrait.cropHint")}
      onClose={onClose}
      onSave={() => onSave(crop)}
      busy={saving.busy}
      footer={<ActionError action={saving} />}
    >
      <GestureDetector gesture={gestures}>
        <View collapsable={false} testID="portrait-frame" style={styles.frame}>
          <Picture uri={photo.uri} label={t("portrait.title")} style={[styles.photo, placement]} />
        </View>
      </GestureDetector>
      <Inline wrap gap="xs" style={styles.controls}>
        {CONTROLS.map(({ name, icon, adjustment }) => (
          <IconButton key={name} icon={icon} label={t(`portrait.${name}`)} onPress={() => adjust(adjustment)} />
        ))}
      </Inline>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { ...FRAME, alignSelf: "center", overflow: "hidden", borderRadius: radius.field, backgroundColor: color.fill },
  photo: { position: "absolute", borderRadius: 0, pointerEvents: "none" },
  controls: { justifyContent: "center" },
});
