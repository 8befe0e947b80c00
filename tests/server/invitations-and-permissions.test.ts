import { describe, expect, it } from "vitest";
import { setSubscription } from "@/server/subscriptions";
import { DAY, HOUR, MINUTE } from "@shared/durations";
import { dial } from "../support/calls";
import { addPoint, gatedSite, grant, invitationTo, permissionsFor, plugIn, press } from "../support/gates";
import { addUnit, createSite, moveIn } from "../support/scenes";
import { sharedServer } from "../support/test-server";

const server = sharedServer();

const OFFICE_HOURS = { weekdays: [1, 2, 3, 4, 5], timeFrom: "09:00", timeTo: "17:00" };
const DEAD_LINK = { status: 410, body: { error: { message: "This link is no longer valid" } } };

/** A resident's invitation to a point whose device is connected. */
async function invited(changes = {}, timezone = "Asia/Tokyo") {
  const scene = await gatedSite(server, timezone);
  const { manager, resident, membership, unit, point } = scene;
  await grant(manager, membership, point, "invitations");
  const invitation = await resident.post(`/units/${unit.id}/invitations`, invitationTo(point, changes));
  return {
    ...scene,
    invitation,
    device: await plugIn(server, point),
    read: () => server.request("GET", `/visit/${invitation.token}`),
    open: ({ id } = point) => server.request("POST", `/visit/${invitation.token}/open`, { accessPointId: id }),
  };
}

/** The instant at which next Monday begins in Tokyo. */
function nextMonday() {
  const aMonday = Date.parse("2027-03-01T00:00+09:00");
  return aMonday + Math.ceil((server.clock.now() - aMonday + 1) / (7 * DAY)) * 7 * DAY;
}

describe("permissions", () => {
  it("start closed, are replaced as a whole set, and reach an open app at once", async () => {
    const { manager, resident, membership, site, point, points } = await gatedSite(server);
    const garage = await addPoint(manager, site, "Garage");
    await plugIn(server, point);
    await server.settled();
    const socket = await resident.connect();

    await grant(manager, membership, point, point, "alerts");
    await socket.next("changed", { topics: "me" });
    expect(await press(socket, point)).toBe("ok");
    await grant(manager, membership, garage);
    expect(await press(socket, point)).toBe("forbidden");
    expect(await points(resident)).toMatchObject([{ name: "Garage" }]);
    expect((await resident.get("/me")).standings[0].grants).toEqual([]);
  });

  it("granted to all residents hold for later ones, and not for recipients", async () => {
    const { manager, site, unit, point, points } = await gatedSite(server);
    await manager.put(`/sites/${site.id}/resident-permissions`, { permissions: permissionsFor(point) });
    const [newcomer, cleaner] = await Promise.all([server.register(), server.register()]);
    await moveIn(manager, unit, newcomer);
    await moveIn(manager, unit, cleaner, "recipient");
    expect(await points(newcomer)).toHaveLength(1);
    expect(await points(cleaner)).toEqual([]);
  });

  it("refuse a bad set, and keep the old one", async () => {
    const { manager, membership, site, point } = await gatedSite(server);
    const foreign = await addPoint(manager, await createSite(manager));
    await grant(manager, membership, point);
    const alertsAtAPoint = [{ feature: "alerts", accessPointId: point.id }];
    for (const permissions of [
      ...[foreign, "manage", "openAccess", "fly"].map((bad) => permissionsFor(bad)),
      alertsAtAPoint,
    ]) {
      const reply = await manager.request("PUT", `/memberships/${membership.id}/permissions`, { permissions });
      expect([reply.status, Object.keys(reply.body.error.fields)]).toEqual([400, ["permissions"]]);
    }
    const search = async (text) => (await manager.get(`/sites/${site.id}/permissions?q=${text}`)).items;
    expect(await search("rui")).toMatchObject([{ displayName: "Rui", permissions: permissionsFor(point) }]);
    expect(await search("%25")).toEqual([]);
  });

  it("of a guest hold only during the stay, and end with its cancellation", async () => {
    const [desk, guest] = await Promise.all([server.register(), server.register()]);
    const hotel = await createSite(desk, "hotel");
    const room = await addUnit(desk, hotel, "101", "room");
    const [door, kitchen] = [await addPoint(desk, hotel, "Lobby"), await addPoint(desk, hotel, "Kitchen")];
    const device = await plugIn(server, door);
    const inHours = (hours) => new Date(server.clock.now().getTime() + hours * HOUR).toISOString();
    async function book(checkIn, checkOut) {
      const stay = { roomUnitId: room.id, guestEmail: guest.email, checkIn, checkOut, accessPointIds: [door.id] };
      const { id, claimCode } = await desk.post(`/sites/${hotel.id}/reservations`, stay);
      await guest.post("/claims", { code: claimCode });
      return id;
    }
    await book(inHours(1), inHours(2));
    const socket = await guest.connect();

    const results = [];
    for (const step of [HOUR - 1, 1, HOUR - 1, 1]) {
      await server.clock.advance(step);
      results.push(await press(socket, door));
    }
    expect(results).toEqual(["forbidden", "ok", "ok", "forbidden"]);

    const second = await book(inHours(0), inHours(1));
    expect([await press(socket, door), await press(socket, kitchen)]).toEqual(["ok", "forbidden"]);
    await desk.post(`/reservations/${second}/cancel`);
    expect(await press(socket, door)).toBe("forbidden");
    expect(device.commands).toBe(3);
  });
});

describe("making an invitation", () => {
  it("names the field that is wrong, and stores nothing", async () => {
    const { manager, resident, membership, site, unit, point } = await gatedSite(server);
    const create = (changes?) =>
      resident.request("POST", `/units/${unit.id}/invitations`, invitationTo(point, changes));
    await grant(manager, membership, point);
    expect((await create()).status).toBe(403);

    await grant(manager, membership, point, "invitations");
    const notHeld = await addPoint(manager, site, "Garage");
    const foreign = await addPoint(resident, await createSite(resident));
    for (const changes of [
      { endDate: "2019-12-31" },
      { endDate: "2027-02-30" },
      { timeTo: "06:00", timeFrom: "22:00" },
      { timeTo: "09:00", timeFrom: "09:00" },
      { timeTo: "24:01" },
      { weekdays: [] },
      { weekdays: [0] },
      { guestName: " " },
      { accessPointIds: [] },
      { accessPointIds: [point.id, notHeld.id] },
      { accessPointIds: [foreign.id] },
    ]) {
      const { status, body } = await create(changes);
      expect([status, Object.keys(body.error.fields)]).toEqual([400, Object.keys(changes).slice(0, 1)]);
    }
    const { body } = await create({ kind: undefined, endDate: "2019-12-31" });
    expect(Object.keys(body.error.fields)).toEqual(["kind", "endDate"]);
    expect((await manager.get(`/sites/${site.id}/invitations`)).items).toEqual([]);
  });

  it("gives the link to its creator alone, and lists it to those who may revoke it", async () => {
    const { manager, resident, site, unit, invitation } = await invited();
    const [partner, cleaner, neighbour] = await Promise.all([1, 2, 3].map(() => server.register()));
    await moveIn(manager, unit, partner);
    await moveIn(manager, unit, cleaner, "recipient");
    await moveIn(manager, await addUnit(manager, site, "1B"), neighbour);
    const listedTo = async (reader) => (await reader.get(`/sites/${site.id}/invitations`)).items;

    expect(invitation).toMatchObject({ state: "active", url: expect.stringMatching(/\/i\/[\w-]{32}$/) });
    expect(await listedTo(resident)).toEqual([invitation]);
    for (const other of [manager, partner])
      expect(await listedTo(other)).toEqual([{ ...invitation, token: null, url: null }]);
    for (const other of [cleaner, neighbour]) expect(await listedTo(other)).toEqual([]);
  });
});

describe("editing an invitation", () => {
  it("keeps its link, which follows at once, on an open page too", async () => {
    const { manager, resident, membership, site, unit, point, invitation, read, open } = await invited();
    const garage = await addPoint(manager, site, "Garage");
    await grant(manager, membership, point, garage, "invitations");
    const [page, phone] = await Promise.all([server.visit(invitation.token), resident.connect()]);

    const terms = invitationTo(garage, { guestName: "Paula Dias" });
    expect(await resident.put(`/invitations/${invitation.id}`, terms)).toEqual({ ...invitation, ...terms });
    await page.next("changed");
    expect((await read()).body.accessPoints).toMatchObject([{ name: "Garage" }]);
    expect((await open(point)).status).toBe(403);
    await dial(page, unit);
    expect((await phone.next("call.ring")).caller.label).toBe("Paula Dias");
  });

  it("checks every rule again, and changes nothing when one fails", async () => {
    const { manager, resident, membership, site, point, invitation } = await invited();
    const edit = (changes?) => resident.request("PUT", `/invitations/${invitation.id}`, invitationTo(point, changes));
    const notHeld = await addPoint(manager, site, "Garage");
    for (const changes of [{ endDate: "2019-12-31" }, { weekdays: [] }, { accessPointIds: [point.id, notHeld.id] }]) {
      const { status, body } = await edit(changes);
      expect([status, Object.keys(body.error.fields)]).toEqual([400, Object.keys(changes)]);
    }
    await setSubscription(server.platform(), site.id, { plan: "plus", renewsAt: new Date(0) });
    expect((await edit({ guestName: "Unpaid" })).status).toBe(402);
    await grant(manager, membership, point);
    expect((await edit({ guestName: "Not allowed" })).status).toBe(403);
    expect(await resident.get(`/invitations/${invitation.id}`)).toEqual(invitation);
  });

  it.each(["revoked", "expired"])("never brings back one that is %s", async (state) => {
    const { resident, point, invitation, read } = await invited();
    const path = `/invitations/${invitation.id}`;
    const page = await server.visit(invitation.token);
    if (state === "revoked") await resident.post(`${path}/revoke`);
    else await resident.put(path, invitationTo(point, { endDate: "2020-01-02" }));
    await page.closed;
    expect((await resident.request("PUT", path, invitationTo(point))).status).toBe(409);
    expect([(await resident.get(path)).state, await read()]).toMatchObject([state, DEAD_LINK]);
  });
});

describe("an invitation's link", () => {
  it("opens nothing when fetched, opens only its own points when pressed, and survives a restart", async () => {
    const { manager, membership, site, point, invitation, device, read, open, log } = await invited();
    const garage = await addPoint(manager, site, "Garage");
    await grant(manager, membership, point, garage, "invitations");
    await fetch(`${server.url}/i/${invitation.token}`);
    expect((await read()).body).toMatchObject({
      units: [{ label: "1A" }],
      accessPoints: [{ id: point.id, name: "Front gate", online: true }],
      invitation: { guestName: "Paula", opensNow: true, opensNextAt: null },
    });
    expect([device.commands, await log(), (await manager.get(`/sites/${site.id}/calls`)).items]).toEqual([0, [], []]);

    await server.restart();
    device.stop();
    await plugIn(server, point);
    expect((await open(garage)).status).toBe(403);
    await server.clock.advance(1);
    expect((await open()).body).toEqual({ result: "ok" });
    const by = { actor: invitation.id, actorName: "Paula", means: "invitation" };
    expect(await log()).toMatchObject([
      { ...by, result: "ok" },
      { ...by, result: "refused" },
    ]);
  });

  it("is refused at 17:00 though it was loaded at 16:59, and says when it next works", async () => {
    const monday = nextMonday();
    const { device, read, open } = await invited(OFFICE_HOURS);
    await server.clock.set(monday + 4 * DAY + 17 * HOUR - MINUTE);
    expect((await read()).body.invitation.opensNow).toBe(true);
    await server.clock.advance(MINUTE);
    expect((await open()).status).toBe(403);

    const opensNextAt = new Date(monday + 7 * DAY + 9 * HOUR).toISOString();
    expect((await read()).body.invitation).toMatchObject({ opensNow: false, opensNextAt });
    await server.clock.set(opensNextAt);
    expect((await open()).body).toEqual({ result: "ok" });
    expect(device.commands).toBe(1);
  });

  it("follows site time on the day the clocks change, and dies after its last day", async () => {
    await server.clock.set("2031-03-29T12:00Z");
    const thatSunday = { ...OFFICE_HOURS, weekdays: [7], startDate: "2031-03-30", endDate: "2031-03-30" };
    const { resident, site, read, open } = await invited(thatSunday, "Europe/Lisbon");
    const statuses = [];
    for (const time of ["07:59", "08:00", "15:59", "16:00", "22:59", "23:00"]) {
      await server.clock.set(`2031-03-30T${time}Z`);
      statuses.push((await open()).status);
    }
    expect(statuses).toEqual([403, 200, 200, 403, 403, 410]);
    expect(await read()).toMatchObject(DEAD_LINK);
    expect((await resident.get(`/sites/${site.id}/invitations`)).items).toMatchObject([{ state: "expired" }]);
    expect((await resident.get(`/sites/${site.id}/invitations?state=active`)).items).toEqual([]);
  });

  it("dies when revoked, on an open page too", async () => {
    const { resident, invitation, device, read, open } = await invited();
    const page = await server.visit(invitation.token);
    expect((await resident.post(`/invitations/${invitation.id}/revoke`)).state).toBe("revoked");
    await page.next("error", { code: "link_invalid" });
    await page.closed;
    expect([await read(), await open()]).toMatchObject([DEAD_LINK, DEAD_LINK]);
    expect(device.commands).toBe(0);
  });

  it("opens nothing once its creator loses either permission, or moves out", async () => {
    const { manager, membership, point, invitation, device, read, open } = await invited();
    for (const kept of [point, "invitations"]) {
      await grant(manager, membership, kept);
      expect((await open()).status).toBe(403);
      expect((await read()).body).toMatchObject({
        accessPoints: [],
        invitation: { opensNow: false, opensNextAt: null },
      });
    }
    await grant(manager, membership, point, "invitations");
    const page = await server.visit(invitation.token);
    await manager.delete(`/memberships/${membership.id}`);
    await page.closed;
    expect(await open()).toMatchObject(DEAD_LINK);
    expect(device.commands).toBe(0);
  });

  it("opens nothing once the subscription has expired, and can still be revoked", async () => {
    const { manager, resident, site, point, invitation, device, open, log } = await invited();
    await setSubscription(server.platform(), site.id, {
      plan: "basic",
      renewsAt: new Date(server.clock.now() - 7 * DAY),
    });
    expect((await open()).status).toBe(402);
    expect(await press(await resident.connect(), point)).toBe("upgrade_required");
    expect((await manager.request("POST", `/access-points/${point.id}/test`)).status).toBe(402);
    expect((await log()).map(({ result }) => result)).toEqual(["refused", "refused", "refused"]);
    expect(device.commands).toBe(0);
    await resident.post(`/invitations/${invitation.id}/revoke`);
  });
});
