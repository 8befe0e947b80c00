import type { Screens } from "../navigation/types";
import { Permissions } from "./permissions";

export type PermissionRoutes = { Permissions: undefined };

export const permissionScreens: Screens<PermissionRoutes> = {
  Permissions: { path: "permissions", component: Permissions },
};
