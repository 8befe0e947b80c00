import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Section, Text } from "../ui";

const steps = [
  { name: "scan", icon: "qr-code-2" },
  { name: "ring", icon: "ring-volume" },
  { name: "open", icon: "lock-open" },
] as const;

export function HowItWorks() {
  const { t } = useTranslation("home");
  return (
    <Section label={t("how.title")}>
      <View className="gap-3 px-1 pt-1">
        {steps.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-3">
            <Icon name={icon} color="muted" />
            <Text className="flex-1">{t(`how.${name}`)}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
}
