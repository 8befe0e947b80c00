import moment from "moment-timezone";

/**
 * Asks moment, which works out every site time, and not `Intl`, which also takes bare offsets.
 * Moment alone would take `_` for `/`, which no client does.
 */
export const isTimeZone = (name: string) =>
  /^[\w+/-]+$/.test(name) && moment.tz.zone(name)?.name.toLowerCase() === name.toLowerCase();
