import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import type { ColorToken } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

export function Spinner({ color = "primary" }: { color?: ColorToken }) {
  const { t } = useTranslation();
  const colorOf = usePalette();
  return <ActivityIndicator aria-label={t("loading")} color={colorOf(color)} />;
}
