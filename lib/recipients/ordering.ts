export type Heights = Record<string, number>;

const USUAL_ROW_HEIGHT = 69;

// These also run on the UI thread, during a drag.

export function withMoved(order: string[], id: string, index: number) {
  "worklet";
  const others = order.filter((other) => other !== id);
  others.splice(index, 0, id);
  return others;
}

export function heightOf(ids: string[], heights: Heights) {
  "worklet";
  return ids.reduce((sum, id) => sum + (heights[id] ?? USUAL_ROW_HEIGHT), 0);
}

/** Where a row belongs when its top edge is dragged to `top`: past each row whose middle it has crossed. */
export function indexAt(order: string[], heights: Heights, id: string, top: number) {
  "worklet";
  const others = order.filter((other) => other !== id);
  return others.filter(
    (other, index) => heightOf(others.slice(0, index), heights) + heightOf([other], heights) / 2 < top,
  ).length;
}

/** A row at the moment it is lifted, and the part of its list that then shows. Tops count from the list's own. */
export interface Grip {
  rowTop: number;
  rowHeight: number;
  listHeight: number;
  viewTop: number;
  viewHeight: number;
}

const EDGE = 56;
const FULL_SPEED_DEPTH = 96;
const FULL_SPEED_PER_MS = 0.9;
const END_MARGIN = 12;

function within(value: number, lowest: number, highest: number) {
  "worklet";
  return Math.min(Math.max(value, lowest), highest);
}

function roomAround({ rowTop, rowHeight, viewTop, viewHeight }: Grip) {
  "worklet";
  return { above: rowTop - viewTop, below: viewTop + viewHeight - rowTop - rowHeight };
}

/** The row follows the finger and the scrolling, but leaves neither the view nor the list. */
export function draggedTop(grip: Grip, travel: number, scrolled: number) {
  "worklet";
  const { above, below } = roomAround(grip);
  const travelInView = within(travel, -Math.max(above, 0), Math.max(below, 0));
  return within(grip.rowTop + travelInView + scrolled, 0, grip.listHeight - grip.rowHeight);
}

/**
 * How far the page has scrolled since the lift, one frame later. It goes faster the deeper the row is pushed into an
 * edge of the view, and stops at the list's end. A row that is lifted inside an edge scrolls nothing until it is pushed.
 */
export function scrolledAfter(elapsedMs: number, grip: Grip, travel: number, scrolled: number) {
  "worklet";
  const { above, below } = roomAround(grip);
  const depth = travel - within(travel, -Math.max(above - EDGE, 0), Math.max(below - EDGE, 0));
  const step = within(depth / FULL_SPEED_DEPTH, -1, 1) * FULL_SPEED_PER_MS * elapsedMs;
  const atStart = -grip.viewTop - END_MARGIN;
  const atEnd = grip.listHeight + END_MARGIN - grip.viewTop - grip.viewHeight;
  return within(scrolled + step, Math.min(atStart, scrolled), Math.max(atEnd, scrolled));
}
