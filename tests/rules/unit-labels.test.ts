import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { labelKeyOf, naturalKeyOf, searchKeyOf } from "@shared/units/labels";
import { labelsOfRange, unitRange } from "@shared/units/ranges";

const seeded = { seed: 20_270_106, numRuns: 300 };
const byNaturalKey = (a, b) => Buffer.compare(Buffer.from(naturalKeyOf(a)), Buffer.from(naturalKeyOf(b)));
const rangeOf = (fields) => unitRange.safeParse({ prefix: "", firstDoor: "", lastDoor: "", ...fields });

describe("natural order", () => {
  test("agrees with Intl's numeric collation", () => {
    const collator = new Intl.Collator("en", { numeric: true, sensitivity: "base" });
    const label = fc.string({ unit: fc.constantFrom(..."0012349 aAbBéÉñz"), minLength: 1 }).map(labelKeyOf);
    fc.assert(
      fc.property(label, label, (a, b) => {
        fc.pre(collator.compare(a, b) !== 0);
        expect(byNaturalKey(a, b)).toBe(Math.sign(collator.compare(a, b)));
      }),
      seeded,
    );
  });

  test("orders numbers of any length by value", () => {
    const number = fc.bigInt({ min: 0n, max: 10n ** 50n });
    fc.assert(
      fc.property(number, number, (a, b) => byNaturalKey(`Flat ${a}`, `Flat ${b}`) === Math.sign(Number(a - b))),
      seeded,
    );
  });

  test("keeps apart labels that differ only in accents or leading zeros", () => {
    expect(new Set(["Peña 1", "Pena 1", "Pena 01"].map(naturalKeyOf)).size).toBe(3);
  });
});

test.each([
  ["SÃO  João", "sao joao"],
  ["Straße", "strasse"],
  ["Łódź", "lodz"],
  ["İzmir", "izmir"],
  ["１２Ａ", "12a"],
  ["ห้อง", "ห้อง"],
])("a search reads %s as %s", (text, key) => expect(searchKeyOf(text)).toBe(key));

describe("a range", () => {
  test.each([
    [{ firstFloor: "1", lastFloor: "2", firstDoor: "a", lastDoor: "B" }, ["1A", "1B", "2A", "2B"]],
    [{ firstFloor: "9", lastFloor: "10", firstDoor: "1", lastDoor: "2" }, ["901", "902", "1001", "1002"]],
    [{ prefix: "Villa", firstFloor: "09", lastFloor: "10" }, ["Villa 09", "Villa 10"]],
  ])("spells %j", (fields, labels) => expect(labelsOfRange(rangeOf(fields).data)).toEqual(labels));

  test("gives each door of each floor one label, already in natural order", () => {
    const ends = (max) => fc.tuple(fc.nat(max), fc.nat(max)).map((pair) => pair.sort((a, b) => a - b));
    const letters = ends(25).map((pair) => ({ pair, spell: (index) => String.fromCharCode(65 + index) }));
    const numbers = ends(120).map((pair) => ({ pair, spell: String }));
    fc.assert(
      fc.property(ends(15), fc.oneof(letters, numbers), ([low, high], { pair: [first, last], spell }) => {
        const fields = { firstFloor: `${low}`, lastFloor: `${high}`, firstDoor: spell(first), lastDoor: spell(last) };
        const labels = labelsOfRange(rangeOf(fields).data);
        expect(new Set(labels).size).toBe((high - low + 1) * (last - first + 1));
        expect(labels.toSorted(byNaturalKey)).toEqual(labels);
      }),
      { ...seeded, numRuns: 60 },
    );
  });

  test.each([
    [{ firstFloor: "5", lastFloor: "4" }, "lastFloor"],
    [{ firstFloor: "one", lastFloor: "4" }, "firstFloor"],
    [{ firstFloor: "1", lastFloor: "4", firstDoor: "F", lastDoor: "A" }, "lastDoor"],
    [{ firstFloor: "1", lastFloor: "4", firstDoor: "A", lastDoor: "6" }, "lastDoor"],
    [{ firstFloor: "1", lastFloor: "4", lastDoor: "F" }, "firstDoor"],
    [{ firstFloor: "1", lastFloor: "999", firstDoor: "A", lastDoor: "Z" }, "lastFloor"],
  ])("refuses %j", (fields, field) => expect(rangeOf(fields).error.issues[0].path).toEqual([field]));
});
