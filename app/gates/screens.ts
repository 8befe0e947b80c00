import type { Screens } from "../navigation/types";

export type GateRoutes = { AccessPoints: undefined; AccessLog: undefined };

export const gateScreens: Screens<GateRoutes> = {};
