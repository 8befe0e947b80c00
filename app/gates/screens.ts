import type { Screens } from "../navigation/types";
import { AccessLog } from "./access-log";
import { AccessPoints } from "./access-points";

export type GateRoutes = { AccessPoints: undefined; AccessLog: undefined };

export const gateScreens: Screens<GateRoutes> = {
  AccessPoints: { path: "access-points", component: AccessPoints },
  AccessLog: { path: "access-log", component: AccessLog },
};
