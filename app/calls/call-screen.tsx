import { clsx } from "clsx";
import { memo, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import type { CallView } from "@shared/calls/call-view";
import { CallBar } from "@/components/calls/call-bar";
import { PillButton } from "@/components/calls/call-buttons";
import { CallControls } from "@/components/calls/call-controls";
import { CallFrame, useControlsBeside } from "@/components/calls/call-frame";
import { CallNotices } from "@/components/calls/call-notices";
import { callerIcons } from "@/components/calls/caller-icons";
import { RingStatus, StatusLine } from "@/components/calls/status-line";
import { VideoView } from "@/components/calls/video-view";
import { useWideLayout } from "@/hooks/use-wide-layout";
import type { ActiveCall } from "@/lib/calls/active-call";
import { useCallKeys } from "@/lib/calls/keys";

/** One screen from the first ring to the last word, so that the picture never restarts. */
const CallAsViewed = memo(function CallAsViewed({ call, view }: { call: ActiveCall; view: CallView }) {
  const { t } = useTranslation("calls");
  const wide = useWideLayout();
  const beside = useControlsBeside();
  const [folded, setFolded] = useState(false);
  const { phase, pictureLive, remoteVideo, localVideo } = view;
  const incoming = call.direction === "incoming";
  const turnEndsAt = incoming && phase === "ringing" ? call.turnEndsAt : undefined;
  const canFold = wide && phase === "connected";
  const still =
    !pictureLive && phase !== "connected" && view.still ? `data:image/jpeg;base64,${view.still}` : undefined;

  if (folded && wide) return <CallBar call={call} view={view} onExpand={() => setFolded(false)} />;
  return (
    <CallFrame
      party={call.party}
      icon={incoming ? callerIcons[call.callerKind] : "meeting-room"}
      status={turnEndsAt ? <RingStatus media={view.media} endsAt={turnEndsAt} /> : <StatusLine view={view} />}
      picture={<VideoView stream={remoteVideo} still={still} fit={wide ? "contain" : "cover"} />}
      showsPicture={pictureLive || still !== undefined}
      notices={<CallNotices call={call} view={view} />}
      corner={
        (localVideo || canFold) && (
          <>
            {localVideo && (
              <View
                role="img"
                aria-label={t("selfView")}
                className={clsx(
                  "overflow-hidden rounded-xl border border-call-text/30 bg-call-ground",
                  beside ? "h-[84px] w-[60px]" : "h-[140px] w-[100px]",
                )}
              >
                <VideoView own stream={localVideo} fit="cover" />
              </View>
            )}
            {canFold && <PillButton icon="close-fullscreen" label={t("minimise")} onPress={() => setFolded(true)} />}
          </>
        )
      }
    >
      <CallControls call={call} view={view} />
    </CallFrame>
  );
});

/** Drawn in slices that give way to the call's own steps, which one long render after Answer would hold up. */
export function CallScreen({ call }: { call: ActiveCall }) {
  useCallKeys(call);
  return <CallAsViewed call={call} view={useDeferredValue(useStore(call.line.view))} />;
}
