import type { SheetKind } from "@/lib/qr-codes/print-run";
import type { Screens } from "../navigation/types";
import { PrintSheets } from "./print-sheets";
import { QrCodePage } from "./qr-code";

export type QrCodeRoutes = { QrCode: { unitId?: string } | undefined; PrintSheets: { sheet?: SheetKind } | undefined };

export const qrCodeScreens: Screens<QrCodeRoutes> = {
  QrCode: { path: "qr-code", component: QrCodePage },
  PrintSheets: { path: "print-sheets", component: PrintSheets },
};
