import { and, inArray, isNull, or } from "drizzle-orm";
import type { DecodedStanding } from "@shared/access/standing";
import { countsAsResident } from "@shared/permissions/residents";
import { subscriptionAt } from "@shared/subscriptions/plans";
import { permissions } from "../permissions/tables";
import type { Db } from "../platform/database/types";
import type { Place } from "./places";

function loadPermissions(db: Db, places: Place[]) {
  const membershipIds = places.map(({ id }) => id);
  const residentSiteIds = places.filter(countsAsResident).map(({ site }) => site.id);
  return db
    .select()
    .from(permissions)
    .where(
      or(
        inArray(permissions.membershipId, membershipIds),
        and(inArray(permissions.siteId, residentSiteIds), isNull(permissions.membershipId)),
      ),
    );
}

/** One standing for each site in which one of the places is in force. */
export async function standingsOf(db: Db, now: Date, allPlaces: Place[]): Promise<DecodedStanding[]> {
  const active = allPlaces.filter((place) => place.active);
  if (active.length === 0) return [];
  const granted = await loadPermissions(db, active);
  const onePlacePerSite = new Map(active.map((place) => [place.site.id, place]));

  return [...onePlacePerSite.values()].map(({ site, subscription }) => {
    const places = active.filter((place) => place.site.id === site.id);
    const grants = granted.filter((permission) => permission.siteId === site.id);
    const accessPointIds = [
      ...grants.flatMap(({ accessPointId }) => accessPointId ?? []),
      ...places.flatMap((place) => place.stayAccessPointIds),
    ];
    return {
      site,
      places: places.map(({ id, role, unit, since }) => ({ membershipId: id, role, unit, since })),
      grants: [...new Set(grants.flatMap(({ feature }) => (feature === "openAccess" ? [] : feature)))],
      accessPointIds: [...new Set(accessPointIds)],
      subscription: subscriptionAt(subscription, now),
    };
  });
}
