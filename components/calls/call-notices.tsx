import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform, View } from "react-native";
import type { CallView, MicrophoneFault } from "@shared/calls/call-view";
import { Text, Icon, type IconName } from "@/components/ui";
import { useCallStore, type ActiveCall } from "@/lib/calls/active-call";
import { useCallSummary } from "@/lib/calls/history";
import { translateMessage } from "@/lib/i18n";
import { PillButton } from "./call-buttons";

function Notice({ icon, text, children }: { icon: IconName; text: string; children?: ReactNode }) {
  return (
    <View
      role="status"
      aria-live="polite"
      className="max-w-full gap-2 self-center rounded-xl bg-call-top px-3.5 py-2.5"
    >
      <View className="flex-row items-center gap-2.5">
        <Icon name={icon} size={20} color="call-text" />
        <Text tone="call" className="shrink">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

function MicrophoneNotice({ fault, onRetry }: { fault: MicrophoneFault; onRetry?(): void }) {
  const { t } = useTranslation(["calls", "common"]);
  const inBrowser = Platform.OS === "web";
  const remedy = t(`microphone.${fault === "refused" && inBrowser ? "refusedInBrowser" : fault}`);
  const hasSettings = fault === "refused" && !inBrowser;
  return (
    <Notice icon="mic-off" text={onRetry ? t("microphone.unheard", { remedy }) : remedy}>
      {(hasSettings || onRetry) && (
        <View className="flex-row flex-wrap justify-center gap-2">
          {hasSettings && <PillButton label={t("microphone.settings")} onPress={() => void Linking.openSettings()} />}
          {onRetry && <PillButton label={t("common:tryAgain")} onPress={onRetry} />}
        </View>
      )}
    </Notice>
  );
}

function HoldingNotice({ siteId }: { siteId: string }) {
  const { t } = useTranslation("calls");
  const { holding } = useCallSummary(siteId);
  return holding > 0 && <Notice icon="phone-paused" text={t("holding", { count: holding })} />;
}

/** Whatever the person should know beside the call's state. */
export function CallNotices({ call, view }: { call: ActiveCall; view: CallView }) {
  const { t } = useTranslation("calls");
  const live = view.phase !== "ended";
  const takenUp = useCallStore((store) => store.takenUpKey === call.key);
  const ownCallWaits = view.phase === "ringing" && call.direction === "outgoing";
  return (
    <>
      {view.problem && <Notice icon="error-outline" text={translateMessage(view.problem.message)} />}
      {view.microphoneFault && (
        <MicrophoneNotice fault={view.microphoneFault} onRetry={live ? call.line.retryMicrophone : undefined} />
      )}
      {live && takenUp && view.muted && <Notice icon="mic-off" text={t("notices.backMuted")} />}
      {live && view.cameraFailed && !view.microphoneFault && (
        <Notice icon="videocam-off" text={t("notices.cameraFailed")} />
      )}
      {live && view.weakLink && view.cameraOn && <Notice icon="network-check" text={t("notices.weakLink")} />}
      {view.gateOpened && <Notice icon="lock-open" text={t("notices.gateOpened")} />}
      {live && !ownCallWaits && <HoldingNotice siteId={call.siteId} />}
    </>
  );
}
