import type { UnitKind } from "@shared/sites/types";
import type { Caller } from "@shared/socket/events";
import { authorize } from "../access";
import { addressKey } from "../platform/addresses";
import { Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import type { Client } from "../platform/sockets/client";
import { linkHeldBy, linkReaches, type Link } from "../visits";
import { describeMember } from "./callers";
import type { Provenance } from "./store";

interface CalledUnit {
  id: string;
  siteId: string;
  kind: UnitKind;
}

export interface Admitted {
  caller: Caller;
  place: Omit<Provenance, "ownerId">;
  byQrCode: boolean;
}

/** Decides whether a socket may call a unit, and how its caller appears there. */
export function createAdmission(platform: Platform) {
  const toOneUnit = platform.limiter({
    name: "calls-to-unit",
    times: 5,
    seconds: 60,
    message: "At most 5 calls a minute can be made to one unit. Please wait a moment",
  });
  const toAllUnits = platform.limiter({
    name: "calls",
    times: 30,
    seconds: 60,
    message: "At most 30 calls a minute can be made from one address. Please wait a moment",
  });

  async function admitVisitor(link: Link, address: string, unit: CalledUnit, claimedName?: string): Promise<Admitted> {
    if (!linkReaches(link, unit)) throw new Refusal("forbidden", "This link cannot call that unit");
    await toOneUnit.take(`${address} ${unit.id}`);
    await toAllUnits.take(address);
    const label = link.guestName ?? "Visitor";
    return {
      caller: { kind: "visitorWeb", label, ...(claimedName && { claimedName }) },
      place: { callerUnitId: null, callerPlace: label },
      byQrCode: link.kind === "qrCode",
    };
  }

  async function admitMember(userId: string, unit: CalledUnit): Promise<Admitted> {
    const standing = await authorize(platform, userId, "call.place", unit.siteId, { unit });
    return { ...(await describeMember(platform.db, userId, standing, unit.kind)), byQrCode: false };
  }

  return {
    async admit(client: Client, unit: CalledUnit, claimedName?: string) {
      const { identity, address } = client;
      if (identity.kind === "user") return admitMember(identity.userId, unit);
      return admitVisitor(linkHeldBy(identity), addressKey(address), unit, claimedName);
    },
  };
}

export type Admission = ReturnType<typeof createAdmission>;
