import { z } from "zod";
import { RequestError } from "../api/errors";
import { exchange } from "../api/transport";
import { i18n } from "../i18n";
import { setServerAddress } from "../session/server-address";

/** A host, or any link of that server, to the server's origin. HTTPS unless it says otherwise. */
const serverOrigin = z
  .string()
  .trim()
  .toLowerCase()
  .transform((typed) => (typed.includes("://") ? typed : `https://${typed}`))
  .transform((link) => /^https?:\/\/[^\s/?#@]+(?=[/?#]|$)/.exec(link)?.[0])
  .pipe(z.string("Enter an address such as intercom.example.com"));

export const serverChoice = z.object({ address: serverOrigin });

export async function chooseServer(choice: z.input<typeof serverChoice>) {
  const { address } = serverChoice.parse(choice);
  try {
    await exchange({ baseURL: address, url: "/health" });
  } catch {
    const message = i18n.t("accounts:server.notFound");
    throw new RequestError({ code: "invalid", message, fields: { address: message } });
  }
  await setServerAddress(address);
}
