import { sql } from "drizzle-orm";
import { listTables } from "@/server/platform/database/backup";
import { rowsOf } from "@/server/platform/database/rows";
import { dial, pickUp } from "./calls";
import { addPoint, grant, invitationTo, press } from "./gates";
import { addUnit, createSite, moveIn } from "./scenes";

export const MANAGER_EMAIL = "marta@example.com";

/** Leaves a little of everything on a server: people, units, calls, gates, invitations, stays and alerts. */
export async function liveIn(server) {
  const manager = await server.register("Marta", MANAGER_EMAIL);
  const resident = await server.register(`Zoë "O'Neill" \\ 王\u2028明`, "zoe@example.com");
  const site = await createSite(manager, "condominium");
  const unit = await addUnit(manager, site, "1A");
  const membership = await moveIn(manager, unit, resident);
  const point = await addPoint(manager, site);
  await grant(manager, membership, point, "invitations");
  await resident.post(`/units/${unit.id}/invitations`, invitationTo(point));
  await manager.post(`/sites/${site.id}/alerts`, { scope: "site", title: "Water", body: "Off at nine.\nBack at ten." });

  const hotel = await createSite(manager, "hotel");
  await manager.post(`/sites/${hotel.id}/reservations`, {
    roomUnitId: (await addUnit(manager, hotel, "101", "room")).id,
    guestEmail: "guest@example.com",
    checkIn: "2099-01-01T15:00:00Z",
    checkOut: "2099-01-03T11:00:00Z",
    accessPointIds: [],
  });

  const qrCode = await manager.post(`/sites/${site.id}/qr-codes`, { unitId: unit.id });
  const [phone, visitor] = await Promise.all([resident.connect(), server.visit(qrCode.token)]);
  const { callId } = await dial(visitor, unit, { callerName: "Courier" });
  await pickUp(phone);
  await press(phone, point);
  phone.send({ type: "call.end", callId });
  await visitor.next("call.state", { state: "ended" });
  await Promise.all([phone.close(), visitor.close()]);
}

// These follow the sockets and the servers that are running, and change by themselves.
const FLEETING_TABLES = ["presences", "servers"];

/** Every lasting row, by table, read without the backup's own code. */
export async function contentsOf(db) {
  const contents = {};
  for (const { table } of await listTables(db)) {
    if (FLEETING_TABLES.includes(table)) continue;
    const rows = await rowsOf(db, sql`select * from ${sql.identifier(table)}`);
    contents[table] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return contents;
}
