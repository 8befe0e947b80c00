import { endpointsByArea } from "@shared/api/catalog";
import { HOUR } from "@shared/durations";
import { MEMBERS } from "./cast";
import { invitationTo } from "./gates";

export const endpoints = Object.values(endpointsByArea).flatMap((area) => Object.values(area));
export const nameOf = ({ method, path }) => `${method} ${path}`;

/** These need no sign-in: a password, a token or a link is their authority. */
export const PUBLIC_ROUTES = [
  "GET /health",
  "POST /auth/register",
  "POST /auth/login",
  "POST /auth/refresh",
  "POST /auth/forgot-password",
  "POST /auth/reset-password",
  "GET /visit/:token",
  "POST /visit/:token/open",
];

/** Any account may call these. They name no record, and act on the caller's own or on a code that the caller holds. */
export const ACCOUNT_ROUTES = [
  "POST /auth/logout",
  "GET /me",
  "PATCH /me",
  "DELETE /me",
  "PUT /me/password",
  "PUT /me/push-token",
  "GET /me/stays",
  "GET /alerts",
  "GET /alerts/unread",
  "POST /alerts/read",
  "POST /sites",
  "POST /claims",
  "POST /claims/preview",
  "POST /join-requests",
  "POST /join-requests/preview",
];

const MANAGER = ["manager"];
const KEEPERS = ["manager", "resident"];
const HOUSEHOLD = [...KEEPERS, "recipient"];

const email = "new@example.com";
const csv = "label\n900\n";
const pointFields = { name: "Gate", deviceId: "relay" };
const alert = { title: "Water", body: "Off at noon" };

const on = (name) => (body?) => (scene) => ({ id: scene[name].id, body });
const onNew = (maker) => (body?) => async (scene) => ({ id: (await scene[maker]()).id, body });
const [site, flat, point, stay] = ["site", "flat", "point", "stay"].map(on);
const [newUnit, newPoint, newStay, newFlatmate] = ["newUnit", "newPoint", "newStay", "newFlatmate"].map(onNew);

const inSite = (parts) => async (scene) => ({ id: scene.site.id, ...(await parts(scene)) });
const aboutFlat = inSite((scene) => ({ query: { unitId: scene.flat.id } }));
const flatBatch = inSite((scene) => ({ body: { unitIds: [scene.nextDoor.id] } }));
const invite = (role) => async (scene) => ({ id: (await scene.newInvite(role)).id });
const flatmate = (body?) => async (scene) => ({ id: scene.flat.id, userId: (await scene.newFlatmate()).userId, body });

const OWN_SITE = { ownSite: true };

/**
 * A route, the roles that may call it, and what makes a valid request of it. Every other role must be refused. A rule
 * that would spoil the site for the others gets one of its own.
 */
export const SITE_ROUTES = [
  ["GET /sites/:id", MANAGER, site()],
  ["PATCH /sites/:id", MANAGER, site({ name: "Renamed" })],
  ["POST /sites/:id/join-code", MANAGER, site(), OWN_SITE],
  ["DELETE /sites/:id", MANAGER, site(), OWN_SITE],
  ["GET /sites/:id/subscription", MEMBERS, site()],
  ["POST /sites/:id/subscription/purchases", MANAGER, site({ plan: "plus" })],

  ["POST /sites/:id/units", MANAGER, site({ label: "Annex", kind: "room" })],
  ["GET /sites/:id/units", MEMBERS, site()],
  ["GET /units/:id", HOUSEHOLD, flat()],
  ["PATCH /units/:id", KEEPERS, flat({ qrCallsPaused: false })],
  ["PATCH /units/:id", MANAGER, (scene) => ({ id: scene.flat.id, body: { label: scene.flat.label } })],
  ["DELETE /units/:id", MANAGER, newUnit()],
  ["POST /sites/:id/units/import", MANAGER, site(csv)],
  ["POST /sites/:id/units/import/preview", MANAGER, site(csv)],
  ["GET /sites/:id/units/import", MANAGER, site()],
  ["POST /sites/:id/units/slips", MANAGER, flatBatch],

  ["GET /sites/:id/people", MANAGER, site()],
  ["GET /sites/:id/claims", MANAGER, site()],
  ["POST /claims/:id/renew", KEEPERS, invite("recipient")],
  ["POST /claims/:id/renew", MANAGER, invite("resident")],
  ["DELETE /claims/:id", KEEPERS, invite("recipient")],
  ["DELETE /claims/:id", MANAGER, invite("resident")],
  ["GET /sites/:id/join-requests", MANAGER, site()],
  [
    "POST /sites/:id/join-requests/approve",
    MANAGER,
    inSite(async (scene) => ({ body: { membershipIds: [(await scene.newApplicant()).id] } })),
  ],
  ["PATCH /memberships/:id", MANAGER, newFlatmate({ role: "resident" })],
  ["DELETE /memberships/:id", MANAGER, newFlatmate()],
  ["POST /sites/:id/managers", MANAGER, site({ email })],
  [
    "PUT /sites/:id/managers/:userId",
    MANAGER,
    inSite(async (scene) => ({ userId: (await scene.newFlatmate()).userId })),
  ],
  ["POST /sites/:id/handover", MANAGER, inSite((scene) => ({ body: { userId: scene.resident.id } })), OWN_SITE],
  ["POST /sites/:id/leave", [...MEMBERS, "earlyGuest", "applicant"].reverse(), site(), OWN_SITE],

  ["GET /units/:id/recipients", HOUSEHOLD, flat()],
  ["POST /units/:id/recipients", KEEPERS, flat({ email, role: "recipient" })],
  ["POST /units/:id/recipients", MANAGER, flat({ email, role: "resident" })],
  [
    "PUT /units/:id/recipients/order",
    KEEPERS,
    async ({ manager, flat: { id } }) => {
      const { items } = await manager.get(`/units/${id}/recipients`);
      return { id, body: { userIds: items.map(({ userId }) => userId) } };
    },
  ],
  ["PUT /units/:id/recipients/:userId", MANAGER, (scene) => ({ id: scene.desk.id, userId: scene.manager.id })],
  ["PATCH /units/:id/recipients/:userId", KEEPERS, flatmate({ available: false })],
  [
    "PATCH /units/:id/recipients/:userId",
    HOUSEHOLD,
    (scene) => ({ id: scene.flat.id, userId: scene.recipient.id, body: { available: true } }),
  ],
  ["DELETE /units/:id/recipients/:userId", KEEPERS, flatmate()],
  ["GET /sites/:id/availability", MEMBERS, site()],
  ["PUT /sites/:id/availability", MEMBERS, site({ available: true })],

  ["POST /sites/:id/qr-codes", MANAGER, site({})],
  ["POST /sites/:id/qr-codes", ["manager", "neighbour"], inSite((scene) => ({ body: { unitId: scene.nextDoor.id } }))],
  ["GET /sites/:id/qr-codes", MANAGER, site()],
  ["GET /sites/:id/qr-codes", HOUSEHOLD, aboutFlat],
  ["POST /sites/:id/qr-codes/batch", MANAGER, flatBatch],

  ["GET /sites/:id/calls", MEMBERS, site()],
  ["GET /sites/:id/calls/summary", MEMBERS, site()],
  ["POST /sites/:id/calls/seen", MEMBERS, site()],
  ["GET /calls/:id", HOUSEHOLD, (scene) => ({ id: scene.callId })],

  ["POST /sites/:id/access-points", MANAGER, site(pointFields)],
  ["GET /sites/:id/access-points", MEMBERS, site()],
  ["PATCH /access-points/:id", MANAGER, point(pointFields)],
  ["DELETE /access-points/:id", MANAGER, newPoint()],
  ["POST /access-points/:id/secret", MANAGER, newPoint()],
  ["POST /access-points/:id/test", MANAGER, point()],
  ["GET /sites/:id/access-events", MANAGER, site()],
  ["GET /sites/:id/permissions", MANAGER, site()],
  ["PUT /memberships/:id/permissions", MANAGER, newFlatmate({ permissions: [{ feature: "alerts" }] })],
  ["GET /sites/:id/resident-permissions", MANAGER, site()],
  ["PUT /sites/:id/resident-permissions", MANAGER, site({ permissions: [] })],

  ["POST /units/:id/invitations", KEEPERS, (scene) => ({ id: scene.flat.id, body: invitationTo(scene.point) })],
  ["GET /sites/:id/invitations", MEMBERS, site()],
  ["GET /invitations/:id", KEEPERS, on("invitation")()],
  ["PUT /invitations/:id", ["resident"], (scene) => ({ id: scene.invitation.id, body: invitationTo(scene.point) })],
  ["POST /invitations/:id/revoke", KEEPERS, onNew("newInvitation")()],

  ["POST /sites/:id/reservations", MANAGER, inSite(async (scene) => ({ body: await scene.booking() }))],
  ["GET /sites/:id/reservations", MANAGER, site()],
  ["GET /sites/:id/rooms", MANAGER, site()],
  ["GET /reservations/:id", MANAGER, stay()],
  ["PATCH /reservations/:id", MANAGER, newStay({ accessPointIds: [] })],
  ["POST /reservations/:id/cancel", MANAGER, newStay()],
  ["POST /reservations/:id/check-in", MANAGER, async (scene) => ({ id: (await scene.newStay(HOUR)).id })],
  ["POST /reservations/:id/check-out", MANAGER, newStay()],
  ["POST /reservations/:id/claim", MANAGER, newStay()],

  ["POST /sites/:id/alerts", MANAGER, site({ ...alert, scope: "site" })],
  [
    "POST /sites/:id/alerts",
    KEEPERS,
    inSite((scene) => ({ body: { ...alert, scope: "unit", unitId: scene.flat.id } })),
  ],
  ["GET /sites/:id/alert-recipients", MANAGER, site()],
  ["GET /sites/:id/alert-recipients", KEEPERS, aboutFlat],
];

/** Values that only some roles may ever be sent, whichever route answers. */
export const secretsOf = (scene) => [
  ["the join code", scene.site.joinCode, MANAGER],
  ["an invitation's link", scene.invitation.token, ["resident"]],
  ["an invitation", scene.invitation.id, KEEPERS],
  ["the flat's QR code", scene.qrCode.token, HOUSEHOLD],
  ["the flat's call", scene.callId, HOUSEHOLD],
  ["the resident's email", scene.resident.email, KEEPERS],
  ["the guest's email", scene.guest.email, ["manager", "guest"]],
  ["the guest's room", scene.stay.roomUnitId, ["manager", "staff", "guest"]],
  ["the device's secret", new URL(scene.point.deviceUrl).searchParams.get("token"), []],
  ["the site's id", scene.site.id, [...MEMBERS, "earlyGuest", "applicant"]],
];
