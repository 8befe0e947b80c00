/** A tab can be visible and still lie behind another window. */
export const isInView = () => document.hasFocus();
