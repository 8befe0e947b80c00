import type { Screens, Tab } from "../navigation/types";

export type CallRoutes = { CallDetail: { callId: string }; RingSettings: undefined };

export const callScreens: Screens<CallRoutes> = {};

export const callsTab: Tab = { component: () => null };
