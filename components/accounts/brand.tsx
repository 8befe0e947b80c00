import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import mark from "@/assets/images/mark.png";
import { Text } from "../ui";

export function Brand() {
  const { t } = useTranslation(["accounts", "common"]);
  return (
    <View className="flex-row items-center gap-4 py-4">
      <Image aria-hidden source={mark} style={{ width: 64, height: 64 }} />
      <View className="flex-1">
        <Text role="heading" variant="display">
          {t("common:appName")}
        </Text>
        <Text tone="muted">{t("signIn.pitch")}</Text>
      </View>
    </View>
  );
}
