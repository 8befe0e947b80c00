import { isStaff } from "@shared/access/authority";
import type { DecodedStanding } from "@shared/access/standing";
import type { Role, UnitKind } from "@shared/sites/types";
import type { Caller } from "@shared/socket/events";
import { isLocalAddress } from "../platform/addresses";
import type { Client } from "../platform/sockets/client";
import type { Device } from "./routing/call";

export const userIdOf = ({ identity }: Client) => (identity.kind === "user" ? identity.userId : null);

export const ownerIdOf = ({ identity }: Client) => (identity.kind === "user" ? identity.userId : identity.linkId);

export const deviceOf = ({ id, identity, address }: Client): Device => ({
  socketId: id,
  sessionId: identity.kind === "user" ? identity.sessionId : null,
  isLocal: isLocalAddress(address),
});

/** Residents and guests are named along with their unit. Staff call in the name of their desk. */
export const labelOf = (kind: Caller["kind"], place: string, displayName: string | null) =>
  displayName && (kind === "resident" || kind === "guest") ? `${place} · ${displayName}` : place;

/** In which of their capacities a member calls a unit of this kind. */
export function capacityOf(standing: DecodedStanding, called: UnitKind) {
  const { site, places } = standing;
  const unitAs = (role: Role) =>
    places.find((place) => place.role === role && place.unit?.kind !== "serviceUnit")?.unit;
  const desk = places.find(({ unit }) => unit?.kind === "serviceUnit")?.unit;
  const [home, room] = [unitAs("resident"), unitAs("guest")];
  const as = (kind: Caller["kind"], unit: typeof desk) => ({
    kind,
    callerUnitId: unit?.id ?? null,
    callerPlace: unit?.label ?? site.name,
  });

  if (room && called === "serviceUnit") return as("guest", room);
  if (site.type === "home" || !isStaff(standing) || (home && called !== "room")) return as("resident", home);
  return as("staff", desk);
}
