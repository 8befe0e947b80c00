import { WebSocket } from "ws";
import { refusalOf } from "@shared/access/authority";
import type { Problem } from "@shared/api/errors";
import { gatesApi } from "@shared/gates/api";
import { loadPlaces, standingsOf } from "../access";
import { tellCallerGateOpened } from "../calls";
import type { Arrival } from "../platform/arrival";
import { Refusal } from "../platform/errors";
import type { Feature } from "../platform/feature";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import type { Client } from "../platform/sockets/client";
import { openerOf } from "./opener";
import { loadPoint } from "./points";

const actionOf = { app: "gate.open", test: "gates.manage" } as const;

/** The app closes a socket that has gone quiet, so a press that TCP held back arrives together with that close. */
const refusalIfGone = ({ readyState }: Client): Problem | undefined =>
  readyState === WebSocket.OPEN ? undefined : { code: "conflict", message: "This press arrived too late" };

/** Opening by someone who is signed in: a press on the socket, or a manager's test. */
export function memberPresses(platform: Platform) {
  const { db, clock, tasks } = platform;
  const opener = openerOf(platform);
  const limiter = platform.limiter({
    name: "gate-presses",
    times: 60,
    seconds: 60,
    message: "At most 60 presses a minute. Wait a moment and try again",
  });

  /** Resolves once the press is allowed and under way; its result comes later. */
  async function start(
    userId: string,
    accessPointId: string,
    means: keyof typeof actionOf,
    arrival: Arrival,
    client?: Client,
  ) {
    await limiter.take(userId);
    const point = await loadPoint(db, accessPointId);
    const now = clock.now();
    const places = await loadPlaces(db, now, userId, point.siteId);
    const [standing] = await standingsOf(db, now, places);
    const press = { point, arrival, means, userId, actor: standing?.places[0]?.membershipId ?? places[0]?.id };

    const problem = refusalOf(standing, actionOf[means], { accessPointId }) ?? (client && refusalIfGone(client));
    if (problem) throw await opener.refuse(press, problem);
    return { siteId: point.siteId, ...(await opener.open(press)) };
  }

  const frames: Feature["frames"] = {
    async "gate.open"(client, { accessPointId }, arrival) {
      if (client.identity.kind !== "user") throw new Refusal("forbidden", "Sign in to open an access point");
      const { userId } = client.identity;
      const { siteId, outcome } = await start(userId, accessPointId, "app", arrival, client);
      void tasks.run(async () => {
        const result = await outcome;
        client.tell({ type: "gate.result", accessPointId, result });
        if (result === "ok") tellCallerGateOpened(platform, siteId, userId);
      });
    },
  };

  const testRoute = route(gatesApi.test, async ({ actor, params, arrival }) => {
    const { outcome } = await start(actor.userId, params.id, "test", arrival);
    return { result: await outcome };
  });

  return { frames, testRoute };
}
