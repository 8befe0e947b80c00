import { and, eq, gt } from "drizzle-orm";
import { v7 as timeOrderedId } from "uuid";
import { mediaFor } from "@shared/sites/types";
import type { FrameOf } from "@shared/socket/frames";
import { authorize } from "../access";
import { users } from "../accounts/tables";
import { addressKey } from "../platform/addresses";
import { onlyRow } from "../platform/database/rows";
import type { Db } from "../platform/database/types";
import { found, Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import type { Client } from "../platform/sockets/client";
import { sites } from "../sites/tables";
import { units } from "../units/tables";
import { linkReaches, openLink } from "../visits";
import { capacityOf, deviceOf, labelOf, ownerIdOf } from "./callers";
import { REVIEW, untilStored, type Engine } from "./engine";
import { newCall } from "./routing/call";
import type { CallEvent } from "./routing/route";
import { stateForCaller } from "./routing/views";
import { slot } from "./slots";
import { blockedCallers, calls } from "./tables";

type Start = FrameOf<"call.start">;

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

/** Handles `call.start`: admits the caller and opens a call, or hands them the call that their request already has. */
export function createCallStarter(platform: Platform, engine: Engine) {
  const { db, clock, limiter } = platform;
  const targetQuery = prepareTarget(db);
  const toOneUnit = limiter({
    name: "calls-to-unit",
    times: 5,
    seconds: 60,
    message: "At most 5 calls a minute can be made to one unit. Please wait a moment",
  });
  const toAllUnits = limiter({
    name: "calls",
    times: 30,
    seconds: 60,
    message: "At most 30 calls a minute can be made from one address. Please wait a moment",
  });

  async function admitVisitor(linkToken: string, address: string, { unit, qrCallsPaused }: Target, frame: Start) {
    const link = await openLink(platform, linkToken);
    if (!linkReaches(link, unit)) throw new Refusal("forbidden", "This link cannot call that unit");
    await toOneUnit.take(`${address} ${unit.id}`);
    await toAllUnits.take(address);
    const label = link.guestName ?? "Visitor";
    return {
      caller: { kind: "visitorWeb" as const, label, ...(frame.callerName && { claimedName: frame.callerName }) },
      origin: { userId: null, linkToken },
      place: { callerUnitId: null, callerPlace: label },
      paused: qrCallsPaused && link.kind === "qrCode",
    };
  }

  async function admitMember(userId: string, { unit }: Target) {
    const standing = await authorize(platform, userId, "call.place", unit.siteId, { unit });
    const { kind, ...place } = capacityOf(standing, unit.kind);
    const { name } = onlyRow(await db.select({ name: users.displayName }).from(users).where(eq(users.id, userId)));
    const caller = { kind, label: labelOf(kind, place.callerPlace, name) };
    return { caller, origin: { userId, linkToken: null }, place, paused: false };
  }

  async function rejoin(client: Client, callId: string, fresh = false) {
    const wasBound = engine.switchboard.known(callId)?.callerEnd.socketId === client.id;
    const call = await engine.advance(callId, { type: "callerBack", device: deviceOf(client), fresh });
    if (!call) client.tell(stateForCaller(found(await engine.store.loadRecord(callId), "call")));
    else if (wasBound && !(fresh && call.legs.length > 0)) engine.switchboard.retell(client, call);
  }

  function firstEvent(target: Target, paused: boolean): CallEvent {
    if (target.blockedUntil) return { type: "refuse", reason: "blocked" };
    return paused ? { type: "refuse", reason: "qrCallsPaused" } : REVIEW;
  }

  return async function start(client: Client, frame: Start) {
    const { identity } = client;
    const { unitId, requestId } = frame;
    const stopRingTimer = engine.metrics.startRingTimer();
    const id = timeOrderedId();
    const ownerId = ownerIdOf(client);
    const blockKey = identity.kind === "user" ? identity.userId : addressKey(client.address);
    const admit = (target: Target) =>
      identity.kind === "user"
        ? admitMember(identity.userId, target)
        : admitVisitor(identity.linkToken, blockKey, target, frame);
    // Kept across attempts, so that a lost race does not count against the caller's limits.
    let admitted: Awaited<ReturnType<typeof admit>> | undefined;

    await untilStored(async () => {
      const now = clock.now();
      const [row] = await targetQuery.execute({ unitId, requestId, ownerId, blockKey, now: now.toISOString() });
      const target = found(row, "unit");
      if (target.earlierCallId) return rejoin(client, target.earlierCallId, frame.fresh);

      const { caller, origin, place, paused } = (admitted ??= await admit(target));
      if (origin.userId && (await engine.store.loadFor(origin.userId))) {
        throw new Refusal("conflict", "You are already in a call");
      }
      const { site, unit } = target;
      const opening = {
        id,
        requestId,
        media: mediaFor(site.type),
        site: { id: site.id, name: site.name },
        unit: { id: unit.id, label: unit.label },
        caller,
        origin: { ...origin, blockKey },
      };
      const unrouted = newCall(opening, deviceOf(client), now.getTime());
      const call = await engine.open(unrouted, firstEvent(target, paused), { ownerId, ...place });
      if (call.turn) stopRingTimer();
    });
  };
}
