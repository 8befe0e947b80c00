import type { ImportResult } from "@shared/units/api";
import { labelsOfRange, unitRange, type UnitRange } from "@shared/units/ranges";

const csvOf = (rows: string[][]) =>
  rows.map((cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(",")).join("\r\n");

/** A range goes to the server as an import file, so it is just as quick, and as safe to repeat. */
export const fileOfRange = (range: UnitRange) =>
  csvOf([["label"], ...labelsOfRange(unitRange.parse(range)).map((label) => [label])]);

// A spreadsheet would run such a cell as a formula.
const asText = (cell: string) => cell.replace(/^[=+\-@]/, "'$&");

/** For a mail merge, or to copy one link from. Without the byte order mark, Excel misreads accents. */
export function fileOfInvites(invited: NonNullable<ImportResult["invited"]>) {
  const rows = invited.map(({ label, email, claimUrl, claimCode, mailed }) =>
    [label, email, claimUrl, claimCode, mailed ? "yes" : "no"].map(asText),
  );
  return `\uFEFF${csvOf([["label", "email", "link", "code", "mailed"], ...rows])}`;
}
