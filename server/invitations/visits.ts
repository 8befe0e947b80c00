import { and, eq } from "drizzle-orm";
import { can, refusalOf } from "@shared/access/authority";
import type { Problem } from "@shared/api/errors";
import { invitationsApi } from "@shared/invitations/api";
import { isInWindow, nextOpening } from "@shared/invitations/window";
import type { DecodedVisit } from "@shared/visits/api";
import { standingIn } from "../access";
import { openerOf, pointsOfSite, statusOf } from "../gates";
import { addressKey } from "../platform/addresses";
import { deadLink, Refusal } from "../platform/errors";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { qrCodes } from "../qr-codes/tables";
import type { Link } from "../visits";
import { selectInvitations, stateOf, type InvitationRecord } from "./records";
import { invitations } from "./tables";

type Reader = Pick<Platform, "db" | "clock">;

const notOnInvitation: Problem = { code: "forbidden", message: "This link does not open that access point" };
const outsideWindow: Problem = { code: "forbidden", message: "This invitation does not open anything at this time" };

/** Undefined once the invitation has expired or been revoked, or its creator has left. */
export async function findInvitationLink({ db, clock }: Reader, token: string): Promise<Link | undefined> {
  const [record] = await selectInvitations(db, eq(invitations.token, token));
  if (!record || stateOf(record, clock.now()) !== "active") return undefined;
  const { id, unitId, guestName } = record.invitation;
  return { kind: "invitation", id, site: record.site, unitId, guestName };
}

/** An invitation lends its creator's authority, as that stands now. */
async function lentAuthority(reader: Reader, { invitation, site, unit, creator }: InvitationRecord) {
  const standing = await standingIn(reader, creator.id, site.id);
  const problem = refusalOf(standing, "invitation.create", { unit });
  const held = invitation.accessPointIds.filter((accessPointId) => can(standing, "gate.open", { accessPointId }));
  return { accessPointIds: problem ? [] : held, unpaid: problem?.code === "upgrade_required" ? problem : undefined };
}

/** What an invitation adds to the visitor page. */
export async function invitedAccess(
  reader: Reader,
  invitationId: string,
): Promise<Pick<DecodedVisit, "accessPoints" | "invitation">> {
  const [record] = await selectInvitations(reader.db, eq(invitations.id, invitationId));
  if (!record) throw deadLink();
  const { invitation, site } = record;
  const { accessPointIds } = await lentAuthority(reader, record);
  const points = await pointsOfSite(reader.db, site.id, accessPointIds);
  const now = reader.clock.now();
  const opensAnything = points.length > 0;
  const opensNow = opensAnything && isInWindow(invitation, site.timezone, now);
  return {
    accessPoints: points.map((point) => ({
      id: point.id,
      name: point.name,
      online: statusOf(point, now) === "online",
    })),
    invitation: {
      guestName: invitation.guestName,
      opensNow,
      opensNextAt: opensAnything && !opensNow ? nextOpening(invitation, site.timezone, now) : null,
    },
  };
}

async function refusalOfPress(reader: Reader, record: InvitationRecord, accessPointId: string) {
  if (stateOf(record, reader.clock.now()) !== "active") return deadLink();
  const { accessPointIds, unpaid } = await lentAuthority(reader, record);
  if (unpaid) return unpaid;
  if (!accessPointIds.includes(accessPointId)) return notOnInvitation;
  return isInWindow(record.invitation, record.site.timezone, reader.clock.now()) ? undefined : outsideWindow;
}

export function invitedOpenRoute(platform: Platform) {
  const { db } = platform;
  const opener = openerOf(platform);
  const limiter = platform.limiter({
    name: "invited-presses",
    times: 30,
    seconds: 60,
    message: "At most 30 presses a minute. Wait a moment and try again",
  });

  async function refusalOfOtherToken(token: string) {
    const isQrCode = await db.$count(qrCodes, and(eq(qrCodes.token, token), eq(qrCodes.revoked, false)));
    return isQrCode ? new Refusal("forbidden", "A QR code can call, and cannot open anything") : deadLink();
  }

  return route(invitationsApi.open, async ({ params: { token }, body: { accessPointId }, address, arrival }) => {
    await limiter.take(addressKey(address));
    const [record] = await selectInvitations(db, eq(invitations.token, token));
    if (!record) throw await refusalOfOtherToken(token);

    const [point] = await pointsOfSite(db, record.site.id, [accessPointId]);
    const problem = await refusalOfPress(platform, record, accessPointId);
    if (!point) {
      const { code, message } = problem ?? notOnInvitation;
      throw new Refusal(code, message);
    }

    const press = {
      point,
      arrival,
      means: "invitation",
      actor: record.invitation.id,
      guestName: record.invitation.guestName,
    } as const;
    if (problem) throw await opener.refuse(press, problem);
    const { outcome } = await opener.open(press);
    return { result: await outcome };
  });
}
