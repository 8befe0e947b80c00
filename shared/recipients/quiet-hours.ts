import moment from "moment-timezone";
import { z } from "zod";
import { weekFields } from "../api/week-fields";

export const MAX_QUIET_PERIODS = 7;

/** It starts on each of its weekdays (1 is Monday). An end before the start falls on the next day. */
export const quietPeriodSchema = z.object(weekFields).refine(({ timeFrom, timeTo }) => timeFrom !== timeTo, {
  path: ["timeTo"],
  error: "The end must differ from the start",
});

export const quietHoursSchema = z
  .array(quietPeriodSchema)
  .max(MAX_QUIET_PERIODS, `Use at most ${MAX_QUIET_PERIODS} periods`);

export type QuietPeriod = z.infer<typeof quietPeriodSchema>;

export const crossesMidnight = ({ timeFrom, timeTo }: QuietPeriod) => timeTo < timeFrom;

/** By the site's wall clock. A period includes its start and excludes its end. */
export function isQuietAt(periods: QuietPeriod[], timezone: string, now: Date) {
  if (periods.length === 0) return false;
  const local = moment.tz(now, timezone).locale("en");
  const time = local.format("HH:mm");
  const today = local.isoWeekday();
  const yesterday = today === 1 ? 7 : today - 1;

  return periods.some((period) => {
    const hasBegunToday = period.weekdays.includes(today) && period.timeFrom <= time;
    if (!crossesMidnight(period)) return hasBegunToday && time < period.timeTo;
    return hasBegunToday || (period.weekdays.includes(yesterday) && time < period.timeTo);
  });
}
