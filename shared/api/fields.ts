import { z } from "zod";

export const id = z.uuid("Choose one from the list").toLowerCase();

// PostgreSQL and ISO 8601 spell years outside this range differently.
const inCommonEra = /^(19|2\d)\d\d-/;

// Before 1970 many zones had offsets with seconds, in which PostgreSQL would answer and which a Date cannot read.
const FIRST_INSTANT = new Date("1970-01-01T00:00:00Z");
const LAST_INSTANT = new Date("2999-12-31T23:59:59.999Z");

/** ISO 8601 with an offset on the wire, a Date on the server. */
export const instant = z.codec(
  z.iso.datetime({ offset: true, error: "Enter a date and time" }),
  z.date().min(FIRST_INSTANT, "Check the year").max(LAST_INSTANT, "Check the year"),
  { decode: (iso) => new Date(iso), encode: (date) => date.toISOString() },
);

export const calendarDate = z.iso.date("Enter a date").regex(inCommonEra, "Check the year");

// Composing joins at most this many code units into one character.
const MOST_UNITS_COMPOSED = 4;

/** A text that is far too long is refused before it is composed, which for a run of accents takes quadratic time. */
function boundedText(maxLength: number) {
  const error = `Use at most ${maxLength} characters`;
  return z
    .string("This is required")
    .trim()
    .refine((text) => text.length <= maxLength * MOST_UNITS_COMPOSED, { error, abort: true })
    .normalize()
    .max(maxLength, error);
}

const oneLine = /^[^\p{Cc}\p{Cs}]*$/u;
const manyLines = /^(?:[^\p{Cc}\p{Cs}]|[\r\n\t])*$/u;
const unprintable = "Remove the hidden or broken characters";

/** Whatever a text column can hold, unchanged: the sort key in a cursor. */
export const storedText = z.string().regex(/^[^\0\p{Cs}]*$/u);

/** One line that may be empty, such as a search. */
export const optionalLine = (maxLength: number) => boundedText(maxLength).regex(oneLine, unprintable);

export const line = (maxLength: number) => optionalLine(maxLength).min(1, "This is required");

export const paragraph = (maxLength: number) =>
  boundedText(maxLength).min(1, "This is required").regex(manyLines, unprintable);

export const email = z
  .string("Enter an email address")
  .trim()
  .toLowerCase()
  .max(254, "Enter a valid email address")
  .regex(oneLine, unprintable)
  .regex(/^[^\s@,;<>"]+@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+$/, "Enter a valid email address");
