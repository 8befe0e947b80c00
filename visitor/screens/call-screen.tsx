/** @jsxImportSource preact */
import type { VisitorCall } from "../calls";
import { useStore } from "../hooks/use-store";
import type { Unit } from "../link";
import { EndedCall } from "./ended-call";
import { LiveCall } from "./live-call";

interface Props {
  call: VisitorCall;
  serviceUnits: Unit[];
  onCall(unit: Unit): void;
  onDone(): void;
}

export function CallScreen({ call, ...choices }: Props) {
  const view = useStore(call.view);
  return view.phase === "ended" ? (
    <EndedCall unit={call.unit} view={view} {...choices} />
  ) : (
    <LiveCall call={call} view={view} />
  );
}
