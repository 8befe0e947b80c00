import { WEEKDAYS } from "@shared/api/week-fields";
import type { QuietPeriod } from "@shared/recipients/quiet-hours";
import type { UnitKind } from "@shared/sites/types";
import { weekdayName } from "../dates";
import { i18n } from "../i18n";

/** A service unit has staff who are on duty; any other has recipients who are available. */
export const wordsFor = (...units: { kind: UnitKind }[]) => ({
  context: units.length > 0 && units.every(({ kind }) => kind === "serviceUnit") ? ("staff" as const) : undefined,
});

function describePeriod({ weekdays, timeFrom, timeTo }: QuietPeriod) {
  const chosen = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  const days =
    chosen.length === WEEKDAYS.length
      ? i18n.t("recipients:quiet.everyDay")
      : chosen.map((weekday) => weekdayName(weekday)).join(" ");
  return i18n.t("recipients:quiet.period", { days, from: timeFrom, until: timeTo });
}

export const describeQuietHours = (periods: QuietPeriod[]) =>
  periods.map(describePeriod).join("\n") || i18n.t("recipients:quiet.none");
