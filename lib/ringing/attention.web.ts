/** A tab can be visible and still lie behind another window. */
export const isInView = () => document.hasFocus();

export const onPageClosing = (handle: () => void) => addEventListener("pagehide", handle);
