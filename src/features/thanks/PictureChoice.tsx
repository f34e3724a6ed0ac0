import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card, Column, Picture, Tick, useLargeText } from "@/components";
import { color, radius, space } from "@/theme/tokens";

interface PictureChoiceProps {
  label: string;
  uri: string;
  aspectRatio: number;
  checked: boolean;
  onSelect: () => void;
  children: ReactNode;
}

/** One of a radio group of pictures, with its words beneath. */
export function PictureChoice(props: PictureChoiceProps) {
  const { label, uri, aspectRatio, checked, onSelect, children } = props;
  const wide = useLargeText();
  return (
    <Card
      shape="tile"
      role="radio"
      aria-label={label}
      aria-checked={checked}
      selected={checked}
      onPress={onSelect}
      style={[styles.choice, wide && styles.wide, checked && styles.chosen]}
    >
      <Picture uri={uri} label="" style={[styles.picture, { aspectRatio }]} />
      <Column gap="none" style={styles.words}>
        {children}
      </Column>
      <View style={styles.tick}>
        <Tick round checked={checked} />
      </View>
    </Card>
  );
}

const INSET = 5;

const styles = StyleSheet.create({
  choice: { flexBasis: "46%", flexGrow: 1, maxWidth: "49%", padding: INSET, gap: space.sm, borderWidth: 1.5 },
  wide: { flexBasis: "100%", maxWidth: "100%" },
  chosen: { borderColor: color.text },
  picture: { width: "100%", borderRadius: radius.tile - INSET - 1 },
  words: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  tick: { position: "absolute", top: space.md, left: space.md },
});
