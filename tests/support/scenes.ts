export const createSite = (manager, type = "home", timezone = "Europe/Lisbon") =>
  manager.post("/sites", { name: `Test ${type}`, type, timezone });

export const addUnit = (manager, site, label = "House", kind = "residence") =>
  manager.post(`/sites/${site.id}/units`, { label, kind });

/** Invites the person to the unit and has them claim the place. Gives their membership. */
export async function moveIn(inviter, unit, person, role = "resident") {
  const { claimCode } = await inviter.post(`/units/${unit.id}/recipients`, { email: person.email, role });
  return person.post("/claims", { code: claimCode });
}

/** A home with one unit and its QR code. The first person manages it; all ring, in the order named. */
export async function homeOf(server, ...names) {
  const people = await Promise.all(names.map((name) => server.register(name)));
  const [manager, ...others] = people;
  const site = await createSite(manager);
  const unit = await addUnit(manager, site);
  for (const person of others) await moveIn(manager, unit, person, "recipient");
  const qrCode = await manager.post(`/sites/${site.id}/qr-codes`, { unitId: unit.id });
  return { site, unit, qrCode, people };
}
