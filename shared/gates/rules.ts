import { SECOND } from "../durations";

/** How long after a press the server, and the app, wait for the device's acknowledgement. */
export const GATE_TIMEOUT_MS = 8 * SECOND;

export const MAX_ACCESS_POINTS = 200;
