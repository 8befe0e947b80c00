import { refusalOf } from "@shared/access/authority";
import { useStanding } from "../session/me";

/** The units in which one holds a place, and why one cannot make invitations, if one cannot. */
export function useInviting() {
  const standing = useStanding();
  const ownUnits = standing.places.flatMap(({ unit, role }) => (unit && role !== "guest" ? unit : []));
  return { ownUnits, refusal: refusalOf(standing, "invitation.create", { unit: ownUnits[0] }) };
}
