import fc from "fast-check";
import { expect, test } from "vitest";
import { isQuietAt, quietPeriodSchema } from "@shared/recipients/quiet-hours";

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;
const WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];
const ZONES = ["UTC", "Europe/Lisbon", "America/New_York", "Asia/Kathmandu", "Australia/Lord_Howe", "Pacific/Apia"];

const clockTime = (minutes) =>
  [Math.floor(minutes / 60), minutes % 60].map((n) => String(n).padStart(2, "0")).join(":");

/** Read from Intl, which shares nothing with the library that the rule uses. */
function minuteOfWeek(now, timeZone) {
  const format = { timeZone, weekday: "short", hour: "numeric", minute: "numeric", hourCycle: "h23" };
  const parts = new Intl.DateTimeFormat("en", format).formatToParts(now);
  const { weekday, hour, minute } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return WEEKDAYS.indexOf(weekday) * DAY_MINUTES + Number(hour) * 60 + Number(minute);
}

// Quarter hours, so that instants often fall on a period's very edge.
const quarterHours = (min, max) => fc.integer({ min, max }).map((quarters) => quarters * 15);

const spans = fc.array(
  fc
    .record({
      weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      from: quarterHours(0, 95),
      to: quarterHours(0, 96),
    })
    .filter(({ from, to }) => from !== to),
  { maxLength: 3 },
);
const instants = quarterHours(0, 365 * 96).map((minutes) => new Date(Date.UTC(2027, 0, 1, 0, minutes)));

test("quiet hours cover exactly the minutes of the week from each start to its end, in the site's zone", () => {
  const property = fc.property(spans, fc.constantFrom(...ZONES), instants, (chosen, zone, now) => {
    const periods = chosen.map(({ weekdays, from, to }) =>
      quietPeriodSchema.parse({ weekdays, timeFrom: clockTime(from), timeTo: clockTime(to) }),
    );
    const minute = minuteOfWeek(now, zone);
    const covered = chosen.some(({ weekdays, from, to }) =>
      weekdays.some((weekday) => {
        const sinceStart = (minute - (weekday - 1) * DAY_MINUTES - from + WEEK_MINUTES) % WEEK_MINUTES;
        return sinceStart < (to > from ? to - from : to + DAY_MINUTES - from);
      }),
    );
    expect(isQuietAt(periods, zone, now)).toBe(covered);
  });
  fc.assert(property, { seed: 2207, numRuns: 3000 });
});

test.each([
  ["2027-03-28T20:59:59Z", false],
  ["2027-03-28T21:00:00Z", true],
  ["2027-03-29T05:59:59Z", true],
  ["2027-03-29T06:00:00Z", false],
  ["2027-03-28T05:00:00Z", false],
])("Sunday night runs into Monday, on the day the clocks change: %s is %s", (instant, quiet) => {
  const sundayNight = [{ weekdays: [7], timeFrom: "22:00", timeTo: "07:00" }];
  expect(isQuietAt(sundayNight, "Europe/Lisbon", new Date(instant))).toBe(quiet);
});

test.each([
  [{ weekdays: [] }, "weekdays"],
  [{ weekdays: [8] }, "weekdays"],
  [{ timeFrom: "24:00" }, "timeFrom"],
  [{ timeTo: "7am" }, "timeTo"],
  [{ timeTo: "22:00" }, "timeTo"],
])("a period with %j is refused at %s", (fault, field) => {
  const { error } = quietPeriodSchema.safeParse({ weekdays: [1], timeFrom: "22:00", timeTo: "07:00", ...fault });
  expect(error.issues[0].path[0]).toBe(field);
});
