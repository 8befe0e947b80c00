import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { CallDetail } from "@shared/calls/api";
import { Button, Card, Icon, QueryState, Section, Text, type IconName } from "@/components/ui";
import { tints } from "@/components/ui/tints";
import type { Tone } from "@/constants/theme";
import { callUnit } from "@/lib/calls/call-unit";
import { useCall, wasMissed } from "@/lib/calls/history";
import { stepsOf, type Step } from "@/lib/calls/timeline";
import { callTitle, outcomeText } from "@/lib/calls/words";
import { formatDateTime, inZone } from "@/lib/dates";
import { useStanding, useStandingIn } from "@/lib/session/me";
import { CallAvatar } from "./call-row";

const marks: Record<Step["kind"], [IconName, Tone]> = {
  started: ["call", "primary"],
  ringing: ["ring-volume", "primary"],
  answered: ["check", "success"],
  unanswered: ["phone-missed", "danger"],
  skipped: ["redo", "warning"],
  held: ["phone-paused", "warning"],
  ended: ["call-end", "primary"],
};

function StepRow({ step, zone, last }: { step: Step; zone: string; last: boolean }) {
  const [icon, tone] = marks[step.kind];
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View className={clsx("h-8 w-8 items-center justify-center rounded-full", tints[tone])}>
          <Icon name={icon} size={18} color={`${tone}-text`} />
        </View>
        {!last && <View className="min-h-4 w-0.5 grow bg-border" />}
      </View>
      <View className={clsx("flex-1 pt-1", !last && "pb-4")}>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="strong" className="shrink">
            {step.title}
          </Text>
          <Text variant="detail" className="tabular-nums">
            {inZone(zone, step.at).format("HH:mm:ss")}
          </Text>
        </View>
        {!!step.detail && <Text variant="detail">{step.detail}</Text>}
      </View>
    </View>
  );
}

function Story({ call }: { call: CallDetail }) {
  const { t } = useTranslation("calls");
  const activeStanding = useStanding();
  const standing = useStandingIn(call.siteId) ?? activeStanding;
  const zone = standing.site.timezone;
  const { callBackUnit, outgoing, timeline } = call;
  return (
    <>
      <Card padded>
        <View className="flex-row items-center gap-3">
          <CallAvatar call={call} />
          <View className="flex-1">
            <Text role="heading" aria-level={2} variant="heading">
              {callTitle(call)}
            </Text>
            <Text variant="strong" tone={wasMissed(call) ? "danger" : "muted"}>
              {outcomeText(call)}
            </Text>
          </View>
        </View>
        <Text variant="detail">
          {t(`detail.${call.media}`, { unit: call.unitLabel, when: formatDateTime(call.startedAt, zone) })}
        </Text>
        {callBackUnit && call.endedAt && (
          <Button
            icon="call"
            label={t(outgoing ? "callAgain" : "callBack")}
            onPress={() => callUnit(standing, callBackUnit)}
          />
        )}
      </Card>
      {timeline && (
        <Section label={t("timeline.title")}>
          <Card padded>
            <View role="list">
              {stepsOf(call, timeline).map((step, index, steps) => (
                <StepRow key={index} step={step} zone={zone} last={index === steps.length - 1} />
              ))}
            </View>
          </Card>
        </Section>
      )}
    </>
  );
}

/** What became of one call: who rang, for how long, and who was skipped and why. */
export function CallStory({ callId }: { callId: string }) {
  return <QueryState query={useCall(callId)}>{(call) => <Story call={call} />}</QueryState>;
}
