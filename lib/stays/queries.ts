import { MINUTE } from "@shared/durations";
import { staysApi, type RoomFilter } from "@shared/stays/api";
import { unitsApi } from "@shared/units/api";
import { usePagedList, useRecord } from "../queries/hooks";
import { useStanding } from "../session/me";

export const useRoom = (roomId: string | undefined) =>
  useRecord("units", unitsApi.read, { params: { id: roomId ?? "" }, enabled: !!roomId }).data;

export const useRooms = (query: { q?: string; filter?: RoomFilter }) =>
  usePagedList("stays", staysApi.rooms, {
    params: { id: useStanding().site.id },
    query,
    transient: !!query.q,
    // Nothing announces midnight, when "today" changes, and a desk leaves this open all night.
    refetchInterval: 5 * MINUTE,
  });

export const useReservations = (query: { q?: string; roomUnitId?: string }, enabled = true) =>
  usePagedList("stays", staysApi.list, { params: { id: useStanding().site.id }, query, enabled, transient: !!query.q });
