import { z } from "zod";
import { optionalLine } from "../api/fields";
import { limits } from "../limits";

const floor = z
  .string()
  .trim()
  .regex(/^\d{1,3}$/, "Enter a number from 0 to 999");

const door = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([A-Z]|\d{1,3})?$/, "Enter one letter, or a number");

const isNumber = (text: string) => /^\d+$/.test(text);

/** Everything from one end to the other, both included. Numbers keep the leading zeros of the first. */
function span(from: string, to: string) {
  if (from === "") return [""];
  const [first, last] = isNumber(from) ? [Number(from), Number(to)] : [from.charCodeAt(0), to.charCodeAt(0)];
  const spell = (value: number) =>
    isNumber(from) ? String(value).padStart(from.length, "0") : String.fromCharCode(value);
  return Array.from({ length: last - first + 1 }, (_, offset) => spell(first + offset));
}

/** "Floors 1 to 20, doors A to F". With no doors, the floors alone are the labels. */
export const unitRange = z
  .object({ prefix: optionalLine(40), firstFloor: floor, lastFloor: floor, firstDoor: door, lastDoor: door })
  .superRefine(({ firstFloor, lastFloor, firstDoor, lastDoor }, context) => {
    const refuse = (field: string, message: string) => context.addIssue({ code: "custom", path: [field], message });
    if (!firstDoor !== !lastDoor) return refuse(firstDoor ? "lastDoor" : "firstDoor", "Fill in both doors, or neither");
    if (isNumber(firstDoor) !== isNumber(lastDoor)) return refuse("lastDoor", "Use two letters, or two numbers");
    const [floors, doors] = [span(firstFloor, lastFloor).length, span(firstDoor, lastDoor).length];
    if (floors === 0) refuse("lastFloor", "This comes before the first");
    if (doors === 0) refuse("lastDoor", "This comes before the first");
    if (floors * doors > limits.unitsPerSite) refuse("lastFloor", "That makes more than 10,000");
  });

export type UnitRange = z.output<typeof unitRange>;

/** Numbered doors get at least two digits, so that floor 1, door 11 and floor 11, door 1 stay apart. */
export function labelsOfRange({ prefix, firstFloor, lastFloor, firstDoor, lastDoor }: UnitRange) {
  const doorWidth = isNumber(firstDoor) ? Math.max(2, firstDoor.length, lastDoor.length) : 0;
  const doors = span(firstDoor, lastDoor).map((name) => name.padStart(doorWidth, "0"));
  return span(firstFloor, lastFloor).flatMap((level) => doors.map((name) => `${prefix} ${level}${name}`.trim()));
}
