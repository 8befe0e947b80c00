import { and, eq, not } from "drizzle-orm";
import type { SiteType, UnitKind } from "@shared/sites/types";
import { findInvitationLink } from "../invitations";
import { prepared, slot } from "../platform/database/prepared";
import { deadLink, found } from "../platform/errors";
import type { Platform } from "../platform/platform";
import type { Identity } from "../platform/sockets/client";
import { qrCodes } from "../qr-codes/tables";
import { sites } from "../sites/tables";

/** What a visitor holds: a QR code's token or an invitation's. */
export interface Link {
  kind: "qrCode" | "invitation";
  id: string;
  site: { id: string; name: string; type: SiteType; timezone: string };
  /** Null for the code of a whole site. */
  unitId: string | null;
  /** The name on an invitation. */
  guestName?: string;
}

const workingCode = prepared((db) =>
  db
    .select({
      id: qrCodes.id,
      unitId: qrCodes.unitId,
      site: { id: sites.id, name: sites.name, type: sites.type, timezone: sites.timezone },
    })
    .from(qrCodes)
    .innerJoin(sites, eq(sites.id, qrCodes.siteId))
    .where(and(eq(qrCodes.token, slot("token", "text")), not(qrCodes.revoked)))
    .prepare("working_qr_code"),
);

/** The link, while it is good; otherwise a 410. */
export async function openLink(platform: Platform, token: string): Promise<Link> {
  if (!/^[\w-]+$/.test(token)) throw deadLink();
  const [code] = await workingCode(platform.db).execute({ token });
  const link: Link | undefined = code ? { kind: "qrCode", ...code } : await findInvitationLink(platform, token);
  if (!link) throw deadLink();
  return link;
}

type Visitor = Extract<Identity, { kind: "visitor" }>;

const linksHeld = new WeakMap<Visitor, Link>();

export async function identifyVisitor(platform: Platform, linkToken: string): Promise<Visitor> {
  return { kind: "visitor", linkId: (await openLink(platform, linkToken)).id, linkToken };
}

export async function confirmVisitor(platform: Platform, visitor: Visitor) {
  linksHeld.set(visitor, await openLink(platform, visitor.linkToken));
}

/** The link as it was when last confirmed, which happens before each frame. */
export const linkHeldBy = (visitor: Visitor) => found(linksHeld.get(visitor), "link");

/** Service units stay within reach of every link, for when nobody answers. A site's code never reaches a room. */
export const linkReaches = (link: Link, unit: { id: string; siteId: string; kind: UnitKind }) =>
  unit.siteId === link.site.id &&
  (unit.kind === "serviceUnit" || (link.unitId ? link.unitId === unit.id : unit.kind !== "room"));

/** Closes the sockets of links whose revocation has been committed. */
export function dismissLinks({ sockets }: Platform, linkIds: string[]) {
  const { code, message } = deadLink();
  for (const linkId of linkIds) sockets.dismiss({ linkId }, { code, message });
}
