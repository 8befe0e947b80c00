/** A tab can be visible and still lie behind another window. */
export const isInView = () => document.hasFocus();

export const askBeforeClosing = (matters: () => boolean) =>
  addEventListener("beforeunload", (event) => matters() && event.preventDefault());
