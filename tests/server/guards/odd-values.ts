import { createHash, randomUUID } from "node:crypto";
import fc from "fast-check";

/** FUZZ_FACTOR=50 searches fifty times as long, and FUZZ_SEED elsewhere. */
export const search = (runs, examples = []) => ({
  seed: Number(process.env.FUZZ_SEED ?? 7),
  numRuns: examples.length + runs * Number(process.env.FUZZ_FACTOR ?? 1),
  examples,
  endOnFailure: true,
});

// Stands for a value nested deeper than JSON.stringify can go.
const DEEP = "<deep>";
export const toJson = (value) =>
  JSON.stringify(value)?.replaceAll(`"${DEEP}"`, "[".repeat(20_000) + "]".repeat(20_000));

/** Three bytes a character, in an order that an index cannot compress. */
const dense = (length) =>
  Array.from({ length }, (_, at) => {
    const noise = createHash("sha256").update(`${at}`).digest().readUInt16BE();
    return String.fromCodePoint(0x4e00 + (noise % 20_000));
  }).join("");

const TEXTS = [
  ...["", " ", "\0", "a\0b", "\ud800", "\u202e", "%", "\\", "'; drop table users; --", "</script>", "a\r\nb: c"],
  ...["__proto__", "constructor", "\ufdfa".repeat(60), "😀".repeat(60), dense(60), dense(1000), "x".repeat(5000)],
  ...[randomUUID(), "00000000-0000-0000-0000-000000000000"],
];
const OTHERS = [undefined, null, true, 0, -1, 0.5, 2 ** 31, 1e308, [], [null], [[]], {}, { toString: 1 }, DEEP];

const DATES = [
  ...["2027-02-30", "0000-01-01", "1900-01-01", "2999-12-31", "2027-02-30T10:00:00Z", "2027-06-30T23:59:60Z"],
  ...["0000-01-01T00:00:00Z", "1900-01-01T00:00:00+14:00", "1970-01-01T00:00:00+23:59", "2999-12-31T23:59:59-12:00"],
  ...["+275760-09-13T00:00:00Z", "2027-03-03T12:00:00", "2027-03-04T12:00:00.0000000001Z"],
];
const ZONES = ["constructor", "__proto__", "europe_lisbon", "Mars/Olympus", "+01:00", "../etc", "Etc/GMT-14"];

const asCursor = (key) => Buffer.from(toJson(key)).toString("base64url");
const SORT_KEYS = ["\0", "\ud800", "", "1900-01-01T00:00:00+14:00", 1e308];
const CURSORS = SORT_KEYS.flatMap((key) => [asCursor([key]), asCursor([key, randomUUID()])]);

/** What is always tried on a field, by its name. */
function trapsFor(name) {
  if (/^check|Date$|^upTo$/.test(name)) return DATES;
  return { timezone: ZONES, cursor: CURSORS, token: [dense(1000)] }[name] ?? ["\0"];
}

export const oddValue = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...TEXTS) },
  { weight: 2, arbitrary: fc.constantFrom(...OTHERS) },
  fc.string({ unit: "binary" }),
  fc.jsonValue({ maxDepth: 3 }),
);

/** The way to every part of a value, itself first. Of a list, only the first item counts. */
export function pathsIn(value) {
  const keys = value && typeof value === "object" ? Object.keys(Array.isArray(value) ? value.slice(0, 1) : value) : [];
  return [[], ...keys.flatMap((key) => pathsIn(value[key]).map((path) => [key, ...path]))];
}

export function replacedAt(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), { [key]: replacedAt(value[key], rest, replacement) });
}

/** Has `attempt` try each of the places with its traps, and with random odd values. */
export function spoilEach(paths, runsEach, attempt) {
  const traps = paths.flatMap((path) => trapsFor(path.at(-1)).map((trap) => [path, trap]));
  return fc.assert(
    fc.asyncProperty(fc.constantFrom(...paths), oddValue, attempt),
    search(runsEach * paths.length, traps),
  );
}
