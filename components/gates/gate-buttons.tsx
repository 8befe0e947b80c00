import { clsx } from "clsx";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import {
  Button,
  Icon,
  QueryState,
  Section,
  Spinner,
  Text,
  UpgradePrompt,
  type IconName,
  type TextTone,
} from "@/components/ui";
import { useLargeText } from "@/hooks/use-large-text";
import { useGates, type Gate } from "@/lib/gates/use-gates";
import { useStanding } from "@/lib/session/me";
import type { ColorToken } from "@/constants/theme";

const SHOWN_AT_FIRST = 6;

const failed = { icon: "error-outline", ground: "bg-danger/10", ink: "danger-text", tone: "danger" } as const;
const unavailable = { icon: "cloud-off", ground: "bg-border/60", ink: "muted", tone: "muted" } as const;
const ready = { icon: "lock-outline", ground: "bg-primary-solid", ink: "on-solid", tone: "muted" } as const;

const looks: Record<Gate["state"], { icon: IconName; ground: string; ink: ColorToken; tone: TextTone }> = {
  idle: ready,
  opening: ready,
  ok: { icon: "lock-open", ground: "bg-success/10", ink: "success-text", tone: "success" },
  fail: failed,
  timeout: failed,
  offline: unavailable,
  disconnected: unavailable,
};

function GateButton({ gate: { name, state, words, disabled, open }, fullWidth }: { gate: Gate; fullWidth: boolean }) {
  const { t } = useTranslation("gates");
  const { icon, ground, ink, tone } = looks[state];
  return (
    <View
      className={clsx(
        "gap-3 rounded-2xl border border-border bg-surface p-4",
        fullWidth ? "w-full flex-row items-center" : "min-w-[140px] flex-1",
      )}
    >
      <View className={clsx("h-11 w-11 items-center justify-center rounded-full", ground)}>
        {state === "opening" ? <Spinner color={ink} /> : <Icon name={icon} color={ink} />}
      </View>
      <View className="shrink">
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="detail" tone={tone} aria-live="polite">
          {words}
        </Text>
      </View>
      {/* It lies over the tile, so that its name stays the same while the words under it change. */}
      <Pressable
        role="button"
        aria-label={t("open", { name })}
        aria-busy={state === "opening"}
        accessibilityHint={words}
        disabled={disabled}
        onPress={open}
        className="absolute inset-0 rounded-2xl active:bg-primary/10"
      />
    </View>
  );
}

export function GateButtons() {
  const { t } = useTranslation("gates");
  const { site, accessPointIds } = useStanding();
  const { gates, refusal, query } = useGates(site.id);
  const large = useLargeText();
  const [showsAll, setShowsAll] = useState(false);
  if (accessPointIds.length === 0 || (query.data && !refusal && gates.length === 0)) return null;

  const more = gates.length > SHOWN_AT_FIRST && (
    <Button
      compact
      worksOffline
      variant="plain"
      label={showsAll ? t("showFewer") : t("showAll", { count: gates.length })}
      onPress={() => setShowsAll(!showsAll)}
    />
  );
  return (
    <Section label={t(`home.${site.type}`)} action={more}>
      {refusal ? (
        <UpgradePrompt compact refusal={refusal} />
      ) : (
        <QueryState query={query}>
          {() => (
            <View className="flex-row flex-wrap gap-3">
              {(showsAll ? gates : gates.slice(0, SHOWN_AT_FIRST)).map((gate) => (
                <GateButton key={gate.id} gate={gate} fullWidth={large || gates.length === 1} />
              ))}
            </View>
          )}
        </QueryState>
      )}
    </Section>
  );
}
