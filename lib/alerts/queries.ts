import { refusalOf } from "@shared/access/authority";
import type { Standing } from "@shared/access/standing";
import { alertsApi } from "@shared/alerts/api";
import { useRecord } from "../queries/hooks";

export const useUnreadAlertCount = () => useRecord("alerts", alertsApi.unreadCount).data?.count ?? 0;

const permits = (...question: Parameters<typeof refusalOf>) => refusalOf(...question)?.code !== "forbidden";

/** Where this person's role and permissions let them send alerts, whatever the plan. */
export function alertReach(standing: Standing) {
  const wholeSite = permits(standing, "alert.site");
  const ownUnits = standing.places.flatMap(({ unit }) =>
    unit && permits(standing, "alert.unit", { unit }) ? unit : [],
  );
  return { wholeSite, ownUnits, maySend: wholeSite || ownUnits.length > 0 };
}
