import { clsx } from "clsx";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import type { CallView } from "@shared/calls/call-view";
import { timerText } from "@shared/calls/length";
import { SECOND } from "@shared/durations";
import type { Media } from "@shared/sites/types";
import { Text } from "@/components/ui";
import { useCallStore } from "@/lib/calls/active-call";
import { endingText, statusText } from "@/lib/calls/words";
import { isOnlyGuest } from "@/lib/home/tabs";
import { useStandingIn } from "@/lib/session/me";
import { useUserId } from "@/lib/session/store";

function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);
  return now;
}

const Clock = ({ children }: { children: string }) => (
  <Text role="timer" tone="call-muted" className="tabular-nums">
    {children}
  </Text>
);

const Elapsed = ({ since }: { since: number }) => <Clock>{timerText(useNow() - since)}</Clock>;

export function RingStatus({ media, endsAt }: { media: Media; endsAt: number }) {
  const { t } = useTranslation("calls");
  const secondsLeft = Math.max(Math.round((endsAt - useNow()) / SECOND), 0);
  return (
    <>
      <Text role="alert" variant="strong" tone="call">
        {t(`incoming.${media}`)}
      </Text>
      <Clock>{t("secondsLeft", { count: secondsLeft })}</Clock>
    </>
  );
}

export function StatusLine({ view }: { view: CallView }) {
  const userId = useUserId();
  const wentNowhere = useCallStore((store) => store.missedCallId === view.callId);
  const standing = useStandingIn(useCallStore((store) => store.call?.siteId));
  // A guest knows of no list that the call could pass along.
  const missed = wentNowhere || (!!standing && isOnlyGuest(standing));
  const ended = view.phase === "ended";
  return (
    <>
      <Text
        role="status"
        aria-live="polite"
        variant={ended ? "heading" : "strong"}
        tone="call"
        className={clsx("shrink", ended && "text-center")}
      >
        {ended ? endingText(view, userId, missed) : statusText(view)}
      </Text>
      {!ended && view.connectedAt !== undefined && <Elapsed since={view.connectedAt} />}
    </>
  );
}
