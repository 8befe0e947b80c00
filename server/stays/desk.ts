import { eq } from "drizzle-orm";
import type { Action } from "@shared/access/authority";
import type { DecodedStanding } from "@shared/access/standing";
import type { Decoded } from "@shared/api/endpoint";
import { MINUTE } from "@shared/durations";
import type { staysApi } from "@shared/stays/api";
import { authorizeUnderLock } from "../access";
import { demandPointsOfSite } from "../gates";
import { issueClaims, mailClaim, withdrawStayClaims } from "../people";
import { memberships } from "../people/tables";
import { onlyRow } from "../platform/database/rows";
import type { Db } from "../platform/database/types";
import { Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { announceStays } from "./announce";
import { demandFreeRoom } from "./checks";
import { loadStay, type Stay, type StoredStay } from "./reservations";
import { reservations } from "./tables";

type Booking = Decoded<typeof staysApi.book, "body">;

interface Edit {
  changes?: Partial<StoredStay>;
  /** Takes the stay from whoever holds it or its code, and makes a new code. */
  newClaim?: boolean;
}

async function issueGuestClaim(platform: Platform, tx: Db, stay: StoredStay, makerId: string) {
  await withdrawStayClaims(tx, stay.id);
  if (stay.membershipId) await tx.delete(memberships).where(eq(memberships.id, stay.membershipId));
  const offer = { role: "guest", email: stay.guestEmail || null, reservationId: stay.id } as const;
  return onlyRow(await issueClaims({ ...platform, db: tx }, { siteId: stay.siteId, makerId }, [offer]));
}

export async function bookStay(platform: Platform, userId: string, siteId: string, booking: Booking) {
  const { db, clock } = platform;
  const { stay, claim } = await db.transaction(async (tx) => {
    const { site } = await authorizeUnderLock({ db: tx, clock }, userId, "stays.manage", siteId);
    await demandPointsOfSite(tx, siteId, booking.accessPointIds, "accessPointIds");
    await demandFreeRoom(tx, site, booking);
    const row = onlyRow(
      await tx
        .insert(reservations)
        .values({ ...booking, siteId })
        .returning(),
    );
    return { stay: await loadStay(tx, clock.now(), row.id), claim: await issueGuestClaim(platform, tx, row, userId) };
  });
  announceStays(platform, [stay]);
  return { ...(await mailClaim(platform, claim)), ...stay };
}

/** Applies the edit that `decide` makes of the stay as it stands under the site's lock, which a claim takes too. */
async function editStay(
  platform: Platform,
  { userId, action, reservationId }: { userId: string; action: Action; reservationId: string },
  decide: (stay: Stay, tx: Db, site: DecodedStanding["site"]) => Edit | Promise<Edit>,
) {
  const { db, clock } = platform;
  const { siteId } = await loadStay(db, clock.now(), reservationId);
  const which = eq(reservations.id, reservationId);

  const { before, after, claim } = await db.transaction(async (tx) => {
    const { site } = await authorizeUnderLock({ db: tx, clock }, userId, action, siteId);
    const before = await loadStay(tx, clock.now(), reservationId);
    const { changes = {}, newClaim } = await decide(before, tx, site);
    if (Object.keys(changes).length > 0) await tx.update(reservations).set(changes).where(which);
    const claim = newClaim ? await issueGuestClaim(platform, tx, { ...before, ...changes }, userId) : undefined;
    return { before, claim, after: await loadStay(tx, clock.now(), reservationId) };
  });
  announceStays(platform, [before]);
  return { ...(claim && (await mailClaim(platform, claim))), ...after };
}

/** A desk sees and types whole minutes, so with seconds a check-out would overlap a check-in of the same minute. */
const thisMinute = ({ clock }: Platform) => new Date(Math.floor(clock.now().getTime() / MINUTE) * MINUTE);

function demandState(stay: Stay, allowed: Stay["state"][], message: string) {
  if (!allowed.includes(stay.state)) throw new Refusal("conflict", message);
}

export const changeStay = (platform: Platform, userId: string, reservationId: string, wanted: Partial<Booking>) =>
  editStay(platform, { userId, reservationId, action: "stays.manage" }, async (stay, tx, site) => {
    demandState(stay, ["upcoming", "inStay", "completed"], "A cancelled stay cannot be changed");
    const changes: Partial<StoredStay> = { ...wanted };
    const movesRoom = (wanted.roomUnitId ?? stay.roomUnitId) !== stay.roomUnitId;
    if (movesRoom) changes.movedAt = stay.state === "inStay" ? platform.clock.now() : null;

    const added = wanted.accessPointIds?.filter((id) => !stay.accessPointIds.includes(id)) ?? [];
    await demandPointsOfSite(tx, site.id, added, "accessPointIds");
    await demandFreeRoom(tx, site, { ...stay, ...changes });
    return { changes, newClaim: (wanted.guestEmail ?? stay.guestEmail) !== stay.guestEmail };
  });

export const checkInNow = (platform: Platform, userId: string, reservationId: string) =>
  editStay(platform, { userId, reservationId, action: "stays.manage" }, async (stay, tx, site) => {
    demandState(stay, ["upcoming"], "Only an upcoming stay can be checked in");
    const changes = { checkIn: thisMinute(platform) };
    await demandFreeRoom(tx, site, { ...stay, ...changes });
    return { changes };
  });

// Taking access away needs no plan, so these two still work when the subscription has expired.

export const cancelStay = (platform: Platform, userId: string, reservationId: string) =>
  editStay(platform, { userId, reservationId, action: "site.manage" }, async (stay, tx) => {
    await withdrawStayClaims(tx, stay.id);
    return { changes: { cancelled: true } };
  });

export const checkOutNow = (platform: Platform, userId: string, reservationId: string) =>
  editStay(platform, { userId, reservationId, action: "site.manage" }, (stay) => {
    demandState(stay, ["inStay"], "Only a stay under way can be checked out");
    const minute = thisMinute(platform);
    return { changes: { checkOut: minute > stay.checkIn ? minute : stay.checkIn } };
  });

export const reissueClaim = (platform: Platform, userId: string, reservationId: string) =>
  editStay(platform, { userId, reservationId, action: "stays.manage" }, (stay) => {
    demandState(stay, ["upcoming", "inStay"], "This stay is over");
    return { newClaim: true };
  });
