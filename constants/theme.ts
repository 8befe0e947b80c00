export { palette, type ColorToken } from "../theme.config.cjs";

export type Tone = "primary" | "success" | "warning" | "danger";

/** From this window width on, the tabs become a side bar. */
export const WIDE_FROM = 900;
