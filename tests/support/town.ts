import moment from "moment-timezone";
import { systemClock } from "@/server/platform/clock";
import { HOUR, MINUTE, SECOND } from "@shared/durations";
import { dial, pickUp } from "./calls";
import { addPoint, grant, invitationTo } from "./gates";
import { addUnit, moveIn } from "./scenes";
import { labelsFile } from "./units";

const timezone = "Europe/Lisbon";

/** The sites below live through a few calls each, so their server starts behind the browser's clock. */
export function townClock() {
  let behindMs = 4 * HOUR;
  return {
    ...systemClock,
    now: () => new Date(Date.now() - behindMs),
    skip: (ms = behindMs) => void (behindMs -= ms),
  };
}

const dayFromNow = (days) => moment.tz(timezone).startOf("day").add(days, "days");

const register = (server, ...names) =>
  Promise.all(names.map((name) => server.register(name, `${name.toLowerCase().replace(" ", ".")}@example.com`)));

async function importUnits(manager, site, labels) {
  await manager.post(`/sites/${site.id}/units/import`, labelsFile(labels));
  const { items } = await manager.get(`/sites/${site.id}/units`);
  return Object.fromEntries(items.map((unit) => [unit.label, unit]));
}

const grid = (floors, doors) =>
  Array.from({ length: floors }, (_, floor) => doors.map((door) => `${floor + 1}${door}`)).flat();

/** Leaves a call in the history: answered by `answerer`, or missed without one. */
async function pastCall(server, caller, unit, { answerer, callerName } = {}) {
  const phone = await answerer?.connect();
  const { callId } = await dial(caller, unit, { callerName });
  server.clock.skip(6 * SECOND);
  if (phone) await pickUp(phone);
  server.clock.skip(18 * SECOND);
  caller.send({ type: "call.end", callId });
  await caller.flush();
  await Promise.all([caller.close(), phone?.close()]);
  server.clock.skip(23 * MINUTE);
  return callId;
}

/** A family of three, with two gates and a cleaner's invitation. */
async function familyHome(server) {
  const [manager, ...family] = await register(server, "Ana Costa", "Ben Costa", "Rosa Lima");
  const site = await manager.post("/sites", { name: "14 Elm Street", type: "home", timezone });
  const unit = await addUnit(manager, site, "Costa family");
  const points = [await addPoint(manager, site, "Front gate"), await addPoint(manager, site, "Garage")];
  await grant(manager, await moveIn(manager, unit, family[0]), ...points, "invitations", "alerts");
  await moveIn(manager, unit, family[1], "recipient");
  const qrCode = await manager.post(`/sites/${site.id}/qr-codes`, { unitId: unit.id });
  const [startDate, endDate] = [0, 60].map((days) => dayFromNow(days).format("YYYY-MM-DD"));
  const hours = { startDate, endDate, weekdays: [2, 5], timeFrom: "09:00", timeTo: "13:00" };
  const invitation = await manager.post(
    `/units/${unit.id}/invitations`,
    invitationTo(points[0], { kind: "employee", ...hours }),
  );
  const visit = () => server.visit(qrCode.token);
  await pastCall(server, await visit(), unit);
  const callId = await pastCall(server, await visit(), unit, { answerer: family[0], callerName: "Paula" });
  return { site, manager, family, unit, points, qrCode, invitation, callId };
}

/** 200 flats and a concierge, in the week when people move in. */
async function condominium(server) {
  const names = ["Marta Reis", "Rui Alves", "Nora Haddad", "Tom Becker", "Mei Chen", "Omar Diallo"];
  const [manager, ...people] = await register(server, ...names);
  const site = await manager.post("/sites", { name: "Oak Court", type: "condominium", timezone });
  await addUnit(manager, site, "Concierge", "serviceUnit");
  const units = await importUnits(manager, site, grid(25, [..."ABCDEFGH"]));
  const points = [await addPoint(manager, site, "Street door"), await addPoint(manager, site, "Car park")];
  for (const [index, label] of ["1A", "1B", "1D"].entries()) {
    await grant(manager, await moveIn(manager, units[label], people[index]), points[0], "invitations");
  }
  for (const [index, unitLabel] of ["4C", "12F"].entries()) {
    await people[3 + index].post("/join-requests", { code: site.joinCode, unitLabel });
  }
  const qrCode = await manager.post(`/sites/${site.id}/qr-codes`, {});
  const notice = { title: "No water on Friday morning", body: "The pump is being replaced between 9 and 11." };
  await manager.post(`/sites/${site.id}/alerts`, { scope: "site", ...notice });
  const callId = await pastCall(server, await server.visit(qrCode.token), units["1A"], { answerer: people[0] });
  return { site, manager, resident: people[0], unit: units["1A"], points, qrCode, callId };
}

/** A small hotel, with guests who are in, leaving and still to come. */
async function hotel(server) {
  const [manager, clerk, ...guests] = await register(server, "Inês Faria", "Sam Okoro", "Gil Moreau", "Hana Sato");
  const site = await manager.post("/sites", { name: "Harbour Hotel", type: "hotel", timezone });
  const unit = await addUnit(manager, site, "Front desk", "serviceUnit");
  await addUnit(manager, site, "Housekeeping", "serviceUnit");
  await moveIn(manager, unit, clerk, "recipient");
  const rooms = await importUnits(manager, site, grid(3, ["01", "02", "03", "04", "05", "06"]));
  const points = [await addPoint(manager, site, "Lobby door")];
  const book = (room, guestEmail, firstDay, lastDay) =>
    manager.post(`/sites/${site.id}/reservations`, {
      roomUnitId: rooms[room].id,
      guestEmail,
      checkIn: dayFromNow(firstDay).hour(15).toISOString(),
      checkOut: dayFromNow(lastDay).hour(11).toISOString(),
      accessPointIds: [points[0].id],
    });
  const stays = [await book("101", guests[0].email, -1, 3), await book("103", guests[1].email, -2, 1)];
  for (const [index, guest] of guests.entries()) await guest.post("/claims", { code: stays[index].claimCode });
  await book("102", "lena.vogel@example.com", 0, 2);
  await book("105", "joao.pires@example.com", 2, 6);
  const qrCode = await manager.post(`/sites/${site.id}/qr-codes`, {});
  await pastCall(server, await guests[1].connect(), unit);
  const callId = await pastCall(server, await guests[0].connect(), unit, { answerer: clerk });
  return { site, manager, clerk, guest: guests[0], unit, stay: stays[0], points, qrCode, callId };
}

/** One site of each type, on a server that runs on `townClock`. */
export async function buildTown(server) {
  const town = { home: await familyHome(server), condominium: await condominium(server), hotel: await hotel(server) };
  server.clock.skip();
  return town;
}
