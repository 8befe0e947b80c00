import moment from "moment-timezone";
import { DAY, MINUTE } from "../durations";
import type { InvitationForm } from "./api";

type Window = Pick<InvitationForm, "startDate" | "endDate" | "weekdays" | "timeFrom" | "timeTo">;

// A clock change can swallow one day's whole window; the same weekday comes round again within this many days.
const DAYS_TO_SEARCH = 15;

export const siteDate = (timezone: string, now: Date) => moment.tz(now, timezone).format("YYYY-MM-DD");

export function invitationState(invitation: { revoked: boolean; endDate: string }, timezone: string, now: Date) {
  if (invitation.revoked) return "revoked";
  return siteDate(timezone, now) > invitation.endDate ? "expired" : "active";
}

/** The clock on the site's wall decides. The window includes its start and excludes its end. */
export function isInWindow(window: Window, timezone: string, now: Date) {
  const date = siteDate(timezone, now);
  const wall = moment.tz(now, timezone);
  const time = wall.format("HH:mm");
  return (
    window.startDate <= date &&
    date <= window.endDate &&
    window.weekdays.includes(wall.isoWeekday()) &&
    window.timeFrom <= time &&
    time < window.timeTo
  );
}

/** When a window that is shut now next opens, or null if it never will. */
export function nextOpening(window: Window, timezone: string, now: Date): Date | null {
  const today = siteDate(timezone, now);
  const firstWallStart = Date.parse(`${today > window.startDate ? today : window.startDate}T${window.timeFrom}Z`);
  const lastInstant = firstWallStart + DAYS_TO_SEARCH * DAY;
  const offsetAt = (instant: number) => moment.tz(instant, timezone).utcOffset() * MINUTE;

  // It can open only when the wall clock shows `timeFrom`, which may happen twice in a day, or when that clock jumps.
  const clockChanges = moment.tz.zone(timezone)?.untils.filter((change) => change < lastInstant) ?? [];
  const starts = Array.from({ length: DAYS_TO_SEARCH }, (_, day) => firstWallStart + day * DAY).flatMap((wall) => [
    wall - offsetAt(wall - DAY),
    wall - offsetAt(wall + DAY),
  ]);
  const opening = [...starts, ...clockChanges]
    .filter((instant) => instant > now.getTime())
    .sort((earlier, later) => earlier - later)
    .find((instant) => isInWindow(window, timezone, new Date(instant)));
  return opening === undefined ? null : new Date(opening);
}
