export { palette, type ColorToken } from "../theme.config.cjs";

export type Tone = "primary" | "success" | "warning" | "danger";

/** From this window width on, the tabs become a side bar. */
export const WIDE_FROM = 900;

/** Text that never scrolls away grows only this much with the phone's setting, to leave room for the content. */
export const MAX_BAR_TEXT_SCALE = 1.4;
