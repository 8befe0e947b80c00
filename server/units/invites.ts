import { and, eq, gt, inArray } from "drizzle-orm";
import { roleIn } from "@shared/people/residence";
import type { UnitKind } from "@shared/sites/types";
import { users } from "../accounts/tables";
import { issueClaims } from "../people";
import { claims, memberships } from "../people/tables";
import type { Platform } from "../platform/platform";

interface UnitWithEmails {
  id: string;
  label: string;
  kind: UnitKind;
  emails: string[];
}

export const offersOf = (listed: UnitWithEmails[]) =>
  listed.flatMap(({ id, label, kind, emails }) =>
    emails.map((email) => ({ unitId: id, label, email, role: roleIn(kind) })),
  );

/** Invites those who are neither in their unit nor invited to it yet. */
export async function inviteNewcomers(
  platform: Platform,
  maker: { siteId: string; makerId: string },
  listed: UnitWithEmails[],
) {
  const { db, clock } = platform;
  const unitIds = listed.map(({ id }) => id);
  const members = await db
    .select({ unitId: memberships.unitId, email: users.email })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(inArray(memberships.unitId, unitIds));
  const invited = await db
    .select({ unitId: claims.unitId, email: claims.email })
    .from(claims)
    .where(and(inArray(claims.unitId, unitIds), gt(claims.expiresAt, clock.now())));
  const known = new Set([...members, ...invited].map(({ unitId, email }) => `${unitId} ${email}`));
  return issueClaims(
    platform,
    maker,
    offersOf(listed).filter(({ unitId, email }) => !known.has(`${unitId} ${email}`)),
  );
}
