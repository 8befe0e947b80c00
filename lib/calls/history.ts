import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { callsApi, type Call, type CallFilter } from "@shared/calls/api";
import { request } from "../api/request";
import { formatDay } from "../dates";
import { useOnline } from "../network/online";
import { refreshTopics } from "../queries/client";
import { usePagedList, useRecord } from "../queries/hooks";
import { useActiveStanding } from "../session/me";

export const useCalls = (siteId: string, filter: CallFilter) =>
  usePagedList("calls", callsApi.list, { params: { id: siteId }, query: { filter } });

export const useCall = (callId: string) => useRecord("calls", callsApi.read, { params: { id: callId } });

export function useCallSummary(siteId: string | undefined) {
  const { data } = useRecord("calls", callsApi.summary, { params: { id: siteId ?? "" }, enabled: !!siteId });
  const online = useOnline();
  return { unseenMissed: data?.unseenMissed ?? 0, holding: (online && data?.holding) || 0 };
}

export const useUnseenMissed = () => useCallSummary(useActiveStanding()?.site.id).unseenMissed;

/** Clears the badge on coming to the list. A call missed while it stays open, as at an empty desk, keeps its badge. */
export function useMarkSeenOnArrival(siteId: string) {
  const arrived = useIsFocused();
  const online = useOnline();
  useEffect(() => {
    if (!arrived || !online) return;
    request(callsApi.markSeen, { params: { id: siteId } }).then(
      () => refreshTopics("calls"),
      // The badge stays, and the next visit tries again.
      () => {},
    );
  }, [arrived, online, siteId]);
}

export const wasMissed = ({ state, outgoing }: Call) => !outgoing && (state === "missed" || state === "declined");

/** The calls, with a day's name before the first of each day. */
export function withDayHeadings(calls: Call[], zone: string) {
  let lastDay: string | undefined;
  return calls.flatMap((call): (Call | string)[] => {
    const day = formatDay(call.startedAt, zone);
    if (day === lastDay) return [call];
    lastDay = day;
    return [day, call];
  });
}
