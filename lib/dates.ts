import moment from "moment-timezone";
import { i18n } from "./i18n";

type Instant = string | number | Date;

export const DATE_FORMAT = "YYYY-MM-DD";
export const TIME_FORMAT = "HH:mm";

/** An instant, or the present one, on a site's wall clock. A plain date is read as that day in the zone. */
export const inZone = (zone: string, instant: Instant = Date.now()) => moment.tz(instant, zone);

export const formatTime = (instant: Instant, zone: string) => inZone(zone, instant).format(TIME_FORMAT);

/** "Wed 6 Jan", with the year when it is not this one. */
export function formatDate(instant: Instant, zone: string) {
  const day = inZone(zone, instant);
  return day.format(day.isSame(inZone(zone), "year") ? "ddd D MMM" : "D MMM YYYY");
}

/** "Today", "Yesterday", "Tomorrow", or the date. */
export function formatDay(instant: Instant, zone: string) {
  const daysAhead = inZone(zone, instant).startOf("day").diff(inZone(zone).startOf("day"), "days");
  const word = (["yesterday", "today", "tomorrow"] as const)[daysAhead + 1];
  return word ? i18n.t(word) : formatDate(instant, zone);
}

export const formatDateTime = (instant: Instant, zone: string) =>
  `${formatDay(instant, zone)}, ${formatTime(instant, zone)}`;

/** Weekday 1 is Monday. */
export const weekdayName = (weekday: number, format: "ddd" | "dddd" = "ddd") =>
  moment().isoWeekday(weekday).format(format);
