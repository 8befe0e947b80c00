import { labelsOfRange, unitRange, type UnitRange } from "@shared/units/ranges";

/** A range goes to the server as an import file, so it is just as quick, and as safe to repeat. */
export function fileOfRange(range: UnitRange) {
  const rows = labelsOfRange(unitRange.parse(range)).map((label) => `"${label.replaceAll('"', '""')}"`);
  return ["label", ...rows].join("\n");
}
