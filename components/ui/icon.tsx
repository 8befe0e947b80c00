import MaterialIcons from "@expo/vector-icons/MaterialIcons";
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
  return <MaterialIcons aria-hidden name={name} size={size} color={colorOf(color)} />;
}
