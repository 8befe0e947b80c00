import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { MINUTE } from "@shared/durations";
import { storeStaged } from "@/server/units/staging";
import { insertUnits } from "@/server/units/store";
import { addUnit, createSite } from "../support/scenes";
import { sharedServer } from "../support/test-server";
import { allLabels, flatsFile } from "../support/units";

const server = sharedServer();
let manager;

async function emptySite(type = "condominium") {
  manager ??= await server.register("Mara");
  const site = await createSite(manager, type);
  return {
    site,
    upload: (file, path = "import") => manager.request("POST", `/sites/${site.id}/units/${path}`, file),
    labels: () => allLabels(manager, site),
  };
}

describe("a file", () => {
  test.each([
    ["commas, quotes and CRLF", 'label,owner\r\n"1, left",Ana\r\nD’Ávila,Ben\r\n'],
    ["semicolons, a BOM and capitals", "\ufeffOwner; LABEL \nAna;1, left\nBen;D’Ávila"],
    ["title rows and blank rows", "Oak Court, 2027;\n;\nlabel;kind\n1, left;\n;\n\nD’Ávila;Residence\n;\n"],
    ["one column, with a comma in it", "Label\n1, left\nD’Ávila\n"],
    ["a code fence around it", "```csv\nlabel\n1, left\nD’Ávila\n```\n"],
    ["tabs in UTF-16", Buffer.from("\ufefflabel\tnote\r\n1, left\t\r\nD’Ávila\tx", "utf16le")],
    ["Windows-1252", Buffer.from("label;note\r\n1, left;\r\nD\x92\xc1vila;", "latin1")],
    ["a repeated label", "label|note\n1, left|\nD’Ávila|\n1,  LEFT|"],
  ])("is read with %s", async (_, file) => {
    const { upload, labels } = await emptySite();
    expect(await upload(file)).toEqual({ status: 200, body: { created: 2, unchanged: 0 } });
    expect(await labels()).toEqual(["1, left", "D’Ávila"]);
  });

  test.each([
    ["no label", "label,email\n1A,\n,ana@example.com", "line 3"],
    ["a long label", `Title\n\nlabel\n1A\n${"x".repeat(61)}`, "line 5"],
    ["an unknown kind", "label,kind\n1A,\n1B,garage", "line 3"],
    ["a room outside a hotel", "label,kind\n1A,\n1B,room", "line 3"],
    ["two kinds for one label", "label,kind\n1A,residence\n1a,service", "line 3"],
    ["a bad address", "label,email\n1A,\n\n1B,ana", "line 4"],
    ["a row of totals", "label,area\n1A,80\nTotal,80", "line 3"],
    ["an unclosed quote", 'label,note\n1A,\n"1B,\n1C,', "line 3"],
  ])("with %s is refused by line, and nothing is stored", async (_, file, line) => {
    const { upload, labels } = await emptySite();
    const { status, body } = await upload(file);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [line]]);
    expect(body.error.message).toContain(line);
    expect(await labels()).toEqual([]);
  });

  test.each([
    ["is empty", "", 400],
    ["has no label column", "name\n1A", 400],
    ["is not text", Buffer.from([0x50, 0x4b, 3, 4, 0, 0xff, 0xfe, 0]), 400],
    ["is over 2 MB", "label\n".padEnd(2 ** 21 + 1, "x"), 413],
  ])("that %s is refused", async (_, file, status) => {
    expect((await (await emptySite()).upload(file)).status).toBe(status);
  });
});

test("a hotel gets rooms, unless the kind says otherwise, and nobody moves into one", async () => {
  const { site, upload } = await emptySite("hotel");
  expect((await upload("label,email\n101,ana@example.com")).status).toBe(400);
  await upload("label,kind\n101,\nSpa,Service unit");
  expect((await manager.get(`/sites/${site.id}/units`)).items).toMatchObject([
    { label: "Spa", kind: "serviceUnit", standInOnly: false },
    { label: "101", kind: "room" },
  ]);
});

test("a preview stores nothing; importing invites each address, and a second time changes nothing", async () => {
  const { site, upload, labels } = await emptySite();
  const present = await addUnit(manager, site, "1A");
  const file = "label,email\n1a,Ana@Example.com\n1A,ben@example.com\n1B,cai@example.com";
  expect((await upload(file, "import/preview")).body).toMatchObject({ created: 1, unchanged: 1, emails: 3 });
  expect(await labels()).toEqual(["1A"]);
  const { body } = await upload(file);
  expect(body).toMatchObject({
    created: 1,
    unchanged: 1,
    invited: [{ label: "1B", email: "cai@example.com" }, {}, {}],
  });
  const cai = await server.register("Cai", "cai@example.com");
  expect(await cai.post("/claims", { code: body.invited[0].claimCode })).toMatchObject({ role: "resident" });
  const { invited } = await manager.get(`/units/${present.id}/recipients`);
  expect(invited.map(({ email }) => email).sort()).toEqual(["ana@example.com", "ben@example.com"]);
  expect((await upload(file)).body).toEqual({ created: 0, unchanged: 2 });
  expect((await manager.get(`/units/${present.id}/recipients`)).invited).toEqual(invited);
});

test("a printed slip lets a resident in, and dies when the unit's next slip is made", async () => {
  const { site } = await emptySite();
  const [unit, resident] = [await addUnit(manager, site, "1A"), await server.register()];
  const printSlip = async () => (await manager.post(`/sites/${site.id}/units/slips`, { unitIds: [unit.id] })).items[0];
  const [lost, fresh] = [await printSlip(), await printSlip()];
  expect((await resident.request("POST", "/claims", { code: lost.claimCode })).status).toBe(410);
  expect(await resident.post("/claims", { code: fresh.claimCode })).toMatchObject({
    unitId: unit.id,
    role: "resident",
  });
});

test("requests that race for the last places leave a site at 10,000 units", async () => {
  const { site, upload } = await emptySite();
  await server.database.db.execute(sql`
    insert into units (site_id, label, kind, label_key, search_key, sort_key, created_at)
    select ${site.id}, n, 'residence', n, n, '1' || n, now() from generate_series(1, 9998) n`);
  const add = (label) => manager.request("POST", `/sites/${site.id}/units`, { label });
  const replies = await Promise.all([upload(flatsFile(1)), add("A"), add("B"), add("C")]);
  expect(replies.filter(({ status }) => status < 400)).toHaveLength(2);
  expect((await upload(flatsFile(2, "Shop"))).body.error).toEqual({
    code: "limit_reached",
    message: "A site can have at most 10,000 units",
  });
});

describe("an import that stops halfway", () => {
  /** Stores 50 units, and then waits before the second batch for as long as `halfway` takes. */
  async function stage(site, halfway) {
    const items = Array.from({ length: 150 }, (_, index) => ({ label: `Flat ${index + 1}`, kind: "residence" }));
    const platform = server.platform();
    let batches = 0;
    const db = Object.create(platform.db);
    db.transaction = async (work) => {
      if (batches++ === 1) await halfway();
      return platform.db.transaction(work);
    };
    const origin = { site, makerId: manager.id, createdAt: server.clock.now() };
    return storeStaged({ ...platform, db }, site.id, items, (tx, batch, importId) =>
      insertUnits(tx, { ...origin, importId }, batch),
    );
  }

  test("shows progress but no unit, keeps out a second import, and leaves nothing when it fails", async () => {
    const { site, upload, labels } = await emptySite();
    const failing = stage(site, async () => {
      expect(await manager.get(`/sites/${site.id}/units/import`)).toEqual({ done: 50, total: 150 });
      expect(await labels()).toEqual([]);
      expect((await upload(flatsFile(1, "Shop"))).status).toBe(409);
      throw new Error("The disk is full");
    });
    await expect(failing).rejects.toThrow("The disk is full");
    expect((await upload(flatsFile(150))).body).toEqual({ created: 150, unchanged: 0 });
  });

  test("is cleared away once it has been silent for a minute, and cannot go on", async () => {
    const { site, upload, labels } = await emptySite();
    const stalled = stage(site, async () => {
      await server.clock.advance(MINUTE);
      expect((await upload(flatsFile(2))).body).toEqual({ created: 2, unchanged: 0 });
    });
    await expect(stalled).rejects.toThrow("interrupted");
    expect(await labels()).toEqual(["Flat 1", "Flat 2"]);
  });
});
