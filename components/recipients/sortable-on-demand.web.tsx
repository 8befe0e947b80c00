import { clsx } from "clsx";
import { useEffect } from "react";
import { View } from "react-native";
import { create } from "zustand";
import type { SortableList, SortableListProps } from "./sortable-list";

const useChunk = create<{ SortableList?: typeof SortableList }>(() => ({}));

// A failure is not kept, so the next visit tries again. Meanwhile rows move by their buttons.
const fetchChunk = () =>
  import("./sortable-list").then(
    (chunk) => useChunk.setState({ SortableList: chunk.SortableList }),
    () => {},
  );

/** The drag libraries are large, so a browser fetches them on first need, and shows plain rows until they come. */
export function SortableOnDemand<Item>(props: SortableListProps<Item>) {
  const { items, keyOf, renderItem, draggable } = props;
  const chunk = useChunk();
  const missing = draggable && !chunk.SortableList;
  useEffect(() => {
    if (missing) void fetchChunk();
  }, [missing]);

  if (chunk.SortableList) return <chunk.SortableList {...props} />;
  return items.map((item, index) => (
    <View key={keyOf(item)} className={clsx(index > 0 && "border-t border-border")}>
      {renderItem(item, index)}
    </View>
  ));
}
