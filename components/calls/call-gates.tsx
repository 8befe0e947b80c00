import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Text, scrolledByKeys } from "@/components/ui";
import { useShortcut } from "@/lib/calls/device/shortcuts";
import { callKeys } from "@/lib/calls/keys";
import { useGates } from "@/lib/gates/use-gates";
import { PillButton } from "./call-buttons";
import { SHORT_SCREEN } from "./call-frame";

const failed = { look: "danger", icon: "error-outline" } as const;
const out = { look: "primary", icon: "cloud-off" } as const;
const ready = { look: "primary", icon: "lock-open" } as const;

const appearances = {
  idle: ready,
  opening: ready,
  ok: { look: "success", icon: "check" },
  fail: failed,
  timeout: failed,
  offline: out,
  disconnected: out,
} as const;

/** The gates that the person who answered may open, in the call's site. */
export function CallGates({ siteId }: { siteId: string }) {
  const { t } = useTranslation(["calls", "gates"]);
  const { gates } = useGates(siteId);
  const { height } = useWindowDimensions();
  const [first] = gates;
  // Unlike the other keys, it acts only on what is drawn: nobody opens a gate whose name they have not been shown.
  useShortcut(callKeys.gate, () => first?.disabled || first?.open());
  if (!first) return null;
  return (
    <View role="group" aria-label={t("openGate")} className="gap-2">
      <Text variant="strong" tone="call" className="text-center">
        {t("openGate")}
      </Text>
      {/* However many there are, End stays in view. */}
      <ScrollView
        {...scrolledByKeys}
        nestedScrollEnabled
        style={{ maxHeight: height < SHORT_SCREEN ? 96 : 156 }}
        contentContainerClassName="flex-row flex-wrap justify-center gap-2"
      >
        {gates.map(({ id, name, state, words, disabled, open }, index) => (
          <PillButton
            key={id}
            {...appearances[state]}
            label={name}
            detail={state === "idle" ? undefined : words}
            spokenLabel={state === "idle" ? t("gates:open", { name }) : t("gateState", { name, words })}
            even
            shortcut={index === 0 ? callKeys.gate : undefined}
            busy={state === "opening"}
            disabled={disabled}
            onPress={open}
          />
        ))}
      </ScrollView>
    </View>
  );
}
