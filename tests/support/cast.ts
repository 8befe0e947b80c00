import { HOUR } from "@shared/durations";
import { dial } from "./calls";
import { addPoint, grant, invitationTo } from "./gates";
import { stayIn } from "./hotel";
import { instantIn } from "./manual-clock";
import { addUnit, createSite, moveIn } from "./scenes";

/** Those who hold a place. `resident` and `recipient` share a flat; `staff` answers for the desk. */
export const MEMBERS = ["manager", "staff", "resident", "recipient", "neighbour", "guest"];

/** A guest before check-in, someone who has asked to join, the manager of another site, and a bare account. */
const OUTSIDERS = ["earlyGuest", "applicant", "otherManager", "stranger"];

export const ROLES = [...MEMBERS, ...OUTSIDERS];

export async function registerCast(server) {
  const cast = Object.fromEntries(await Promise.all(ROLES.map(async (role) => [role, await server.register(role)])));
  const elsewhere = await createSite(cast.otherManager, "hotel");
  await addPoint(cast.otherManager, elsewhere);
  return cast;
}

/**
 * A hotel with flats, the one kind of site that can hold every role and every record. The resident and the neighbour
 * hold every permission, the guests' stays include the point, and the flat has one missed call.
 */
export async function fullSite(server, cast) {
  const { manager, resident } = cast;
  const site = await createSite(manager, "hotel");
  let made = 0;
  const newUnit = (kind = "residence") => addUnit(manager, site, `Unit ${(made += 1)}`, kind);
  const [flat, nextDoor, desk] = [await newUnit(), await newUnit(), await newUnit("serviceUnit")];
  const point = await addPoint(manager, site);

  const booking = async (checkInMs = -HOUR, guestEmail = "someone@example.com") =>
    stayIn(await newUnit("room"), server.clock, {
      guestEmail,
      checkIn: instantIn(server.clock, checkInMs),
      accessPointIds: [point.id],
    });
  const newStay = async (...details) => manager.post(`/sites/${site.id}/reservations`, await booking(...details));
  const askToJoin = (person) => person.post("/join-requests", { code: site.joinCode, unitLabel: flat.label });
  const newInvitation = () => resident.post(`/units/${flat.id}/invitations`, invitationTo(point));

  await grant(manager, await moveIn(manager, flat, resident), point, "invitations", "alerts");
  await grant(manager, await moveIn(manager, nextDoor, cast.neighbour), point, "invitations", "alerts");
  await moveIn(manager, flat, cast.recipient, "recipient");
  await moveIn(manager, desk, cast.staff, "recipient");
  await askToJoin(cast.applicant);
  const stay = await newStay(-HOUR, cast.guest.email);
  await cast.guest.post("/claims", { code: stay.claimCode });
  await cast.earlyGuest.post("/claims", { code: (await newStay(HOUR)).claimCode });

  const qrCode = await manager.post(`/sites/${site.id}/qr-codes`, { unitId: flat.id });
  const visitor = await server.visit(qrCode.token);
  const { callId } = await dial(visitor, flat);
  visitor.send({ type: "call.end", callId });
  await visitor.flush();
  await visitor.close();

  return {
    ...cast,
    ...{ site, flat, nextDoor, desk, point, stay, qrCode, callId, invitation: await newInvitation() },
    ...{ newUnit, booking, newStay, newInvitation },
    newPoint: () => addPoint(manager, site, "Spare"),
    newApplicant: async () => askToJoin(await server.register()),
    newFlatmate: async () => moveIn(manager, flat, await server.register(), "recipient"),
    async newInvite(role) {
      const email = `invited${(made += 1)}@example.com`;
      await manager.post(`/units/${flat.id}/recipients`, { email, role });
      return (await manager.get(`/sites/${site.id}/claims`)).items.find((invite) => invite.email === email);
    },
  };
}
