import { limits } from "@shared/limits";
import type { Call, Device, Leg } from "./call";
import type { Situation } from "./situation";

// One signed-in browser can hold several tabs, each with a socket.
const MAX_LEGS = 2 * limits.devicesPerUser;
const FORMER_IDS_KEPT = 5;

/** Connecting before Answer shows the caller the device's address, unless it is relayed or both are local anyway. */
const keepsAddressSafe = (call: Call, device: Device, { relayed }: Situation) =>
  relayed || (call.callerEnd.isLocal && device.isLocal);

/** Gives each of the ringing person's sockets a leg, and drops the legs of sockets that have gone. */
export function matchLegsTo(call: Call, allDevices: Device[], situation: Situation) {
  const devices = allDevices.slice(0, MAX_LEGS);
  call.legs = call.legs.filter((leg) => devices.some(({ socketId }) => socketId === leg.socketId));
  for (const device of devices) {
    if (call.legs.some(({ socketId }) => socketId === device.socketId)) continue;
    const previews = call.legs.filter((leg) => leg.preview).length;
    const preview = previews < limits.previewDevices && keepsAddressSafe(call, device, situation);
    call.legs.push({ ...device, id: situation.newId(), formerIds: [], preview, resumptions: 0, goneAt: null });
  }
}

/** One side has lost its peer connection, and a new id has both make another. */
export function renewLeg(leg: Leg, { newId }: Situation) {
  leg.formerIds = [leg.id, ...leg.formerIds].slice(0, FORMER_IDS_KEPT);
  leg.id = newId();
  leg.resumptions = 0;
}

export function rebindCaller(call: Call, device: Device, fresh: boolean, situation: Situation) {
  call.callerEnd = { ...device, goneAt: null };
  for (const leg of call.legs) {
    leg.preview &&= keepsAddressSafe(call, leg, situation);
    if (fresh) renewLeg(leg, situation);
  }
}

export function rebindLeg(leg: Leg, device: Device) {
  Object.assign(leg, device, { goneAt: null, resumptions: leg.resumptions + 1 });
}
