import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { CallBar } from "@/components/calls/call-bar";
import { CallControls } from "@/components/calls/call-controls";
import { CallFrame } from "@/components/calls/call-frame";
import { CallNotices } from "@/components/calls/call-notices";
import { callerIcons } from "@/components/calls/caller-icons";
import { RingStatus, StatusLine } from "@/components/calls/status-line";
import { VideoView } from "@/components/calls/video-view";
import { IconButton } from "@/components/ui";
import { useWideLayout } from "@/hooks/use-wide-layout";
import type { ActiveCall } from "@/lib/calls/active-call";

/** One screen from the first ring to the last word, so that the picture never restarts. */
export function CallScreen({ call }: { call: ActiveCall }) {
  const { t } = useTranslation("calls");
  const wide = useWideLayout();
  const [folded, setFolded] = useState(false);
  const view = useStore(call.line.view);
  const { phase, pictureLive, remoteVideo, localVideo } = view;
  const incoming = call.direction === "incoming";
  const ringsHere = incoming && phase === "ringing";
  const canFold = wide && phase === "connected";
  const still =
    !pictureLive && phase !== "connected" && view.still ? `data:image/jpeg;base64,${view.still}` : undefined;

  if (folded && wide) return <CallBar call={call} view={view} onExpand={() => setFolded(false)} />;
  return (
    <CallFrame
      party={call.party}
      icon={incoming ? callerIcons[call.line.ring.caller.kind] : "meeting-room"}
      status={ringsHere ? <RingStatus media={view.media} endsAt={call.turnEndsAt} /> : <StatusLine view={view} />}
      picture={<VideoView stream={remoteVideo} still={still} fit={wide ? "contain" : "cover"} />}
      showsPicture={pictureLive || still !== undefined}
      corner={
        (localVideo || canFold) && (
          <>
            {localVideo && (
              <View
                role="img"
                aria-label={t("selfView")}
                className="h-[140px] w-[100px] overflow-hidden rounded-xl border border-call-text/30 bg-call-ground"
              >
                <VideoView own stream={localVideo} fit="cover" />
              </View>
            )}
            {canFold && (
              <IconButton
                worksOffline
                icon="close-fullscreen"
                color="call-text"
                label={t("minimise")}
                onPress={() => setFolded(true)}
              />
            )}
          </>
        )
      }
    >
      <CallNotices call={call} view={view} />
      <CallControls call={call} view={view} />
    </CallFrame>
  );
}
