import { once } from "node:events";
import { onTestFinished } from "vitest";
import { simulateDevice } from "@/server/gates";
import { addUnit, createSite, moveIn } from "./scenes";

export const addPoint = (manager, site, name = "Front gate") =>
  manager.post(`/sites/${site.id}/access-points`, { name, deviceId: `relay-${name}` });

/** The point's device address, on this server. */
export const relayUrl = (server, { deviceUrl }) =>
  deviceUrl.replace(/^\w+:\/\/[^/]+/, server.url.replace("http", "ws"));

/** A simulated device, on the server's clock, that is unplugged when the test ends. */
export async function plugIn(server, point, behaviour?) {
  const device = simulateDevice(relayUrl(server, point), { behaviour, clock: server.clock });
  onTestFinished(device.stop);
  await once(device, "connected");
  return device;
}

/** Replaces a membership's permissions with these points and features, such as "invitations". */
export const grant = (manager, membership, ...granted) =>
  manager.put(`/memberships/${membership.id}/permissions`, { permissions: permissionsFor(...granted) });

export const permissionsFor = (...granted) =>
  granted.map((item) => (item.id ? { feature: "openAccess", accessPointId: item.id } : { feature: item }));

/** A condominium with one resident, who has no permission yet, and one point, whose device has never connected. */
export async function gatedSite(server, timezone?) {
  const [manager, resident] = await Promise.all([server.register("Marta"), server.register("Rui")]);
  const site = await createSite(manager, "condominium", timezone);
  const unit = await addUnit(manager, site, "1A");
  const membership = await moveIn(manager, unit, resident);
  const point = await addPoint(manager, site);
  return {
    manager,
    resident,
    site,
    unit,
    membership,
    point,
    points: async (reader = manager) => (await reader.get(`/sites/${site.id}/access-points`)).items,
    log: async () => (await manager.get(`/sites/${site.id}/access-events`)).items,
  };
}

/** The body of an invitation that opens the point at any time, unless `changes` narrow it. */
export const invitationTo = (point, changes = {}) => ({
  guestName: "Paula",
  kind: "visitor",
  startDate: "2020-01-01",
  endDate: "2099-12-31",
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  timeFrom: "00:00",
  timeTo: "24:00",
  accessPointIds: [point.id],
  ...changes,
});

/** Resolves to the result, or to the code of the refusal. */
export function press(socket, point) {
  socket.send({ type: "gate.open", accessPointId: point.id });
  return new Promise((resolve) => {
    socket.raw.on("message", function onMessage(data) {
      const { accessPointId, result, code } = JSON.parse(data.toString());
      if (accessPointId !== point.id) return;
      socket.raw.off("message", onMessage);
      resolve(result ?? code);
    });
  });
}
