import { selectionAsync } from "expo-haptics";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "@/components/ui";
import { heightOf, indexAt, withMoved, type Heights } from "@/lib/recipients/ordering";

const SETTLE = { duration: 160 };

// A device with no motor has nothing to report.
const tick = () => void selectionAsync().catch(() => {});

interface RowProps {
  id: string;
  order: SharedValue<string[]>;
  heights: Heights;
  draggable: boolean;
  onMeasured(height: number): void;
  onDrop(id: string, index: number): void;
  children: ReactNode;
}

function SortableRow({ id, order, heights, draggable, onMeasured, onDrop, children }: RowProps) {
  const drag = useSharedValue<{ startOrder: string[]; startTop: number; top: number } | null>(null);

  const pan = Gesture.Pan()
    .withTestId(`drag-${id}`)
    .minDistance(1)
    .onStart(() => {
      const startOrder = order.get();
      const startTop = heightOf(startOrder.slice(0, startOrder.indexOf(id)), heights);
      drag.set({ startOrder, startTop, top: startTop });
      scheduleOnRN(tick);
    })
    .onUpdate(({ translationY }) => {
      const held = drag.get();
      if (!held) return;
      const lowest = heightOf(held.startOrder, heights) - heightOf([id], heights);
      const top = Math.min(Math.max(held.startTop + translationY, 0), lowest);
      drag.set({ ...held, top });
      const index = indexAt(order.get(), heights, id, top);
      if (index === order.get().indexOf(id)) return;
      order.set(withMoved(order.get(), id, index));
      scheduleOnRN(tick);
    })
    .onEnd((_event, completed) => {
      if (completed) scheduleOnRN(onDrop, id, order.get().indexOf(id));
      else order.set(drag.get()?.startOrder ?? order.get());
      drag.set(null);
    });

  const placement = useAnimatedStyle(() => {
    const resting = heightOf(order.get().slice(0, order.get().indexOf(id)), heights);
    const held = drag.get();
    return {
      transform: [{ translateY: held ? held.top : withTiming(resting, SETTLE) }],
      zIndex: held ? 1 : 0,
      opacity: held ? 0.9 : 1,
    };
  });

  return (
    <Animated.View
      style={[styles.row, placement]}
      onLayout={({ nativeEvent }) => onMeasured(nativeEvent.layout.height)}
    >
      <View className="flex-row border-b border-border bg-surface">
        <View className="flex-1">{children}</View>
        {draggable && (
          <GestureDetector gesture={pan}>
            <View
              aria-hidden
              testID="drag-handle"
              collapsable={false}
              className="-ml-3 w-12 items-center justify-center web:cursor-grab"
            >
              <Icon name="drag-handle" size={24} color="muted" />
            </View>
          </GestureDetector>
        )}
      </View>
    </Animated.View>
  );
}

interface Props<Item> {
  items: Item[];
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactNode;
  draggable: boolean;
  onDrop(id: string, index: number): void;
}

/** Rows are placed from their measured heights, so large text works and nothing jumps when a drop is saved. */
export function SortableList<Item>({ items, keyOf, renderItem, draggable, onDrop }: Props<Item>) {
  const ids = items.map(keyOf);
  const signature = ids.join();
  const order = useSharedValue(ids);
  const [heights, setHeights] = useState<Heights>({});
  useEffect(() => order.set(signature.split(",")), [order, signature]);

  return (
    <View className="-mb-px" style={{ height: heightOf(ids, heights) }}>
      {items.map((item, index) => {
        const id = keyOf(item);
        // A screen that is covered by another measures as nothing.
        const onMeasured = (height: number) => height > 0 && setHeights((known) => ({ ...known, [id]: height }));
        return (
          <SortableRow key={id} {...{ id, order, heights, draggable, onMeasured, onDrop }}>
            {renderItem(item, index)}
          </SortableRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ row: { position: "absolute", top: 0, left: 0, right: 0 } });
