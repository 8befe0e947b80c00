import { useCallback, useEffect, useState } from "preact/hooks";
import { SECOND } from "@shared/durations";
import type { SocketClient } from "@shared/socket/client";
import type { Visit } from "@shared/visits/api";
import { readVisit } from "../link";

const REFRESH_MS = 15 * SECOND;

/** An invitation's window opens and closes, its gates come and go, and its host may edit it, while its page stays open. */
export function useVisit(loaded: Visit, socket: SocketClient) {
  const [visit, setVisit] = useState(loaded);

  const refresh = useCallback(async () => {
    if (document.hidden || socket.status.getState() === "stopped") return;
    const answer = await readVisit();
    if (!("error" in answer)) setVisit(answer);
    else if (answer.error.code === "link_invalid") socket.stop();
  }, [socket]);

  useEffect(() => {
    if (!loaded.invitation) return;
    const timer = setInterval(refresh, REFRESH_MS);
    document.addEventListener("visibilitychange", refresh);
    const stopListening = socket.listen(({ type }) => type === "changed" && void refresh());
    return () => {
      stopListening();
      clearInterval(timer);
      document.removeEventListener("visibilitychange", refresh);
    };
  }, [loaded, refresh, socket]);

  return { visit, refresh };
}
