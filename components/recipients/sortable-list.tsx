import { clsx } from "clsx";
import { useState, type ReactNode, type RefObject } from "react";
import { StyleSheet, View, type ScrollView } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Icon } from "@/components/ui";
import { heightOf, type Heights } from "@/lib/recipients/ordering";
import { useRowDrag, type RowDrag } from "@/lib/recipients/use-row-drag";

const SETTLE = { duration: 160 };

interface RowProps {
  id: string;
  drag: RowDrag;
  heights: Heights;
  draggable: boolean;
  onMeasured(height: number): void;
  children: ReactNode;
}

function SortableRow({ id, drag, heights, draggable, onMeasured, children }: RowProps) {
  const { order, held, glides, heldId, gestureOf } = drag;
  const lifted = heldId === id;
  const placement = useAnimatedStyle(() => {
    const row = held.get();
    const resting = heightOf(order.get().slice(0, order.get().indexOf(id)), heights);
    const isHeld = row?.id === id;
    const top = isHeld ? row.top : glides.get() ? withTiming(resting, SETTLE) : resting;
    return { transform: [{ translateY: top }], zIndex: isHeld ? 1 : 0 };
  });

  return (
    <Animated.View
      style={[styles.row, placement]}
      onLayout={({ nativeEvent }) => onMeasured(nativeEvent.layout.height)}
    >
      <View className="flex-row border-b border-border bg-surface">
        {lifted && <View className="absolute inset-0 rounded-2xl border border-primary bg-primary/10" />}
        <View className="flex-1">{children}</View>
        {/* A handle that went away under the finger would never end its drag. */}
        {(draggable || lifted) && (
          <GestureDetector gesture={gestureOf(id)}>
            <View
              aria-hidden
              testID="drag-handle"
              collapsable={false}
              className={clsx(
                "-ml-3 w-12 items-center justify-center",
                lifted ? "web:cursor-grabbing" : "web:cursor-grab",
              )}
            >
              <Icon name="drag-handle" size={24} color={lifted ? "primary" : "muted"} />
            </View>
          </GestureDetector>
        )}
      </View>
    </Animated.View>
  );
}

export interface SortableListProps<Item> {
  items: Item[];
  keyOf(item: Item): string;
  /** During a drag, `index` is where the row would end up. */
  renderItem(item: Item, index: number): ReactNode;
  draggable: boolean;
  page: RefObject<ScrollView | null>;
  onDrop(id: string, index: number): void;
}

/** Rows are placed from their measured heights, so large text works and nothing jumps when a drop is saved. */
export function SortableList<Item>({ items, keyOf, renderItem, draggable, page, onDrop }: SortableListProps<Item>) {
  const ids = items.map(keyOf);
  const [heights, setHeights] = useState<Heights>({});
  const drag = useRowDrag({ ids, heights, page, onDrop });
  const { list, shownOrder } = drag;

  return (
    <View ref={list} collapsable={false} className="-mb-px" style={{ height: heightOf(ids, heights) }}>
      {items.map((item) => {
        const id = keyOf(item);
        // A screen that is covered by another measures as nothing.
        const onMeasured = (height: number) => height > 0 && setHeights((known) => ({ ...known, [id]: height }));
        return (
          <SortableRow key={id} {...{ id, drag, heights, draggable, onMeasured }}>
            {renderItem(item, shownOrder.indexOf(id))}
          </SortableRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ row: { position: "absolute", top: 0, left: 0, right: 0 } });
