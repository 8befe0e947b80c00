import type { CallView } from "@shared/calls/call-view";
import type { ActiveCall } from "@/lib/calls/active-call";
import { lastingEndings } from "@/lib/calls/present-call";
import { CallGates } from "./call-gates";
import { DoubleTapGuard } from "./double-tap-guard";
import { EndedControls } from "./ended-controls";
import { RingControls } from "./ring-controls";
import { TalkControls } from "./talk-controls";

/** What can be done at this point of a call. */
export function CallControls({ call, view }: { call: ActiveCall; view: CallView }) {
  const { phase, ending } = view;
  const incoming = call.direction === "incoming";
  if (incoming && phase === "ringing") return <RingControls line={call.line} view={view} />;
  if (ending && !lastingEndings.includes(ending)) return null;
  return (
    <DoubleTapGuard key={ending}>
      {incoming && <CallGates siteId={call.siteId} />}
      {ending ? <EndedControls call={call} ending={ending} /> : <TalkControls line={call.line} view={view} />}
    </DoubleTapGuard>
  );
}
