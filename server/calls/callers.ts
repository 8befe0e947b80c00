import { and, eq, sql } from "drizzle-orm";
import { isStaff } from "@shared/access/authority";
import type { DecodedStanding } from "@shared/access/standing";
import type { Role, UnitKind } from "@shared/sites/types";
import type { Caller } from "@shared/socket/events";
import { users } from "../accounts/tables";
import type { Db } from "../platform/database/types";
import { found } from "../platform/errors";
import type { Client } from "../platform/sockets/client";
import { recipientOrders } from "../recipients/tables";
import { units } from "../units/tables";
import type { Device } from "./routing/call";

export const userIdOf = ({ identity }: Client) => (identity.kind === "user" ? identity.userId : null);

export const ownerIdOf = ({ identity }: Client) => (identity.kind === "user" ? identity.userId : identity.linkId);

export const deviceOf = ({ id, identity, isLocal }: Client): Device => ({
  socketId: id,
  sessionId: identity.kind === "user" ? identity.sessionId : null,
  isLocal,
});

/** Residents and guests are named along with their unit. Staff call in the name of their desk. */
export const labelOf = (kind: Caller["kind"], place: string, displayName: string | null) =>
  displayName && (kind === "resident" || kind === "guest") ? `${place} · ${displayName}` : place;

/** The user's name, and a service unit of this site that they answer for. */
async function loadNameAndDesk(db: Db, userId: string, siteId: string) {
  const desks = db
    .select({ id: units.id, label: units.label })
    .from(recipientOrders)
    .innerJoin(units, eq(units.id, recipientOrders.unitId))
    .where(and(eq(recipientOrders.userId, userId), eq(units.siteId, siteId), eq(units.kind, "serviceUnit")))
    .orderBy(recipientOrders.position, units.createdAt)
    .limit(1)
    .as("desk");
  const rows = await db
    .select({ name: users.displayName, desk: { id: desks.id, label: desks.label } })
    .from(users)
    .leftJoin(desks, sql`true`)
    .where(eq(users.id, userId));
  return found(rows[0], "account");
}

/** How a member appears to a unit of this kind. One account may be resident, guest and staff at once. */
export async function describeMember(db: Db, userId: string, standing: DecodedStanding, called: UnitKind) {
  const { site, places } = standing;
  const { name, desk } = await loadNameAndDesk(db, userId, site.id);
  const unitAs = (role: Role) =>
    places.find((place) => place.role === role && place.unit?.kind !== "serviceUnit")?.unit;
  const [home, room] = [unitAs("resident"), unitAs("guest")];

  function as(kind: Caller["kind"], unit: typeof desk | undefined) {
    const callerPlace = unit?.label ?? site.name;
    return {
      caller: { kind, label: labelOf(kind, callerPlace, name) },
      place: { callerUnitId: unit?.id ?? null, callerPlace },
    };
  }

  if (room && called === "serviceUnit") return as("guest", room);
  if (site.type === "home" || !isStaff(standing) || (home && called !== "room")) return as("resident", home);
  return as("staff", desk);
}
