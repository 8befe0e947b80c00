import { isUtf8 } from "node:buffer";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { z } from "zod";
import { email } from "@shared/api/fields";
import { limits } from "@shared/limits";
import type { SiteType, UnitKind } from "@shared/sites/types";
import { unitFields, unitKind } from "@shared/units/api";
import { defaultKindIn, kindProblem } from "@shared/units/kinds";
import { labelKeyOf, searchKeyOf } from "@shared/units/labels";
import { inBatches } from "../platform/batches";
import { Refusal } from "../platform/errors";
import { siteIsFull } from "./store";

interface ListedUnit {
  line: number;
  label: string;
  /** Only when the file states it. */
  kind?: UnitKind;
  emails: string[];
}

export interface BadLine {
  line: number;
  message: string;
}

const SEPARATORS = [",", ";", "\t", "|"];
// What a table copied from a chat is wrapped in.
const CODE_FENCE = /^```\w*$/gm;
const TITLE_LINES = 50;
const MAX_LINES = 5 * limits.unitsPerSite;
// A heading is looked for no further than these, or one very wide line could hold up every call.
const MAX_COLUMNS = 256;
const KEYWORD_LENGTH = 100;
const BAD_LINES_SHOWN = 20;

export function refuseBadLines(badLines: BadLine[]) {
  const shown = badLines.sort((a, b) => a.line - b.line).slice(0, BAD_LINES_SHOWN);
  const [first] = shown;
  if (!first) return;
  const others = badLines.length > 1 ? ` (and ${badLines.length - 1} more)` : "";
  const fields = Object.fromEntries(shown.map(({ line, message }) => [`line ${line}`, message]));
  throw new Refusal("invalid", `Nothing was imported. See line ${first.line}: ${first.message}${others}`, fields);
}

/** Excel saves "CSV" as Windows-1252, and "Unicode text" as UTF-16. */
function textOf(file: Buffer) {
  const encoding = isUtf8(file) ? "utf-8" : /^(fffe|feff)/.test(file.toString("hex", 0, 2)) ? "utf-16" : "windows-1252";
  return iconv.decode(file, encoding).replace(/\r\n?/g, "\n").replace(CODE_FENCE, "").trimEnd();
}

const squeezed = (cell: string) => searchKeyOf(cell.trim().slice(0, KEYWORD_LENGTH)).replace(/[\s_".:-]/g, "");

/** The separator is the one that splits the header best. Papa's own guess is misled by title rows. */
function findHeader(text: string) {
  const candidates = SEPARATORS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: TITLE_LINES });
    const lines = data.map((cells) => cells.slice(0, MAX_COLUMNS).map(squeezed));
    const index = lines.findIndex((cells) => cells.includes("label"));
    const names = lines[index];
    // In a file of one column, a comma or a semicolon is part of the label.
    return names ? { index, names, delimiter: names.length > 1 ? delimiter : Papa.UNIT_SEP } : [];
  });
  const [header] = candidates.sort((a, b) => b.names.length - a.names.length);
  if (!header) throw new Refusal("invalid", 'Nothing was imported. The file must be CSV, with a column headed "label"');
  return header;
}

const KIND_SPELLINGS = new Map([
  ["service", "serviceUnit"],
  ["serviceunit", "serviceUnit"],
]);

const rowSchema = z.object({
  label: unitFields.shape.label,
  kind: z.preprocess(
    (cell: string) => KIND_SPELLINGS.get(squeezed(cell)) ?? (squeezed(cell) || undefined),
    unitKind.optional(),
  ),
  email: z.preprocess((cell: string) => cell.trim() || undefined, email.optional()),
});

/** The units that a file lists, each once: a label may be repeated to invite several residents. */
export async function readUnitsFile(file: Buffer, siteType: SiteType) {
  const text = textOf(file);
  const { index: headerIndex, names, delimiter } = findHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: MAX_LINES + 1 });
  if (data.length > MAX_LINES) throw siteIsFull();
  const badLines: BadLine[] = errors
    .map(({ row = 0 }) => ({ line: row + 1, message: "A quotation mark is out of place" }))
    .filter(({ line }) => line > headerIndex);
  refuseBadLines(badLines);
  const listed = new Map<string, ListedUnit>();

  function readRow(cells: string[], line: number) {
    const cell = (name: string) => cells[names.indexOf(name)] ?? "";
    const row = rowSchema.safeParse({
      label: cell("label").replace(/\s+/g, " "),
      kind: cell("kind"),
      email: cell("email"),
    });
    if (!row.success) return row.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`)[0];
    const { label, kind, email: address } = row.data;
    if (/^(grand|sub)?totals?$/.test(squeezed(label))) return "This looks like a row of totals: delete it";
    const unit = listed.get(labelKeyOf(label)) ?? { line, label, kind, emails: [] };
    listed.set(labelKeyOf(label), unit);
    unit.kind ??= kind;
    if (kind && kind !== unit.kind) return `An earlier line gives "${label}" another kind`;
    if (address && !unit.emails.includes(address)) unit.emails.push(address);
    if (unit.emails.length > limits.recipientsPerUnit)
      return `A unit can have at most ${limits.recipientsPerUnit} recipients`;
    if (address && (unit.kind ?? defaultKindIn(siteType)) === "room")
      return "A room has no resident: book its guest a stay";
    return kind && kindProblem(siteType, kind);
  }

  const isHeaderAgain = (cells: string[]) => names.every((name, column) => squeezed(cells[column] ?? "") === name);
  for await (const batch of inBatches([...data.entries()].slice(headerIndex + 1))) {
    for (const [index, cells] of batch) {
      if (cells.join("").trim() === "" || isHeaderAgain(cells)) continue;
      const message = readRow(cells, index + 1);
      if (message) badLines.push({ line: index + 1, message });
    }
  }
  refuseBadLines(badLines);
  return [...listed.values()];
}
