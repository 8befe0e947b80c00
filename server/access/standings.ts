import { and, eq, isNull, or } from "drizzle-orm";
import type { DecodedStanding } from "@shared/access/standing";
import { countsAsResident } from "@shared/permissions/residents";
import { subscriptionAt } from "@shared/subscriptions/plans";
import { permissions } from "../permissions/tables";
import { anyId, prepared } from "../platform/database/prepared";
import type { Db } from "../platform/database/types";
import type { Place } from "./places";

const permissionsOfPlaces = prepared((db) =>
  db
    .select()
    .from(permissions)
    .where(
      or(
        eq(permissions.membershipId, anyId("membershipIds")),
        and(eq(permissions.siteId, anyId("residentSiteIds")), isNull(permissions.membershipId)),
      ),
    )
    .prepare("permissions_of_places"),
);

/** One standing for each site in which one of the places is in force. */
export async function standingsOf(db: Db, now: Date, allPlaces: Place[]): Promise<DecodedStanding[]> {
  const active = allPlaces.filter((place) => place.active);
  if (active.length === 0) return [];
  const granted = await permissionsOfPlaces(db).execute({
    membershipIds: active.map(({ id }) => id),
    residentSiteIds: active.filter(countsAsResident).map(({ site }) => site.id),
  });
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
