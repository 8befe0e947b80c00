import type { Problem } from "../api/errors";
import type { Role, UnitKind } from "../sites/types";
import type { PlanFeature } from "../subscriptions/plans";
import type { DecodedStanding, Standing } from "./standing";

type AnyStanding = Standing | DecodedStanding;

export interface Subject {
  unit?: { id: string; kind: UnitKind };
  accessPointId?: string;
}

interface Rule {
  allows(standing: AnyStanding, subject: Subject): boolean;
  reason: string;
  /** What the site's subscription must unlock. */
  needs?: PlanFeature | ((standing: AnyStanding) => PlanFeature | "anyPlan");
}

export const holdsRole = (standing: AnyStanding, role: Role) => standing.places.some((place) => place.role === role);

export const isManager = (standing: AnyStanding) => holdsRole(standing, "manager");

/** A manager, or someone who answers for a service unit. */
export const isStaff = (standing: AnyStanding) =>
  isManager(standing) || standing.places.some((place) => place.unit?.kind === "serviceUnit");

const holdsInUnit = (standing: AnyStanding, { unit }: Subject, ...accepted: Role[]) =>
  isManager(standing) || standing.places.some((place) => place.unit?.id === unit?.id && accepted.includes(place.role));

const belongsToUnit = (standing: AnyStanding, subject: Subject) =>
  holdsInUnit(standing, subject, "resident", "recipient");

const grantedInUnit = (grant: Standing["grants"][number]) => (standing: AnyStanding, subject: Subject) =>
  isManager(standing) || (standing.grants.includes(grant) && belongsToUnit(standing, subject));

const mayCall = (standing: AnyStanding, { unit }: Subject) =>
  isStaff(standing) ||
  (holdsRole(standing, "resident") && unit?.kind !== "room") ||
  (holdsRole(standing, "guest") && unit?.kind === "serviceUnit");

const managersOnly = { allows: isManager, reason: "Only a manager of this site can do that" };

const rules = {
  "site.view": { allows: () => true, reason: "You are not a member of this site" },
  "site.manage": managersOnly,
  "unit.view": { allows: belongsToUnit, reason: "Only this unit's members and the managers can see that" },
  "unit.manage": {
    allows: (standing, subject) => holdsInUnit(standing, subject, "resident"),
    reason: "Only this unit's residents and the managers can do that",
  },
  "call.place": {
    allows: mayCall,
    reason: "You cannot call that unit",
    needs: (standing) => (standing.site.type === "hotel" ? "hotel" : "anyPlan"),
  },
  "gate.open": {
    allows: (standing, { accessPointId }) => standing.accessPointIds.some((permitted) => permitted === accessPointId),
    reason: "You have no permission to open this access point",
    needs: "gates",
  },
  "gates.manage": { ...managersOnly, needs: "gates" },
  "invitation.create": {
    allows: grantedInUnit("invitations"),
    reason: "You have no permission to make invitations for this unit",
    needs: "invitations",
  },
  "alert.unit": {
    allows: grantedInUnit("alerts"),
    reason: "You have no permission to send alerts to this unit",
    needs: "alerts",
  },
  "alert.site": { ...managersOnly, needs: "alerts" },
  "stays.manage": { ...managersOnly, needs: "hotel" },
} satisfies Record<string, Rule>;

export type Action = keyof typeof rules;

export function planRefusalOf({ subscription }: AnyStanding, needed: PlanFeature | "anyPlan"): Problem | undefined {
  const { status, features } = subscription;
  if (status === "expired") return { code: "upgrade_required", message: "This site's subscription has expired" };
  if (needed === "anyPlan" || features.includes(needed)) return undefined;
  return { code: "upgrade_required", message: "This site's plan does not include that" };
}

/** Why an action is refused, or undefined when it is allowed. The server enforces this; the app shows by it. */
export function refusalOf(
  standing: AnyStanding | undefined,
  action: Action,
  subject: Subject = {},
): Problem | undefined {
  if (!standing) return { code: "forbidden", message: rules["site.view"].reason };
  const rule: Rule = rules[action];
  if (!rule.allows(standing, subject)) return { code: "forbidden", message: rule.reason };

  const needed = typeof rule.needs === "function" ? rule.needs(standing) : rule.needs;
  return needed && planRefusalOf(standing, needed);
}

export const can = (...question: Parameters<typeof refusalOf>) => !refusalOf(...question);
