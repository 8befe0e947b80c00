import type { Screens } from "../navigation/types";

export type PermissionRoutes = { Permissions: undefined };

export const permissionScreens: Screens<PermissionRoutes> = {};
