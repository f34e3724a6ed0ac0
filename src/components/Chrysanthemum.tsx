import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { color, tones } from "@/theme/tokens";

const RINGS = [
  { petals: 22, length: 48, width: 6.4 },
  { petals: 18, length: 39, width: 6.4 },
  { petals: 14, length: 29, width: 6 },
  { petals: 10, length: 19, width: 5.4 },
  { petals: 7, length: 11, width: 4.2 },
];

const petal = (length: number, width: number) =>
  `M0 0C${-width / 2} ${-length * 0.4} ${-width * 1.3} ${-length * 0.9} 0 ${-length}` +
  `C${width * 1.3} ${-length * 0.9} ${width / 2} ${-length * 0.4} 0 0Z`;

/** The white flower of a Korean funeral. Decoration. */
export function Chrysanthemum({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <G fill={color.white} stroke={tones.neutral.dot} strokeOpacity={0.55} strokeWidth={0.6}>
          {RINGS.flatMap(({ petals, length, width }, ring) =>
            Array.from({ length: petals }, (_, index) => (
              <Path
                key={`${ring} ${index}`}
                d={petal(length, width)}
                transform={`rotate(${((index + ring / 2) * 360) / petals})`}
              />
            )),
          )}
          <Circle r={3.4} fill={tones.attention.fill} />
        </G>
      </Svg>
    </View>
  );
}
