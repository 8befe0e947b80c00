import { and, eq, gt, inArray, isNull, lte, or, sql, type SQL } from "drizzle-orm";
import { DAY } from "@shared/durations";
import { canonicalCode, CLAIM_CODE_LENGTH, groupedCode } from "@shared/people/codes";
import type { Role } from "@shared/sites/types";
import { users } from "../accounts/tables";
import type { Db } from "../platform/database/types";
import type { Platform } from "../platform/platform";
import { hashToken, newCode } from "../platform/tokens";
import { sites } from "../sites/tables";
import { reservations } from "../stays/tables";
import { units } from "../units/tables";
import { claims } from "./tables";

const CLAIM_LIFETIME_MS = 7 * DAY;
const INSERT_BATCH = 200;

interface Offer {
  role: Role;
  /** For a resident or a recipient. */
  unitId?: string | null;
  /** For a guest. */
  reservationId?: string;
  email?: string | null;
}

interface Maker {
  siteId: string;
  makerId: string;
}

export interface NewClaim extends Offer, Maker {
  claimCode: string;
  claimUrl: string;
}

const hashCode = (code: string) => hashToken(canonicalCode(code));

export const unitSummary = { id: units.id, label: units.label, kind: units.kind };

/** Inviting an address to a unit again replaces its earlier code. */
async function withdrawEarlier(db: Db, offers: Offer[]) {
  const pairs = offers.flatMap(({ unitId, email }) => (unitId && email ? sql`(${unitId}::uuid, ${email})` : []));
  if (pairs.length === 0) return;
  // The pairs alone would do, but no index serves them.
  const unitIds = offers.flatMap(({ unitId }) => unitId ?? []);
  const isPair = sql`(${claims.unitId}, ${claims.email}) in (values ${sql.join(pairs, sql`, `)})`;
  await db.delete(claims).where(and(inArray(claims.unitId, unitIds), isPair));
}

/** Only a hash is stored, so the codes given here cannot be read again. `db` may be a transaction. */
export async function issueClaims<Made extends Offer>(
  { db, clock, publicUrl }: Pick<Platform, "db" | "clock" | "publicUrl">,
  maker: Maker,
  offers: Made[],
) {
  const expiresAt = new Date(clock.now().getTime() + CLAIM_LIFETIME_MS);
  const issued: (Made & NewClaim)[] = [];
  for (let start = 0; start < offers.length; start += INSERT_BATCH) {
    const batch = offers.slice(start, start + INSERT_BATCH).map((offer) => {
      const claimCode = groupedCode(newCode(CLAIM_CODE_LENGTH));
      return { ...offer, ...maker, claimCode, claimUrl: `${publicUrl}/c/${claimCode}` };
    });
    await withdrawEarlier(db, batch);
    await db.insert(claims).values(
      batch.map(({ role, unitId, reservationId, email, claimCode }) => ({
        ...maker,
        role,
        unitId,
        reservationId,
        email,
        codeHash: hashCode(claimCode),
        expiresAt,
      })),
    );
    issued.push(...batch);
  }
  return issued;
}

export async function withdrawStayClaims(db: Db, reservationId: string) {
  await db.delete(claims).where(eq(claims.reservationId, reservationId));
}

/** What each code offers, in the codes' order: undefined for one that is not stored. */
export async function describeClaims(db: Db, codes: string[]) {
  const hashes = codes.map(hashCode);
  const rows = await db
    .select({
      claim: claims,
      site: { name: sites.name, type: sites.type },
      unit: unitSummary,
      stay: { checkOut: reservations.checkOut, cancelled: reservations.cancelled },
      invitedBy: users.displayName,
    })
    .from(claims)
    .innerJoin(sites, eq(sites.id, claims.siteId))
    .innerJoin(users, eq(users.id, claims.makerId))
    .leftJoin(reservations, eq(reservations.id, claims.reservationId))
    .leftJoin(units, eq(units.id, sql`coalesce(${reservations.roomUnitId}, ${claims.unitId})`))
    .where(inArray(claims.codeHash, hashes));
  return hashes.map((hash) => rows.find(({ claim }) => claim.codeHash === hash));
}

/** The claims that show as "Invited". A stay's claim shows with its reservation instead. */
export const selectInvites = (db: Db, now: Date, which: SQL | undefined) =>
  db
    .select({ id: claims.id, email: claims.email, role: claims.role, unit: unitSummary, expiresAt: claims.expiresAt })
    .from(claims)
    .leftJoin(units, eq(units.id, claims.unitId))
    .where(and(which, isNull(claims.reservationId), gt(claims.expiresAt, now)));

export const loadUnitInvites = (db: Db, now: Date, unitId: string) =>
  selectInvites(db, now, eq(claims.unitId, unitId)).orderBy(claims.expiresAt, claims.email);

export async function deleteExpiredClaims({ db, clock }: Platform) {
  const now = clock.now();
  const pastStays = db.select({ id: reservations.id }).from(reservations).where(lte(reservations.checkOut, now));
  await db
    .delete(claims)
    .where(and(lte(claims.expiresAt, now), or(isNull(claims.reservationId), inArray(claims.reservationId, pastStays))));
}
