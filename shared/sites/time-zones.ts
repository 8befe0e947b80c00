import moment from "moment-timezone";

/** Asks moment, which works out every site time, and not `Intl`, which also takes bare offsets. */
export const isTimeZone = (name: string) => /^[\w+/-]+$/.test(name) && moment.tz.zone(name) !== null;
