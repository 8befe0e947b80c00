import { selectionAsync } from "expo-haptics";
import { useEffect, useState, type RefObject } from "react";
import type { ScrollView, View } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import {
  measure,
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { draggedTop, heightOf, indexAt, scrolledAfter, withMoved, type Grip, type Heights } from "./ordering";

// After a stall, the page must not leap past the place that the person was aiming for.
const LONGEST_FRAME_MS = 50;

// A device with no motor has nothing to report.
const tick = () => void selectionAsync().catch(() => {});

interface Held {
  id: string;
  grip: Grip;
  /** As at the lift. A row that gains or loses its Primary tag must not move the line that it has just crossed. */
  heights: Heights;
  startOrder: string[];
  startOffset: number;
  travel: number;
  top: number;
}

interface Options {
  ids: string[];
  heights: Heights;
  /** What the list lies in. It scrolls while a row is held at its edge. */
  page: RefObject<ScrollView | null>;
  onDrop(id: string, index: number): void;
}

/** Drags one row of a list at a time. `order` and `held` live on the UI thread, so a drag waits for no render. */
export function useRowDrag({ ids, heights, page: pageRef, onDrop }: Options) {
  const list = useAnimatedRef<View>();
  const page = useAnimatedRef<ScrollView>();
  useEffect(() => void page(pageRef.current), [page, pageRef]);
  const offset = useScrollOffset(page);
  const order = useSharedValue(ids);
  const held = useSharedValue<Held | null>(null);
  // Until a first drag, rows move only because they were measured, and should be in place at once.
  const glides = useSharedValue(false);
  const [preview, setPreview] = useState<{ heldId: string; order: string[] }>();
  const heldId = preview?.heldId;
  const signature = ids.join();
  useEffect(() => order.set(signature.split(",")), [order, signature]);

  function follow(row: Held) {
    "worklet";
    const top = draggedTop(row.grip, row.travel, offset.get() - row.startOffset);
    held.set({ ...row, top });
    const index = indexAt(order.get(), row.heights, row.id, top);
    if (index === order.get().indexOf(row.id)) return;
    order.set(withMoved(order.get(), row.id, index));
    scheduleOnRN(setPreview, { heldId: row.id, order: order.get() });
    scheduleOnRN(tick);
  }

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const row = held.get();
    if (!row) return;
    const elapsedMs = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
    const next = row.startOffset + scrolledAfter(elapsedMs, row.grip, row.travel, offset.get() - row.startOffset);
    if (next !== offset.get()) scrollTo(page, 0, next, false);
    offset.set(next);
    follow(row);
  }, false);
  useEffect(() => edgeScroll.setActive(heldId !== undefined), [edgeScroll, heldId]);

  function lift(id: string) {
    "worklet";
    const startOrder = order.get();
    const rowTop = heightOf(startOrder.slice(0, startOrder.indexOf(id)), heights);
    const listHeight = heightOf(startOrder, heights);
    const pageBox = measure(page);
    const listBox = measure(list);
    const view =
      pageBox && listBox
        ? { viewTop: pageBox.pageY - listBox.pageY, viewHeight: pageBox.height }
        : { viewTop: 0, viewHeight: listHeight };
    const grip = { rowTop, rowHeight: heightOf([id], heights), listHeight, ...view };
    glides.set(true);
    held.set({ id, grip, heights, startOrder, startOffset: offset.get(), travel: 0, top: rowTop });
    scheduleOnRN(setPreview, { heldId: id, order: startOrder });
    scheduleOnRN(tick);
  }

  const gestureOf = (id: string) =>
    Gesture.Pan()
      .withTestId(`drag-${id}`)
      .minDistance(1)
      .onStart(() => {
        if (!held.get()) lift(id);
      })
      .onUpdate(({ translationY }) => {
        const row = held.get();
        if (row?.id === id) follow({ ...row, travel: translationY });
      })
      .onEnd((_event, completed) => {
        const row = held.get();
        if (row?.id !== id) return;
        if (completed) scheduleOnRN(onDrop, id, order.get().indexOf(id));
        else order.set(row.startOrder);
        held.set(null);
        scheduleOnRN(setPreview, undefined);
      });

  return { list, order, held, glides, heldId, shownOrder: preview?.order ?? ids, gestureOf };
}

export type RowDrag = ReturnType<typeof useRowDrag>;
