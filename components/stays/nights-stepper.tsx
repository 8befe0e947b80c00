import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, Text } from "@/components/ui";
import { inZone } from "@/lib/dates";
import { nightsOf } from "@/lib/stays/draft";

interface Props {
  checkIn: string;
  checkOut: string;
  zone: string;
  onChange(checkOut: string): void;
}

/** Moves the check-out by whole days, which is how a guest asks for it. */
export function NightsStepper({ zone, onChange, ...period }: Props) {
  const { t } = useTranslation("stays");
  const complete = !!period.checkIn && !!period.checkOut;
  const nights = complete ? Math.max(nightsOf(period, zone), 0) : 0;
  const step = (days: number) => onChange(inZone(zone, period.checkOut).add(days, "day").format());
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        worksOffline
        variant="secondary"
        icon="remove"
        label={t("nights.fewer")}
        disabled={nights <= 1}
        onPress={() => step(-1)}
      />
      <Text variant="strong" aria-live="polite" className="min-w-20 shrink text-center">
        {t("nights.count", { count: nights })}
      </Text>
      <IconButton
        worksOffline
        variant="secondary"
        icon="add"
        label={t("nights.more")}
        disabled={!complete}
        onPress={() => step(1)}
      />
    </View>
  );
}
