import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import type { ColorToken } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

/** Fills its parent with one colour, whose opacity runs evenly through these values from top to bottom. */
export function Fade({ color, opacities }: { color: ColorToken; opacities: number[] }) {
  const id = useId();
  const colorOf = usePalette();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            {opacities.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (opacities.length - 1)}
                stopColor={colorOf(color)}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
