import { and, eq, gt } from "drizzle-orm";
import { v7 as timeOrderedId } from "uuid";
import { mediaFor } from "@shared/sites/types";
import type { FrameOf } from "@shared/socket/frames";
import { addressKey } from "../platform/addresses";
import { slot } from "../platform/database/prepared";
import type { Db } from "../platform/database/types";
import { found, Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import type { Client } from "../platform/sockets/client";
import { sites } from "../sites/tables";
import { units } from "../units/tables";
import type { Admission, Admitted } from "./admission";
import { deviceOf, ownerIdOf } from "./callers";
import { REVIEW, untilStored, type Engine } from "./engine";
import { hasLostAccess } from "./entitlement";
import { isOver, newCall, type Call } from "./routing/call";
import type { CallEvent } from "./routing/route";
import { stateForCaller } from "./routing/views";
import { blockedCallers, calls } from "./tables";

/** The unit, with whether this request has a call already and whether the caller is kept out: one query for all. */
const prepareTarget = (db: Db) =>
  db
    .select({
      unit: { id: units.id, siteId: units.siteId, label: units.label, kind: units.kind },
      qrCallsPaused: units.qrCallsPaused,
      site: { id: sites.id, name: sites.name, type: sites.type },
      earlierCallId: calls.id,
      blockedUntil: blockedCallers.until,
    })
    .from(units)
    .innerJoin(sites, eq(sites.id, units.siteId))
    .leftJoin(calls, and(eq(calls.requestId, slot("requestId", "uuid")), eq(calls.ownerId, slot("ownerId", "uuid"))))
    .leftJoin(
      blockedCallers,
      and(
        eq(blockedCallers.unitId, units.id),
        eq(blockedCallers.blockKey, slot("blockKey", "text")),
        gt(blockedCallers.until, slot("now", "timestamptz")),
      ),
    )
    .where(eq(units.id, slot("unitId", "uuid")))
    .prepare("calls_target");

type Target = Awaited<ReturnType<ReturnType<typeof prepareTarget>["execute"]>>[number];

function firstEvent({ blockedUntil, qrCallsPaused }: Target, { byQrCode }: Admitted): CallEvent {
  if (blockedUntil) return { type: "refuse", reason: "blocked" };
  return qrCallsPaused && byQrCode ? { type: "refuse", reason: "qrCallsPaused" } : REVIEW;
}

const originOf = ({ identity, address }: Client): Call["origin"] =>
  identity.kind === "user"
    ? { userId: identity.userId, linkToken: null, blockKey: identity.userId }
    : { userId: null, linkToken: identity.linkToken, blockKey: addressKey(address) };

/** Handles `call.start`: admits the caller and opens a call, or hands them the call that their request already has. */
export function createCallStarter(platform: Platform, engine: Engine, admission: Admission) {
  const { db, clock, tasks } = platform;
  const targetQuery = prepareTarget(db);

  async function rejoin(client: Client, callId: string, fresh = false) {
    const wasBound = engine.switchboard.known(callId)?.callerEnd.socketId === client.id;
    const call = await engine.advance(callId, { type: "callerBack", device: deviceOf(client), fresh });
    if (!call) client.tell(stateForCaller(found(await engine.store.loadRecord(callId), "call")));
    else if (wasBound) engine.switchboard.retell(client, call);
  }

  async function endIfRevoked(call: Call) {
    if (await hasLostAccess(platform, call)) await engine.advance(call.id, { type: "refuse", reason: "accessEnded" });
  }

  return async function start(client: Client, { unitId, requestId, callerName, fresh }: FrameOf<"call.start">) {
    const stopRingTimer = engine.metrics.startRingTimer();
    const [id, ownerId, origin] = [timeOrderedId(), ownerIdOf(client), originOf(client)];
    // Kept across attempts, so that a lost race does not count against the caller's limits.
    let admitted: Admitted | undefined;

    await untilStored(async () => {
      const now = clock.now();
      const [row] = await targetQuery.execute({ ...origin, unitId, requestId, ownerId, now: now.toISOString() });
      const target = found(row, "unit");
      if (target.earlierCallId) return rejoin(client, target.earlierCallId, fresh);

      const { site, unit } = target;
      admitted ??= await admission.admit(client, unit, callerName ?? undefined);
      const present = origin.userId && (await engine.store.loadFor(origin.userId));
      if (present && present.origin.userId === origin.userId && present.requestId === requestId)
        return rejoin(client, present.id, fresh);
      if (present) throw new Refusal("conflict", "You are already in a call");

      const opening = {
        id,
        requestId,
        media: mediaFor(site.type),
        site: { id: site.id, name: site.name },
        unit: { id: unit.id, label: unit.label },
        caller: admitted.caller,
        origin,
      };
      const unrouted = newCall(opening, deviceOf(client), now.getTime());
      const call = await engine.open(unrouted, firstEvent(target, admitted), { ownerId, ...admitted.place });
      if (call.turn) stopRingTimer();
      // A removal since the admission found no call to end. A revoked link closes its socket, which ends the call.
      if (origin.userId && !isOver(call)) void tasks.run(() => endIfRevoked(call));
    });
  };
}
