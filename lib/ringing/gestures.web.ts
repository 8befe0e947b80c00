/** A browser lets a tab make sound only once someone has clicked or typed in it. */
export function onEveryGesture(listener: () => void) {
  for (const gesture of ["click", "keydown"]) addEventListener(gesture, listener, { capture: true });
}
