/** @jsxImportSource preact */
import { useState } from "preact/hooks";
import type { SocketClient } from "@shared/socket/client";
import type { Visit } from "@shared/visits/api";
import { resumeCall, startCall } from "./calls";
import { useChosenUnit } from "./hooks/use-chosen-unit";
import { useStore } from "./hooks/use-store";
import { useVisit } from "./hooks/use-visit";
import type { Unit } from "./link";
import { Gates } from "./parts/gates";
import { Icon } from "./parts/icon";
import { Note } from "./parts/note";
import { CallScreen } from "./screens/call-screen";
import { DeadEnd } from "./screens/dead-end";
import { Directory } from "./screens/directory";
import { UnitCard } from "./screens/unit-card";
import { texts } from "./texts";

export function VisitPage({ socket, loaded }: { socket: SocketClient; loaded: Visit }) {
  const status = useStore(socket.status);
  const { visit, refresh } = useVisit(loaded, socket);
  const [chosen, choose] = useChosenUnit();
  const [name, setName] = useState("");
  const [call, setCall] = useState(() => resumeCall(socket));

  // Only a dead link stops the socket.
  if (status === "stopped") return <DeadEnd />;

  const callUnit = (unit: Unit) => setCall(startCall(socket, unit, name));
  if (call) {
    return (
      <CallScreen call={call} serviceUnits={visit.serviceUnits} onCall={callUnit} onDone={() => setCall(undefined)} />
    );
  }

  const offline = status === "offline";
  const gateWorks = !!visit.invitation?.opensNow && visit.accessPoints.some(({ online }) => online);
  const unit = chosen ?? (visit.units.length === 1 ? visit.units[0] : undefined);
  return (
    <main class="page">
      <header>
        {chosen && (
          <button class="back" aria-label={texts.back} onClick={() => history.back()}>
            <Icon name="back" />
          </button>
        )}
        <h1>{visit.site.name}</h1>
      </header>
      {offline && <Note>{texts.offline}</Note>}
      <Gates visit={visit} offline={offline} onRefused={refresh} />
      {unit ? (
        <UnitCard
          unit={unit}
          name={name}
          offline={offline}
          onName={visit.invitation ? undefined : setName}
          secondary={gateWorks}
          onCall={() => callUnit(unit)}
        />
      ) : (
        <Directory visit={visit} onChoose={choose} />
      )}
    </main>
  );
}
