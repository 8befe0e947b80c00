import type { Screens, Tab } from "../navigation/types";

export type StayRoutes = { Reservation: { reservationId?: string; roomUnitId?: string } | undefined };

export const stayScreens: Screens<StayRoutes> = {};

export const roomsTab: Tab = { component: () => null };

export const servicesTab: Tab = { component: () => null };
