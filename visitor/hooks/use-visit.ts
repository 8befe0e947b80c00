import { useCallback, useLayoutEffect, useRef, useState } from "preact/hooks";
import { SECOND } from "@shared/durations";
import type { SocketClient } from "@shared/socket/client";
import type { Visit } from "@shared/visits/api";
import { readVisit } from "../link";

const REFRESH_MS = 15 * SECOND;

/** An invitation's window opens and closes, its gates come and go, and its host may edit it, while its page stays open. */
export function useVisit(loaded: Visit, socket: SocketClient) {
  const [visit, setVisit] = useState(loaded);
  const readsRef = useRef(0);

  const refresh = useCallback(async () => {
    if (document.hidden || socket.status.getState() === "stopped") return;
    const read = ++readsRef.current;
    const answer = await readVisit();
    // A slow answer may date from before a change that a later one has brought.
    if (read !== readsRef.current) return;
    if (!("error" in answer)) setVisit(answer);
    else if (answer.error.code === "link_invalid") socket.stop();
  }, [socket]);

  useLayoutEffect(() => {
    if (!loaded.invitation) return;
    const timer = setInterval(refresh, REFRESH_MS);
    document.addEventListener("visibilitychange", refresh);
    // Whatever changed while there was no socket was announced to nobody.
    const stopListening = socket.listen(({ type }) => (type === "changed" || type === "ready") && void refresh());
    return () => {
      stopListening();
      clearInterval(timer);
      document.removeEventListener("visibilitychange", refresh);
    };
  }, [loaded, refresh, socket]);

  return { visit, refresh };
}
