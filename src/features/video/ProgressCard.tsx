import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import { Card, Column, Text } from "@/components";
import { color, space } from "@/theme/tokens";

interface ProgressCardProps {
  percent: number;
  title: string;
  message: string;
  children?: ReactNode;
}

export function ProgressCard({ percent, title, message, children }: ProgressCardProps) {
  return (
    <Card shape="hero" style={styles.card}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <CircularProgress
          size={132}
          width={9}
          fill={percent}
          rotation={0}
          lineCap="round"
          tintColor={color.dark}
          backgroundColor={color.hairline}
        >
          {() => (
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {percent}%
            </Text>
          )}
        </CircularProgress>
      </View>
      <Column gap="xs">
        <Text role="status" variant="heading" center>
          {title}
        </Text>
        <Text variant="secondary" center>
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: "center", gap: space.lg, paddingVertical: space.xl } });
