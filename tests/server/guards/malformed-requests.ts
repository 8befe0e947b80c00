import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { endpointsByArea } from "@shared/api/catalog";
import { errorStatuses } from "@shared/api/errors";
import { fullSite, registerCast } from "../../support/cast";
import { PASSWORD } from "../../support/rest-client";
import { endpoints, nameOf, SITE_ROUTES } from "../../support/route-rules";
import { pathsIn, replacedAt, search, spoilEach, toJson } from "./odd-values";

/** Bodies for the routes that the table of authority does not cover, and fuller ones than it needs for some others. */
const bodiesIn = ({ site, flat, point, manager, recipient, stay }) => ({
  "POST /auth/register": { email: "odd@example.com", password: PASSWORD, displayName: "Odd" },
  "POST /auth/login": { email: recipient.email, password: PASSWORD },
  "POST /auth/refresh": { refreshToken: "unknown" },
  "POST /auth/forgot-password": { email: manager.email },
  "POST /auth/reset-password": { token: "unknown", password: PASSWORD },
  "POST /visit/:token/open": { accessPointId: point.id },
  "PATCH /me": { displayName: "Odd" },
  "PUT /me/password": { currentPassword: PASSWORD, newPassword: PASSWORD },
  "PUT /me/push-token": { token: "phone" },
  "POST /alerts/read": { upTo: stay.checkIn },
  "POST /sites": { name: "Odd", type: "home", timezone: "UTC" },
  "POST /claims": { code: "unknown" },
  "POST /claims/preview": { code: "unknown" },
  "POST /join-requests": { code: site.joinCode, unitLabel: flat.label },
  "POST /join-requests/preview": { code: site.joinCode },
  "PATCH /sites/:id": { name: "Odd", timezone: "UTC", standInsRing: true },
  "PATCH /reservations/:id": { guestEmail: "odd@example.com", checkIn: stay.checkIn, checkOut: stay.checkOut },
  "PATCH /units/:id/recipients/:userId": { quietHours: [{ weekdays: [1], timeFrom: "22:00", timeTo: "07:00" }] },
});

const inAddress = (value) =>
  encodeURIComponent((typeof value === "string" ? value : `${toJson(value)}`.slice(0, 99)).toWellFormed());

export function malformedRequestTests(server) {
  const valid = new Map();
  let scene;

  beforeAll(async () => {
    scene = await fullSite(server, await registerCast(server));
    const bodies = bodiesIn(scene);
    for (const endpoint of endpoints) {
      const [, , prepare] = SITE_ROUTES.findLast(([route]) => route === nameOf(endpoint)) ?? [];
      const { query, body, ...ids } = (await prepare?.(scene)) ?? {};
      const known = { token: scene.invitation.token, ...ids };
      const queryNames = Object.keys(endpoint.query?.shape ?? {});
      valid.set(endpoint, {
        params: Object.fromEntries([...endpoint.path.matchAll(/:(\w+)/g)].map(([, name]) => [name, known[name]])),
        query: Object.fromEntries(queryNames.map((name) => [name, query?.[name]])),
        body: bodies[nameOf(endpoint)] ?? body,
      });
    }
  });

  /** Sends it as the manager, and demands a success or a refusal in the usual form. */
  async function statusOf({ method, path }, { params, query, body }, headers = {}) {
    const pairs = Object.entries(query).flatMap(([name, value]) =>
      [value ?? []].flat().map((one) => `${name}=${inAddress(one)}`),
    );
    const address = `${path.replace(/:(\w+)/g, (_, name) => inAddress(params[name]) || "%20")}?${pairs.join("&")}`;
    const response = await fetch(server.url + address, {
      method,
      headers: { authorization: `Bearer ${scene.manager.tokens.accessToken}`, ...headers },
      body: Buffer.isBuffer(body) ? body : toJson(body),
    });
    const text = await response.text();
    expect(response.status, text).toBeLessThan(500);
    if (!response.ok) expect(errorStatuses[JSON.parse(text).error.code]).toBe(response.status);
    return response.status;
  }

  const takesInput = ({ path, query, body }) => path.includes(":") || query || body;

  test.each(endpoints.filter(takesInput))("$method $path answers whatever is wrong in it", async (endpoint) => {
    const request = valid.get(endpoint);
    expect(request.body === undefined).toBe(!endpoint.body && !endpoint.upload);
    const paths = pathsIn(request).filter((path) => path.length > 1 || (path[0] === "body" && endpoint.body));
    await spoilEach(paths, 2, async (path, value) => void (await statusOf(endpoint, replacedAt(request, path, value))));
  });

  test("a file of any bytes is imported or refused", async () => {
    const piece = fc.constantFrom(
      "label",
      "kind",
      "email",
      "room",
      "a@b.co",
      "1",
      ",",
      ";",
      '"',
      "\n",
      "\r",
      "\0",
      "\ufeff",
    );
    const file = fc.oneof(
      fc.array(piece, { maxLength: 30 }).map((pieces) => `label,email\n${pieces.join("")}`),
      fc.uint8Array(),
    );
    const upload = fc.constantFrom(...endpoints.filter((endpoint) => endpoint.upload));
    const attempt = async (endpoint, bytes) =>
      void (await statusOf(endpoint, { ...valid.get(endpoint), body: Buffer.from(bytes) }));
    await fc.assert(fc.asyncProperty(upload, file, attempt), search(40));
  });

  test.each([
    ["is cut short", '{"name":', {}, 400],
    ["is not the gzip that it claims to be", "{}", { "content-encoding": "gzip" }, 400],
    ["is in an unknown character set", "{}", { "content-type": "application/json; charset=klingon" }, 400],
    ["unpacks to 10 MB", gzipSync(" ".repeat(10_000_000)), { "content-encoding": "gzip" }, 413],
  ])("a body that %s is refused", async (_, body, headers, status) => {
    const request = { query: {}, body: Buffer.from(body) };
    expect(await statusOf(endpointsByArea.sites.create, request, headers)).toBe(status);
  });

  test("a zone is one that every client knows", async () => {
    const zoneStatus = async (timezone) =>
      (await scene.manager.request("PATCH", `/sites/${scene.site.id}`, { timezone })).status;
    expect([await zoneStatus("europe_lisbon"), await zoneStatus("Europe/Lisbon")]).toEqual([400, 200]);
  });

  test("whatever was let in can be read again", async () => {
    for (const endpoint of endpoints.filter(({ method }) => method === "GET")) {
      expect([endpoint.path, await statusOf(endpoint, valid.get(endpoint))]).toEqual([endpoint.path, 200]);
    }
  });
}
