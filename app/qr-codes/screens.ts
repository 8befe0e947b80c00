import type { Screens } from "../navigation/types";

export type QrCodeRoutes = { QrCode: { unitId?: string } | undefined; PrintSheets: undefined };

export const qrCodeScreens: Screens<QrCodeRoutes> = {};
