export const DOUBLE_TAP_MS = 500;

/** Whether a tap now is the second of a double tap. A gate can answer between the two, and must not pulse twice. */
export const isDoubleTap = (lastTapAt = 0) => Math.abs(Date.now() - lastTapAt) < DOUBLE_TAP_MS;
