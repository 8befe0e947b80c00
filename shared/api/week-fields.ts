import { z } from "zod";

const badTime = "Enter a time such as 09:30";
const badWeekday = "A weekday is a number from 1 (Monday) to 7";
const noWeekday = "Choose at least one day";

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Hours that come back each week, on a site's wall clock. */
export const weekFields = {
  weekdays: z
    .array(z.int(badWeekday).min(1, badWeekday).max(7, badWeekday), noWeekday)
    .min(1, noWeekday)
    .overwrite((chosen) => [...new Set(chosen)].sort()),
  timeFrom: z.string(badTime).regex(/^([01]\d|2[0-3]):[0-5]\d$/, badTime),
  timeTo: z.string(badTime).regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, badTime),
};
