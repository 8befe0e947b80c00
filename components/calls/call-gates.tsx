import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { scrolledByKeys, Text } from "@/components/ui";
import { useGates } from "@/lib/gates/use-gates";
import { PillButton } from "./call-buttons";

const SHORT_SCREEN = 520;

/** The gates that the person who answered may open, in the call's site. */
export function CallGates({ siteId }: { siteId: string }) {
  const { t } = useTranslation(["calls", "gates"]);
  const { gates } = useGates(siteId);
  const { height } = useWindowDimensions();
  if (gates.length === 0) return null;
  return (
    <View role="group" aria-label={t("openGate")} className="gap-2">
      <Text variant="overline" tone="call" className="text-center">
        {t("openGate")}
      </Text>
      {/* However many there are, End stays in view. */}
      <ScrollView
        {...scrolledByKeys}
        nestedScrollEnabled
        style={{ maxHeight: height < SHORT_SCREEN ? 72 : 128 }}
        contentContainerClassName="flex-row flex-wrap justify-center gap-2"
      >
        {gates.map(({ id, name, state, words, disabled, open }, index) => (
          <PillButton
            key={id}
            look={state === "fail" || state === "timeout" ? "danger" : "primary"}
            icon={state === "ok" ? "check" : disabled ? "cloud-off" : "lock-open"}
            label={name}
            detail={state === "idle" ? undefined : words}
            spokenLabel={state === "idle" ? t("gates:open", { name }) : t("gateState", { name, words })}
            even
            shortcut={index === 0 ? "G" : undefined}
            busy={state === "opening"}
            disabled={disabled}
            onPress={open}
          />
        ))}
      </ScrollView>
    </View>
  );
}
