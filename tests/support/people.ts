import { addUnit, createSite, moveIn } from "./scenes";

export const listPath = (unit) => `/units/${unit.id}/recipients`;

export const namesOn = async (viewer, unit) =>
  (await viewer.get(listPath(unit))).items.map(({ displayName }) => displayName);

export const inviteTo = (inviter, unit, role = "recipient", email = `${crypto.randomUUID()}@example.com`) =>
  inviter.post(listPath(unit), { email, role });

export const statusOf = async (person, method, path, body?) => (await person.request(method, path, body)).status;

export const claimStatus = (person, { claimCode }) => statusOf(person, "POST", "/claims", { code: claimCode });

/** A condominium managed by Marta, whose flat 1A has Rui as its resident and Nora as a recipient. */
export async function condominiumOf(server) {
  const [marta, rui, nora] = await Promise.all(["Marta", "Rui", "Nora"].map((name) => server.register(name)));
  const site = await createSite(marta, "condominium");
  const flat = await addUnit(marta, site, "1A");
  const ruisPlace = await moveIn(marta, flat, rui);
  const norasPlace = await moveIn(rui, flat, nora, "recipient");
  return { site, flat, marta, rui, nora, ruisPlace, norasPlace };
}
