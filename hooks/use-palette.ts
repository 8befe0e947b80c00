import { useColorScheme } from "react-native";
import { palette, type ColorToken } from "@/constants/theme";

/** Gives a token's present colour, for the props that a class cannot reach. */
export function usePalette() {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  return (token: ColorToken) => palette[token][scheme];
}
