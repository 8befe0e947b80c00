import { randomUUID } from "node:crypto";
import type { IncomingMessage } from "node:http";
import { eq } from "drizzle-orm";
import { Gauge } from "prom-client";
import { WebSocketServer, type WebSocket } from "ws";
import { SECOND } from "@shared/durations";
import { limits } from "@shared/limits";
import { channel } from "../platform/bus/bus";
import type { UpgradeHandler } from "../platform/feature";
import type { Platform } from "../platform/platform";
import { serverOfSocket } from "../platform/sockets/client";
import { hashToken } from "../platform/tokens";
import { createDeviceLink, type DeviceLink } from "./device-link";
import { announcePoints, deviceLeases } from "./leases";
import { LEASE_MS } from "./points";
import { accessPoints } from "./tables";

export const DEVICE_PATH = "/relay";

const PING_INTERVAL_MS = 15 * SECOND;
const UNAUTHORIZED = "HTTP/1.1 401 Unauthorized\r\nConnection: close\r\nContent-Length: 0\r\n\r\n";

const hangUps = channel<{ connectionId: string }>("gates.hangUp");
const pointsDeleted = channel<null>("gates.pointsDeleted");

export const deviceUrlOf = ({ publicUrl }: Platform, secret: string) =>
  `${publicUrl.replace(/^http/, "ws")}${DEVICE_PATH}?token=${secret}`;

/** For a connection that has lost its lease. Should this message be lost, the next renewal closes it. */
export function hangUpOn({ bus }: Platform, connectionId: string | null) {
  if (connectionId) bus.publish(hangUps, { connectionId }, serverOfSocket(connectionId));
}

/** Call once a deletion that took access points with it is committed. */
export const disconnectOrphanedDevices = ({ bus }: Platform) => bus.publish(pointsDeleted, null);

const secretIn = ({ url = "" }: IncomingMessage) => new URLSearchParams(url.split("?")[1]).get("token") ?? "";

const ignore = () => {};

/** The devices that are connected to this server. Each is known by its secret, never by the id that it claims. */
export async function startDevices(platform: Platform) {
  const { db, bus, tasks, networkTasks, serverId, settings, metrics } = platform;
  const server = new WebSocketServer({ noServer: true, clientTracking: false, maxPayload: limits.socketFrameBytes });
  const leases = deviceLeases(platform);
  const links = new Map<string, DeviceLink>();
  let stopped = false;

  new Gauge({
    name: "intercom_gate_devices",
    help: "Gate devices connected to this server",
    registers: [metrics],
    collect() {
      this.set(links.size);
    },
  });

  function keep(connectionId: string, socket: WebSocket, request: IncomingMessage) {
    links.set(connectionId, createDeviceLink(platform, socket, request.socket));
    socket.on("error", ignore).on("close", () => {
      if (links.delete(connectionId)) void tasks.run(() => leases.release([connectionId]));
    });
  }

  /** The lease comes before the handshake, so a device that sees its socket open can already be commanded. */
  async function admit(request: IncomingMessage, head: Buffer, connectionId: string) {
    const secretHash = hashToken(secretIn(request));
    const [point] = await db.select().from(accessPoints).where(eq(accessPoints.secretHash, secretHash));
    if (!point || !(await leases.take(point, connectionId))) return void request.socket.write(UNAUTHORIZED);

    hangUpOn(platform, point.connectionId);
    if (!stopped) server.handleUpgrade(request, request.socket, head, (socket) => keep(connectionId, socket, request));
    if (links.has(connectionId)) announcePoints(platform, point.siteId);
    else await leases.release([connectionId]);
  }

  const upgrade: UpgradeHandler = (request, stream, head) => {
    const connectionId = `${serverId}:${randomUUID()}`;
    stream.on("error", ignore);
    void tasks
      .run(() => admit(request, head, connectionId))
      .then(() => links.has(connectionId) || request.socket.destroySoon());
  };

  async function renewLeases() {
    for (const connectionId of await leases.renew([...links.keys()])) links.get(connectionId)?.hangUp();
  }

  bus.subscribe(pointsDeleted, renewLeases);
  bus.subscribe(hangUps, ({ connectionId }) => links.get(connectionId)?.hangUp());
  networkTasks.every(PING_INTERVAL_MS, () => links.forEach((link) => link.checkAlive()));
  tasks.every(LEASE_MS / 3, async () => {
    await renewLeases();
    await leases.releaseLapsed();
  });

  // A server that runs alone need not wait for the leases of its last run to lapse.
  if (!settings.redisUrl) await leases.releaseAll();

  async function stop() {
    stopped = true;
    const held = new Map(links);
    links.clear();
    held.forEach((link) => link.hangUp());
    await tasks.run(() => leases.release([...held.keys()]));
  }

  return { upgrade, stop, links: links as ReadonlyMap<string, DeviceLink> };
}
