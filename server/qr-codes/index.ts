import type { FeatureFactory } from "../platform/feature";
import { qrCodeRoutes } from "./routes";

export { revokeUnitCodes, sitePageUrl } from "./codes";

export const qrCodesFeature: FeatureFactory = (platform) => ({ routes: qrCodeRoutes(platform) });
