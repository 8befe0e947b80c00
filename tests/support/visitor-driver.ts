import { failOnPageErrors, socketReady } from "./app-driver";
import { recordMedia } from "./media-stats";

/** Opens a QR code's page, with its media recorded. Resolves once the server has accepted its socket. */
export async function openVisitorPage(page, server, qrCode) {
  failOnPageErrors(page);
  await recordMedia(page);
  await Promise.all([socketReady(page), page.goto(`${server.url}/v/${qrCode.token}`)]);
  return page;
}
