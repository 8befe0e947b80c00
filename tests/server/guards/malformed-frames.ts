import { randomUUID } from "node:crypto";
import { once } from "node:events";
import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { WebSocket } from "ws";
import { clientFrameSchema } from "@shared/socket/frames";
import { dial, doorstepOf, pickUp } from "../../support/calls";
import { addPoint, press, relayUrl } from "../../support/gates";
import { openSocket } from "../../support/test-socket";
import { oddValue, pathsIn, replacedAt, search, spoilEach, toJson } from "./odd-values";

const framesOf = ({ callId, legId, unit, point }) => [
  { type: "auth", token: "unknown" },
  { type: "ping" },
  { type: "call.start", unitId: unit.id, requestId: randomUUID(), callerName: "Bo", fresh: true },
  { type: "call.signal", callId, legId, description: { type: "offer", sdp: "v=0" } },
  { type: "call.signal", callId, legId, candidate: { candidate: "", sdpMid: "0", sdpMLineIndex: 0 } },
  { type: "call.signal", callId, legId, still: "/9j/" },
  { type: "call.answer", callId },
  { type: "call.resume", callId, legId },
  { type: "call.decline", callId, forEveryone: false },
  { type: "call.end", callId },
  { type: "gate.open", accessPointId: point.id },
];

const FRAME_REFUSALS = ["invalid", "forbidden", "not_found", "conflict"];
const rubbish = fc.oneof(
  oddValue.map((value) => toJson(value) ?? ""),
  fc.uint8Array(),
);

export function malformedFrameTests(server) {
  let home;
  let point;

  beforeAll(async () => {
    home = await doorstepOf(server, "Ana");
    point = await addPoint(home.people[0], home.site);
  });

  const oddRefusalsOf = (socket) => socket.all("error").filter(({ code }) => !FRAME_REFUSALS.includes(code));

  test.each(["visitor", "recipient"])("from the %s of a call get an error, and the socket stays open", async (side) => {
    const { unit, phones, visitor } = await doorstepOf(server, "Ana");
    await dial(visitor, unit);
    const frames = framesOf({ ...(await pickUp(phones[0])), unit, point });
    const types = clientFrameSchema.options.map(({ shape }) => shape.type.value);
    expect(new Set(frames.map(({ type }) => type))).toEqual(new Set(types));

    const socket = side === "visitor" ? visitor : phones[0];
    for (const frame of frames) {
      await spoilEach(pathsIn(frame), 3, async (path, value) => {
        socket.raw.send(toJson(replacedAt(frame, path, value)) ?? "");
        await socket.flush();
        expect(oddRefusalsOf(socket)).toEqual([]);
      });
    }
  });

  test("each get their error when they come in one burst", async () => {
    const socket = await home.anotherVisitor();
    const burst = fc.sample(rubbish, search(1000));
    for (const data of burst) socket.raw.send(data);
    await Promise.race([socket.flush(), socket.closed]);
    expect(socket.all("error").map(({ code }) => code)).toEqual(burst.map(() => "invalid"));
  });

  test.each(["token", "linkToken"])("in place of a good %s get an error and a close", async (field) => {
    const frame = { type: "auth", [field]: "unknown" };
    await spoilEach(pathsIn(frame), 5, async (path, value) => {
      const socket = await openSocket(server.url);
      socket.raw.send(toJson(replacedAt(frame, path, value)) ?? "");
      expect(await socket.closed).toBe(1008);
      expect(["invalid", "unauthenticated", "link_invalid"]).toContain((await socket.next("error")).code);
    });
  });

  test("from a gate device are never taken for its acknowledgement", async () => {
    const device = new WebSocket(relayUrl(server, point));
    await once(device, "open");
    const isNoAnswer = (value) => [undefined, null].includes(value);
    const attempt = async (noise, odd) => {
      const result = press(home.phones[0], point);
      const { id } = JSON.parse((await once(device, "message"))[0]);
      device.send(noise);
      if (odd !== id) device.send(toJson({ id: odd, result: {} }));
      device.send(toJson({ id, error: isNoAnswer(odd) ? {} : odd }));
      expect(await result).toBe("fail");
    };
    await fc.assert(fc.asyncProperty(rubbish, oddValue, attempt), search(25));
    device.terminate();
  });

  test.each(["/relay", "/relay?token=%00", "/relay?token=%ff&token=", "/ws/", "//"])(
    "no socket opens at %s",
    async (path) => {
      const [error] = await once(new WebSocket(server.url.replace("http", "ws") + path), "error");
      expect(error.message).toMatch(/ 40[14]$/);
    },
  );
}
