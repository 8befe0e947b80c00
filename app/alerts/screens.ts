import type { Screens, Tab } from "../navigation/types";

export type AlertRoutes = { ComposeAlert: undefined };

export const alertScreens: Screens<AlertRoutes> = {};

export const alertsTab: Tab = { component: () => null };
