import { useState } from "react";
import { SelectField, type FieldProps } from "@/components/ui";
import { useDebounced } from "@/hooks/use-debounced";
import { useStanding } from "@/lib/session/me";
import { useRooms } from "@/lib/stays/queries";
import { describeRoom } from "@/lib/stays/words";

/** Picks a room, showing who is in each and who comes next, so that a free one is plain to see. */
export function RoomField(field: FieldProps<string> & { valueLabel?: string }) {
  const { timezone } = useStanding().site;
  const [search, onSearch] = useState("");
  const list = useRooms({ q: useDebounced(search.trim()) || undefined });
  const options = list.items.map((room) => ({
    value: room.id,
    label: room.label,
    detail: describeRoom(room, timezone),
  }));
  return <SelectField {...field} options={options} remote={{ search, onSearch, list }} />;
}
