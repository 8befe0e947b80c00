import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { DAY, HOUR, MINUTE } from "@shared/durations";
import { invitationState, isInWindow, nextOpening } from "@shared/invitations/window";

const SEED = 20270106;
const QUARTER = 15 * MINUTE;

// Each zone with instants at which its clocks change: by an hour, by half of one, at midnight, by a day, or never.
const ZONES = {
  "Europe/Lisbon": ["2027-03-28T01:00Z", "2027-10-31T01:00Z"],
  "America/New_York": ["2027-03-14T07:00Z", "2027-11-07T06:00Z"],
  "America/Santiago": ["2023-04-02T03:00Z", "2023-09-03T04:00Z"],
  "America/Havana": ["2023-03-12T05:00Z", "2023-11-05T05:00Z"],
  "Australia/Lord_Howe": ["2027-04-03T15:00Z", "2027-10-02T15:30Z"],
  "Pacific/Chatham": ["2027-04-03T14:00Z", "2027-09-25T14:00Z"],
  "Pacific/Apia": ["2011-12-30T10:00Z"],
  "Asia/Kathmandu": ["2027-12-31T18:15Z"],
};

const clockFace = { year: "numeric", month: "2-digit", day: "2-digit", hour: "numeric", minute: "numeric" };
const formats = Object.fromEntries(
  Object.keys(ZONES).map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat("en-US", { timeZone, hourCycle: "h23", weekday: "short", ...clockFace }),
  ]),
);
const readings = new Map();

/** The independent calculation: Intl's own zone data, and plain numbers. */
function wallClock(zone, instant) {
  const key = `${zone} ${instant}`;
  if (!readings.has(key)) {
    const part = Object.fromEntries(formats[zone].formatToParts(instant).map(({ type, value }) => [type, value]));
    readings.set(key, {
      day: Date.UTC(+part.year, part.month - 1, +part.day),
      weekday: ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"].indexOf(part.weekday) + 1,
      minute: part.hour * 60 + +part.minute,
    });
  }
  return readings.get(key);
}

function shouldBeOpen({ zone, firstDay, lastDay, weekdays, from, to }, instant) {
  const { day, weekday, minute } = wallClock(zone, instant);
  return firstDay <= day && day <= lastDay && weekdays.includes(weekday) && from <= minute && minute < to;
}

const twoDigits = (number) => String(number).padStart(2, "0");
const asTime = (minute) => `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
const asDate = (day) => new Date(day).toISOString().slice(0, 10);
const windowOf = ({ firstDay, lastDay, weekdays, from, to }) => ({
  startDate: asDate(firstDay),
  endDate: asDate(lastDay),
  weekdays,
  timeFrom: asTime(from),
  timeTo: asTime(to),
});

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const quarterOfDay = fc.oneof(between(0, 16), between(0, 16), between(90, 96), between(0, 96));

const cases = fc
  .record({
    change: fc.constantFrom(...Object.entries(ZONES).flatMap(([zone, changes]) => changes.map((at) => ({ zone, at })))),
    quarters: fc.oneof(between(-12, 12), between(-200, 200)),
    nudgeMs: fc.constantFrom(0, -1, 7 * MINUTE),
    startsIn: between(-3, 1),
    days: between(0, 10),
    weekdays: fc.oneof(fc.constant([1, 2, 3, 4, 5, 6, 7]), fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 })),
    ends: fc.uniqueArray(quarterOfDay, { minLength: 2, maxLength: 2 }),
  })
  .map(({ change, quarters, nudgeMs, startsIn, days, weekdays, ends }) => {
    const at = Date.parse(change.at);
    const firstDay = Math.floor(at / DAY + startsIn) * DAY;
    return {
      zone: change.zone,
      now: at + quarters * QUARTER + nudgeMs,
      firstDay,
      lastDay: firstDay + days * DAY,
      weekdays,
      from: Math.min(...ends) * 15,
      to: Math.max(...ends) * 15,
    };
  });

describe("an invitation's window, around clock changes", () => {
  it("is open, and expires, exactly when the site's wall clock says", () => {
    fc.assert(
      fc.property(cases, (given) => {
        const [window, now] = [windowOf(given), new Date(given.now)];
        const hasEnded = wallClock(given.zone, given.now).day > given.lastDay;
        expect(isInWindow(window, given.zone, now)).toBe(shouldBeOpen(given, given.now));
        expect(invitationState({ ...window, revoked: false }, given.zone, now)).toBe(hasEnded ? "expired" : "active");
      }),
      { seed: SEED, numRuns: 3000 },
    );
  });

  it("next opens at the first quarter of an hour that a search finds open", () => {
    fc.assert(
      fc.property(cases, (given) => {
        fc.pre(!shouldBeOpen(given, given.now));
        const horizon = given.lastDay + 40 * HOUR;
        let instant = Math.floor(given.now / QUARTER + 1) * QUARTER;
        while (instant < horizon && !shouldBeOpen(given, instant)) instant += QUARTER;
        expect(nextOpening(windowOf(given), given.zone, new Date(given.now))).toEqual(
          instant < horizon ? new Date(instant) : null,
        );
      }),
      { seed: SEED, numRuns: 2000 },
    );
  });

  it("finds an opening that is years away", () => {
    const window = {
      startDate: "2031-07-01",
      endDate: "2031-08-01",
      weekdays: [1],
      timeFrom: "09:00",
      timeTo: "17:00",
    };
    expect(nextOpening(window, "Europe/Lisbon", new Date("2027-01-06"))).toEqual(new Date("2031-07-07T08:00Z"));
  });
});
