import type { Standing } from "@shared/access/standing";
import { qrCodesApi } from "@shared/qr-codes/api";
import { unitsApi, type Unit } from "@shared/units/api";
import { request } from "../api/request";
import { sheetsHtml, signCard, slipCard, type PrintedCard } from "./printed-pages";

export type SheetKind = "codes" | "slips";

interface Order {
  site: Standing["site"];
  sheet: SheetKind;
  search: string;
  /** Where the run before this one stopped. */
  cursor?: string;
}

/** A phone's print sheet struggles with many more than 100 pages. */
const RUN_SIZE = 600;

async function cardsFor({ site, sheet }: Order, units: Unit[]) {
  const parts = { params: { id: site.id }, body: { unitIds: units.map(({ id }) => id) } };
  if (sheet === "slips") return (await request(unitsApi.slips, parts)).items.map((slip) => slipCard(site.name, slip));
  const { items: codes } = await request(qrCodesApi.forPrinting, parts);
  return units.flatMap(({ id, label }) =>
    codes.filter(({ unitId }) => unitId === id).map(({ url }) => signCard(site.name, url, label)),
  );
}

/** Makes the codes or slips of the next units in the list, and lays them out for printing. */
export async function preparePrintRun(order: Order, onProgress: (count: number) => void) {
  const { site, sheet, search } = order;
  const cards: PrintedCard[] = [];
  let { cursor } = order;
  do {
    onProgress(cards.length);
    const page = await request(unitsApi.list, { params: { id: site.id }, query: { q: search, cursor } });
    const units = page.items.filter(
      ({ kind, standInOnly }) => sheet === "codes" || (kind === "residence" && standInOnly),
    );
    if (units.length > 0) cards.push(...(await cardsFor(order, units)));
    cursor = page.nextCursor ?? undefined;
  } while (cursor && cards.length < RUN_SIZE);
  onProgress(cards.length);
  return { cards, html: await sheetsHtml(cards), nextCursor: cursor };
}
