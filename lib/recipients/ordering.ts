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
