import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { View } from "react-native";
import type { ColorToken } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

export function Icon({ name, size = 22, color = "foreground" }: Props) {
  const colorOf = usePalette();
  // The box keeps the icon's place while its font loads, so that nothing moves under a thumb.
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={colorOf(color)} />
    </View>
  );
}
