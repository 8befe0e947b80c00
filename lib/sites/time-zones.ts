import moment from "moment-timezone";
import { isTimeZone } from "@shared/sites/time-zones";

export function deviceTimeZone() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return isTimeZone(timeZone) ? timeZone : "UTC";
}

export const timeZoneLabel = (name: string) => name.replaceAll("_", " ");

const PLACE = /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/|^UTC$/;

/** Zones named after places, without the database's abbreviations and bare offsets. */
export const timeZoneOptions = () =>
  moment.tz
    .names()
    .filter((name) => PLACE.test(name))
    .map((name) => ({ value: name, label: timeZoneLabel(name) }));
