import type { Screens, Tab } from "../navigation/types";
import { ReservationEditor } from "./reservation-editor";
import { Reservations } from "./reservations";
import { Rooms } from "./rooms";
import { Services } from "./services";

export type StayRoutes = {
  Reservations: { roomUnitId?: string } | undefined;
  Reservation: { reservationId?: string; roomUnitId?: string } | undefined;
};

export const stayScreens: Screens<StayRoutes> = {
  Reservations: { path: "reservations", component: Reservations },
  Reservation: { path: "reservation", component: ReservationEditor },
};

export const roomsTab: Tab = { component: Rooms };

export const servicesTab: Tab = { component: Services };
