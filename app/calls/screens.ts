import { useUnseenMissed } from "@/lib/calls/history";
import type { Screens, Tab } from "../navigation/types";
import { CallDetail } from "./call-detail";
import { CallHistory } from "./call-history";
import { RingSettings } from "./ring-settings";

export type CallRoutes = { CallDetail: { callId: string }; RingSettings: undefined };

export const callScreens: Screens<CallRoutes> = {
  CallDetail: { path: "calls/:callId", component: CallDetail },
  RingSettings: { path: "ringing", component: RingSettings, siteless: true },
};

export const callsTab: Tab = { component: CallHistory, useBadge: useUnseenMissed };
