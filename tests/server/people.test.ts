import { sql } from "drizzle-orm";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { rowsOf } from "@/server/platform/database/rows";
import { DAY, HOUR } from "@shared/durations";
import { startMailbox } from "../support/mailbox";
import { claimStatus, condominiumOf, inviteTo, listPath, namesOn, statusOf } from "../support/people";
import { addUnit, createSite, homeOf, moveIn } from "../support/scenes";
import { sharedServer, startTestServer } from "../support/test-server";

const mailbox = await startMailbox();
afterAll(() => mailbox.stop());
const server = sharedServer({ env: { SMTP_URL: mailbox.url } });

const placesOf = async (person) => (await person.get("/me")).memberships;
const fromNow = (ms) => new Date(server.clock.now().getTime() + ms);

async function bookedStay(guestEmail, nights = 1) {
  const desk = await server.register("Desk");
  const site = await createSite(desk, "hotel");
  const room = await addUnit(desk, site, "101", "room");
  const dates = { checkIn: fromNow(-HOUR), checkOut: fromNow(nights * DAY) };
  const booking = { roomUnitId: room.id, guestEmail, ...dates, accessPointIds: [] };
  return { desk, site, room, stay: await desk.post(`/sites/${site.id}/reservations`, booking) };
}

async function isStoredAnywhere(text) {
  const { db } = server.platform();
  const rows = await rowsOf(db, sql`select tablename from pg_tables where schemaname = 'public'`);
  for (const { tablename } of rows) {
    const hits = await rowsOf(db, sql`select from ${sql.identifier(tablename)} t where strpos(t::text, ${text}) > 0`);
    if (hits.length > 0) return tablename;
  }
  return false;
}

describe("claims", () => {
  test("an invitee's address grants nothing; the code does, however it is typed, and is not stored", async () => {
    const { unit, people } = await homeOf(server, "Ana");
    const { claimCode, claimUrl } = await inviteTo(people[0], unit, "recipient", " Ben@Example.com ");
    expect(claimCode).toMatch(/^\w{4}-\w{4}-\w{4}$/);
    expect(claimUrl.endsWith(`/c/${claimCode}`)).toBe(true);
    expect(await isStoredAnywhere(claimCode.replaceAll("-", ""))).toBe(false);
    expect(await placesOf(await server.register("Impostor", "ben@example.com"))).toEqual([]);

    const ben = await server.register("Ben");
    const code = ` ${claimCode.toLowerCase().replaceAll("-", " ").replaceAll("0", "o").replaceAll("1", "l")}`;
    expect(await ben.post("/claims/preview", { code })).toMatchObject({ invitedBy: "Ana", unit: { label: "House" } });
    expect(await ben.post("/claims", { code })).toMatchObject({ unitId: unit.id, role: "recipient", active: true });
    expect(await claimStatus(ben, { claimCode })).toBe(410);
  });

  test("one of those who race for a code gets it, and its maker cannot use it up by mistake", async () => {
    const { unit, people } = await homeOf(server, "Ana");
    const invite = await inviteTo(people[0], unit);
    expect(await claimStatus(people[0], invite)).toBe(409);
    const racers = await Promise.all(["Ben", "Caio", "Dana"].map((name) => server.register(name)));
    expect((await Promise.all(racers.map((racer) => claimStatus(racer, invite)))).sort()).toEqual([200, 410, 410]);
  });

  test("a code dies when it is replaced, renewed or withdrawn, and after 7 days", async () => {
    const { flat, marta, rui } = await condominiumOf(server);
    const ben = await server.register("Ben");
    const invitedId = async () => (await marta.get(listPath(flat))).invited[0]?.id;
    const first = await inviteTo(marta, flat, "resident", ben.email);
    const second = await inviteTo(marta, flat, "resident", ben.email);
    expect(await statusOf(rui, "POST", `/claims/${await invitedId()}/renew`)).toBe(403);
    const third = await marta.post(`/claims/${await invitedId()}/renew`);
    await marta.delete(`/claims/${await invitedId()}`);
    const fourth = await inviteTo(rui, flat);
    await server.clock.advance(7 * DAY - 1);
    expect(await statusOf(ben, "POST", "/claims/preview", { code: fourth.claimCode })).toBe(200);
    await server.clock.advance(1);

    for (const invite of [first, second, third, fourth]) expect(await claimStatus(ben, invite)).toBe(410);
    expect(await invitedId()).toBeUndefined();
  });

  test("a stay's code lasts until check-out, however long that is", async () => {
    const [long, short] = [await bookedStay("gil@example.com", 10), await bookedStay("gil@example.com", 1)];
    await server.clock.advance(DAY);
    const gil = await server.register("Gil");
    expect(await claimStatus(gil, short.stay)).toBe(410);
    await server.clock.advance(8 * DAY);
    expect(await claimStatus(gil, long.stay)).toBe(200);
  });

  test("ten wrong codes of either kind lock an account out, and nobody else", async () => {
    const strict = await startTestServer({ env: { RATE_LIMIT_FACTOR: "1" }, database: server.database });
    try {
      const { unit, people } = await homeOf(strict, "Ana");
      const invite = await inviteTo(people[0], unit);
      const ben = await strict.register("Ben");
      for (const path of Array(5).fill(["/claims", "/join-requests"]).flat()) {
        expect(await statusOf(ben, "POST", path, { code: "WRONG" })).toBe(410);
      }
      expect(await claimStatus(ben, invite)).toBe(429);
      expect(await claimStatus(await strict.register("Caio"), invite)).toBe(200);
    } finally {
      await strict.stop();
    }
  });
});

describe("mail", () => {
  test("an invite arrives with its link and code, and users' text stays out of the headers", async () => {
    const ana = await server.register("Ana");
    const site = await ana.post("/sites", { name: "Casa São João Bcc: x@example.com", type: "home", timezone: "UTC" });
    const invite = await inviteTo(ana, await addUnit(ana, site), "recipient", "mailed@example.com");
    await server.settled();
    expect(invite.mailed).toBe(true);
    const [mail] = mailbox.mailsTo("mailed@example.com");
    expect(mail.to).toHaveLength(1);
    expect(mail.headers).not.toMatch(/^Bcc/im);
    for (const part of ["Ana", "Casa São João", invite.claimUrl, invite.claimCode]) expect(mail.text).toContain(part);
  });

  test("invite mails stop at the limits of an address, an account and the server, and every link still works", async () => {
    const env = { SMTP_URL: mailbox.url, RATE_LIMIT_FACTOR: "1", INVITE_MAILS_PER_DAY: "8" };
    const strict = await startTestServer({ env, database: server.database });
    onTestFinished(strict.stop);
    async function imported(count) {
      const manager = await strict.register();
      const site = await createSite(manager, "condominium");
      const rows = Array.from({ length: count }, (_, index) => `${index},${crypto.randomUUID()}@example.com`);
      const { invited } = await manager.post(`/sites/${site.id}/units/import`, ["label,email", ...rows].join("\n"));
      await strict.settled();
      for (const { email, mailed } of invited) expect(mailbox.mailsTo(email)).toHaveLength(mailed ? 1 : 0);
      return { manager, site, invited, mailed: invited.filter(({ mailed }) => mailed).length };
    }

    const { unit, people } = await homeOf(strict, "Ana");
    const repeats = [];
    for (let round = 0; round < 6; round += 1) {
      repeats.push((await inviteTo(people[0], unit, "recipient", "again@example.com")).mailed);
    }
    expect(repeats).toEqual([true, true, true, true, true, false]);

    const { manager, site, invited, mailed } = await imported(30);
    expect([invited.length, mailed]).toEqual([30, 8]);
    expect(mailbox.mailsTo("again@example.com")).toHaveLength(5);
    const oneMore = await manager.post(`/sites/${site.id}/managers`, { email: "one.more@example.com" });
    expect(oneMore.mailed).toBe(false);
    for (const claim of [oneMore, invited.at(-1)]) expect(await claimStatus(await strict.register(), claim)).toBe(200);

    expect((await imported(5)).mailed).toBe(2 * 8 - 6 - 8);
  });

  test("a password reset link arrives, and works", async () => {
    const ana = await server.register("Ana");
    expect(await server.post("/auth/forgot-password", { email: ana.email })).toEqual({ mailed: true });
    await server.settled();
    const [, token] = /\/r\/([\w-]+)/.exec(mailbox.mailsTo(ana.email)[0].text);
    const signedIn = await server.post("/auth/reset-password", { token, password: "a new password" });
    expect(signedIn.user.id).toBe(ana.id);
  });
});

describe("joining", () => {
  test("a request shows the site's name and nothing else, until a manager approves many at once", async () => {
    const { site, flat, marta, rui } = await condominiumOf(server);
    const [ben, caio, dana] = await Promise.all(["Ben", "Caio", "Dana"].map((name) => server.register(name)));
    const code = `${site.joinCode.slice(0, 4)} ${site.joinCode.slice(4)}`.toLowerCase();
    expect(await ben.post("/join-requests/preview", { code })).toEqual({ siteName: site.name, asksForUnit: true });
    const unknown = await ben.request("POST", "/join-requests", { code, unitLabel: "9Z" });
    expect(unknown.body.error.fields).toHaveProperty("unitLabel");
    expect(await statusOf(rui, "POST", "/join-requests", { code, unitLabel: "1A" })).toBe(409);

    const requests = [];
    for (const person of [ben, ben, caio, dana]) {
      requests.push(await person.post("/join-requests", { code, unitLabel: " 1a " }));
    }
    expect(await ben.get("/me")).toMatchObject({
      memberships: [{ siteName: site.name, active: false }],
      standings: [],
    });
    for (const path of [listPath(flat), `/sites/${site.id}`, `/sites/${site.id}/units`, `/sites/${site.id}/calls`]) {
      expect(await statusOf(ben, "GET", path)).toBe(403);
    }
    expect((await marta.get(`/sites/${site.id}/join-requests`)).total).toBe(3);

    await marta.delete(`/memberships/${requests[3].id}`);
    const approval = [`/sites/${site.id}/join-requests/approve`, { membershipIds: requests.map(({ id }) => id) }];
    expect(await statusOf(rui, "POST", ...approval)).toBe(403);
    expect(await marta.post(...approval)).toEqual({ approved: 2, fullUnits: [] });
    expect(await namesOn(ben, flat)).toEqual(["Rui", "Nora", "Ben", "Caio"]);
    expect(await placesOf(dana)).toEqual([]);
  });

  test("a hotel's join code reaches its service units, never a room", async () => {
    const { desk, site } = await bookedStay("gil@example.com");
    await addUnit(desk, site, "Spa", "serviceUnit");
    const ben = await server.register("Ben");
    expect(await statusOf(ben, "POST", "/join-requests", { code: site.joinCode, unitLabel: "101" })).toBe(400);
    expect((await ben.post("/join-requests", { code: site.joinCode, unitLabel: "spa" })).role).toBe("recipient");
  });
});

describe("the list of people", () => {
  test("is paged in the order of the units, and searched without case or accents", async () => {
    const { site, flat, marta } = await condominiumOf(server);
    await marta.post(
      `/sites/${site.id}/units/import`,
      `label\n${Array.from({ length: 30 }, (_, n) => n + 2).join("\n")}`,
    );
    await server.platform().db.execute(sql`
      with added as (
        insert into users (email, display_name, password_hash, created_at)
        select units.id || '.' || n || '@example.com', 'Zoë ' || label, '', now()
        from units, generate_series(1, 3) n where site_id = ${site.id} and label <> '1A' returning id, email)
      insert into memberships (user_id, site_id, unit_id, role, active, since)
      select id, ${site.id}, split_part(email, '.', 1)::uuid, 'resident', true, now() from added`);
    const path = `/sites/${site.id}/people`;
    const first = await marta.get(path);
    const second = await marta.get(`${path}?cursor=${first.nextCursor}`);
    const all = [...first.items, ...second.items];

    expect(second.nextCursor).toBeNull();
    expect(new Set(all.map(({ id }) => id)).size).toBe(93);
    expect([...new Set(all.map(({ unit }) => unit?.label))].slice(0, 4)).toEqual([undefined, "1A", "2", "3"]);
    expect((await marta.get(`${path}?q=ZOE 17`)).items).toHaveLength(3);
    expect((await marta.get(`${path}?q=MA`)).items).toMatchObject([{ userId: marta.id }]);
    const inFlat = await marta.get(`${path}?unitId=${flat.id}`);
    expect(inFlat.items.map(({ displayName }) => displayName).sort()).toEqual(["Nora", "Rui"]);
    const foreign = await condominiumOf(server);
    expect((await marta.get(`${path}?unitId=${foreign.flat.id}`)).items).toEqual([]);
    expect((await marta.get(`${path}?q=%25`)).items).toEqual([]);
    expect(await statusOf(marta, "GET", `${path}?cursor=nonsense`)).toBe(400);
  });
});

describe("moving and leaving", () => {
  test("the last resident takes the unit's recipients, invites, invitations and QR code along", async () => {
    const { site, flat, marta, rui, nora, ruisPlace } = await condominiumOf(server);
    const gate = await marta.post(`/sites/${site.id}/access-points`, { name: "Gate", deviceId: "relay" });
    const always = {
      startDate: "2027-01-01",
      endDate: "2028-01-01",
      weekdays: [1],
      timeFrom: "00:00",
      timeTo: "24:00",
    };
    const details = { guestName: "Cleaner", kind: "employee", ...always, accessPointIds: [gate.id] };
    const invitation = await marta.post(`/units/${flat.id}/invitations`, details);
    const qrCode = await marta.post(`/sites/${site.id}/qr-codes`, { unitId: flat.id });
    const visitor = await server.visit(qrCode.token);
    const [byRui, forNextResident] = [await inviteTo(rui, flat), await inviteTo(marta, flat, "resident")];

    expect(await statusOf(nora, "DELETE", `/memberships/${ruisPlace.id}`)).toBe(403);
    await marta.delete(`/memberships/${ruisPlace.id}`);
    await visitor.closed;
    expect((await marta.get(listPath(flat))).items).toMatchObject([{ userId: marta.id, source: "standIn" }]);
    expect([await placesOf(rui), await placesOf(nora)]).toEqual([[], []]);
    for (const { token } of [qrCode, invitation]) expect(await statusOf(server, "GET", `/visit/${token}`)).toBe(410);
    expect(await claimStatus(nora, byRui)).toBe(410);
    expect(await claimStatus(nora, forNextResident)).toBe(200);
  });

  test("one of two residents leaves with only their own invites", async () => {
    const { site, flat, marta, rui } = await condominiumOf(server);
    const sara = await server.register("Sara");
    await moveIn(marta, flat, sara);
    await inviteTo(rui, flat);
    await inviteTo(sara, flat, "recipient", "kept@example.com");
    await rui.post(`/sites/${site.id}/leave`);
    expect(await sara.get(listPath(flat))).toMatchObject({
      items: [{ displayName: "Nora", position: 1 }, { displayName: "Sara" }],
      invited: [{ email: "kept@example.com" }],
    });
  });

  test("a member changes role, and moves to another unit of the same site", async () => {
    const { site, flat, marta, rui, nora, ruisPlace, norasPlace } = await condominiumOf(server);
    const nextDoor = await addUnit(marta, site, "1B");
    const elsewhere = await addUnit(marta, await createSite(marta));
    expect(await statusOf(nora, "PATCH", `/memberships/${norasPlace.id}`, { role: "resident" })).toBe(403);
    await marta.patch(`/memberships/${norasPlace.id}`, { role: "resident" });
    expect(await statusOf(marta, "PATCH", `/memberships/${ruisPlace.id}`, { unitId: elsewhere.id })).toBe(400);
    await marta.patch(`/memberships/${ruisPlace.id}`, { unitId: nextDoor.id });

    expect([await namesOn(nora, flat), await namesOn(rui, nextDoor)]).toEqual([["Nora"], ["Rui"]]);
    expect(await statusOf(rui, "GET", listPath(flat))).toBe(403);

    const desk = await addUnit(marta, site, "Concierge", "serviceUnit");
    expect(await marta.patch(`/memberships/${ruisPlace.id}`, { unitId: desk.id })).toMatchObject({ role: "recipient" });
  });

  test("of two managers who leave at once, one must stay", async () => {
    const { site, marta } = await condominiumOf(server);
    const otto = await server.register("Otto");
    await claimStatus(otto, await marta.post(`/sites/${site.id}/managers`, { email: otto.email }));
    const statuses = await Promise.all([marta, otto].map((one) => statusOf(one, "POST", `/sites/${site.id}/leave`)));
    expect(statuses.sort()).toEqual([204, 409]);
  });

  test("whoever hands a home over stays as a resident, without the invites that only a manager may make", async () => {
    const { site, unit, people } = await homeOf(server, "Ana", "Ben");
    const [ana, ben] = people;
    const stranger = await server.register("Caio");
    const asManager = await ana.post(`/sites/${site.id}/managers`, { email: stranger.email });
    expect(await statusOf(ana, "POST", `/sites/${site.id}/handover`, { userId: stranger.id })).toBe(404);
    await ana.post(`/sites/${site.id}/handover`, { userId: ben.id });

    expect(await placesOf(ana)).toMatchObject([{ role: "resident", unitId: unit.id }]);
    expect(await namesOn(ben, unit)).toEqual(["Ana", "Ben"]);
    expect(await claimStatus(stranger, asManager)).toBe(410);
    await ben.put(`/sites/${site.id}/managers/${ana.id}`);
    expect(await statusOf(ana, "GET", `/sites/${site.id}/people`)).toBe(200);
  });
});

describe("deleting an account", () => {
  test("closes orders up, ends sockets and tokens, and leaves no name or address behind", async () => {
    const { site, unit, people } = await homeOf(server, "Ana", "Ben");
    const [ana, ben] = people;
    const leaver = await server.register("Quintino Vasconcelos");
    await moveIn(ana, unit, leaver);
    await ana.put(`${listPath(unit)}/order`, { userIds: [leaver.id, ana.id, ben.id] });
    await ana.post(`/sites/${site.id}/managers`, { email: leaver.email });
    const { desk, site: hotel, room, stay } = await bookedStay(leaver.email);
    await claimStatus(leaver, stay);
    const spa = await addUnit(desk, hotel, "Spa", "serviceUnit");
    const [phone, deskPhone] = await Promise.all([leaver.connect(), desk.connect()]);
    phone.send({ type: "call.start", unitId: spa.id, requestId: crypto.randomUUID() });
    await deskPhone.next("call.ring");

    await leaver.delete("/me");
    await phone.closed;
    await deskPhone.next("call.cancelled");
    await server.settled();
    expect(await statusOf(leaver, "GET", "/me")).toBe(401);
    expect((await ana.get(listPath(unit))).items).toMatchObject([{ userId: ana.id, position: 1 }, { position: 2 }]);
    expect(await namesOn(desk, room)).toEqual(["Desk"]);
    expect([await isStoredAnywhere(leaver.email), await isStoredAnywhere("Quintino")]).toEqual([false, false]);
  });

  test("is refused whole to the last manager of a site with members; one who is alone takes the site", async () => {
    const { site, marta, rui } = await condominiumOf(server);
    const cabin = await createSite(marta);
    await addUnit(marta, cabin);
    const qrCode = await marta.post(`/sites/${cabin.id}/qr-codes`, {});
    const visitor = await server.visit(qrCode.token);
    const refused = await marta.request("DELETE", "/me");
    expect(refused).toMatchObject({ status: 409, body: { error: { message: expect.stringContaining(site.name) } } });
    expect(await placesOf(marta)).toHaveLength(2);

    await marta.put(`/sites/${site.id}/managers/${rui.id}`);
    await marta.delete("/me");
    await visitor.closed;
    expect(await isStoredAnywhere(cabin.id)).toBe(false);
    expect((await rui.get(`/sites/${site.id}/people`)).items).toHaveLength(3);
  });
});
