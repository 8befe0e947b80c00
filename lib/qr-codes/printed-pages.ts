import escapeHtml from "escape-html";
import { toString as drawCode } from "qrcode";
import type { Slip } from "@shared/units/api";
import { i18n } from "../i18n";

/** What is printed around one QR code. */
export interface PrintedCard {
  url: string;
  title: string;
  subtitle?: string;
  call: string;
  how: string;
  code?: string;
}

export const signCard = (siteName: string, url: string, unitLabel?: string): PrintedCard => ({
  url,
  title: unitLabel ?? siteName,
  subtitle: unitLabel && siteName,
  call: i18n.t("qrCodes:sign.call"),
  how: i18n.t("qrCodes:sign.how"),
});

export const slipCard = (
  siteName: string,
  { label, claimUrl, claimCode, email }: Slip & { email?: string },
): PrintedCard => ({
  url: claimUrl,
  title: label,
  subtitle: email ? `${siteName} · ${email}` : siteName,
  call: i18n.t("qrCodes:slip.call"),
  how: i18n.t("qrCodes:slip.how"),
  code: claimCode,
});

const CARDS_PER_PAGE = 6;

// Sized to fit both A4 and Letter.
const STYLE = `
  @page { margin: 10mm; }
  body { margin: 0; font-family: system-ui, sans-serif; text-align: center; overflow-wrap: anywhere; }
  h1, p { margin: 0; }
  section + section { break-before: page; }
  article { display: flex; flex-direction: column; align-items: center; justify-content: center; box-sizing: border-box; }
  article > * { flex: none; }
  article > svg { flex: 0 1 auto; min-height: 0; }
  code { font-size: 1.4em; font-weight: 700; letter-spacing: 0.05em; }
  .sign article { height: 240mm; gap: 4mm; font-size: 18pt; }
  .sign svg { height: 135mm; }
  .sign strong { font-size: 40pt; }
  .sheet { display: grid; grid-template-columns: 1fr 1fr; }
  .sheet article { height: 82mm; gap: 1mm; padding: 3mm; border: 0.2mm dashed; font-size: 9pt; }
  .sheet h1 { font-size: 14pt; }
  .sheet svg { height: 48mm; }
  .sheet strong { font-size: 12pt; }`;

const element = (name: string, text?: string) => (text ? `<${name}>${escapeHtml(text)}</${name}>` : "");

async function cardHtml({ url, title, subtitle, call, how, code }: PrintedCard) {
  const picture = await drawCode(url, { type: "svg" });
  const parts = [
    element("h1", title),
    element("p", subtitle),
    picture,
    element("strong", call),
    element("p", how),
    element("code", code),
  ];
  return `<article>${parts.join("")}</article>`;
}

const documentOf = (body: string) => `<!doctype html><meta charset="utf-8"><style>${STYLE}</style>${body}`;

export const signHtml = async (card: PrintedCard) =>
  documentOf(`<section class="sign">${await cardHtml(card)}</section>`);

export async function sheetsHtml(cards: PrintedCard[]) {
  let pages = "";
  for (let start = 0; start < cards.length; start += CARDS_PER_PAGE) {
    const drawn = await Promise.all(cards.slice(start, start + CARDS_PER_PAGE).map(cardHtml));
    pages += `<section class="sheet">${drawn.join("")}</section>`;
    // Drawing hundreds of codes takes seconds, in which a call must still be able to ring.
    await new Promise((resolve) => setTimeout(resolve));
  }
  return documentOf(pages);
}
