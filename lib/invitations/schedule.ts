import { WEEKDAYS } from "@shared/api/week-fields";
import type { Invitation } from "@shared/invitations/api";
import { formatDate, weekdayName } from "../dates";
import { i18n } from "../i18n";

const range = (from: string, to: string) => (from === to ? from : i18n.t("invitations:range", { from, to }));

function describeDays(weekdays: number[]) {
  if (weekdays.length === WEEKDAYS.length) return i18n.t("invitations:everyDay");
  const [first, last] = [Math.min(...weekdays), Math.max(...weekdays)];
  if (last - first + 1 === weekdays.length) return range(weekdayName(first), weekdayName(last));
  return weekdays.map((weekday) => weekdayName(weekday)).join(", ");
}

/** The dates, and the times, such as "Mon – Fri, 09:00 – 17:00". */
export function describeSchedule({ startDate, endDate, weekdays, timeFrom, timeTo }: Invitation, zone: string) {
  const dates = range(formatDate(startDate, zone), formatDate(endDate, zone));
  const hours = timeFrom === "00:00" && timeTo === "24:00" ? i18n.t("invitations:allDay") : range(timeFrom, timeTo);
  return { dates, times: i18n.t("invitations:schedule", { days: describeDays(weekdays), hours }) };
}
