import { isOver } from "@/server/calls/routing/call";
import { RING_MS } from "./world";

const pick = (list, number) => list[number % list.length];

/** Mostly a call under way; sometimes any call, which makes the event a late one. */
const someCall = (world, number) => pick(number % 5 === 0 ? [...world.calls.values()] : world.live(), number >> 3);

/** Mostly the person whose call it is; sometimes anyone. */
function somePerson({ people }, call, number) {
  const involved = people.find(({ userId }) => userId === (call.turn?.userId ?? call.answeredBy));
  return (number % 4 !== 0 && involved) || pick(people, number >> 2);
}

/** Sends a recipient's event, now and then twice. */
const recipientMove = (fieldsOf) => (world, x, y) => {
  const call = someCall(world, x);
  const person = call && somePerson(world, call, y);
  const device = person && pick(person.devices, y >> 4);
  if (!device) return;
  const event = { userId: person.userId, device, ...fieldsOf(call, y) };
  world.apply(call.id, event);
  if (x % 3 === 0) world.apply(call.id, event);
};

const callerMove = (eventOf) => (world, x, y) => {
  const call = someCall(world, x);
  if (call) world.apply(call.id, eventOf(call, world, y));
};

/** The news of an edit may come late, in which case the call's next event finds it. */
const edit = (change) => (world, x, y) => {
  change(pick(world.units, x), y, world);
  if (x % 4 !== 0) world.reviewAll();
};

function closeSockets(world, gone) {
  for (const call of world.live())
    if (!isOver(world.calls.get(call.id))) world.apply(call.id, { type: "sockets", gone, back: [] });
}

/** Everything that can happen, as `[weight, move]`. A move takes the world and two random numbers. */
export const moves = {
  call: [14, (world, x, y) => world.start(x % 3, y % 5 === 0 && pick(world.people, y >> 3), y % 7 !== 0)],
  answer: [7, recipientMove(() => ({ type: "answer" }))],
  decline: [8, recipientMove((_, y) => ({ type: "decline", forEveryone: y % 11 === 0 }))],
  recipientHangsUp: [5, recipientMove(() => ({ type: "hangUp" }))],
  resume: [
    2,
    recipientMove(({ legs }, y) => ({ type: "resume", legId: legs[0]?.id ?? "unknown", fresh: y % 3 === 0 })),
  ],
  callerHangsUp: [
    6,
    callerMove(({ origin, callerEnd }) => ({ type: "hangUp", userId: origin.userId, device: callerEnd })),
  ],
  callerDrops: [3, callerMove(({ callerEnd }) => ({ type: "sockets", gone: [callerEnd.socketId], back: [] }))],
  callerReturns: [
    3,
    callerMove((_, world, y) => ({ type: "callerBack", device: world.newDevice(y % 3 > 0), fresh: y % 2 === 0 })),
  ],
  revoked: [1, callerMove(() => ({ type: "refuse", reason: "accessEnded" }))],
  lateTimer: [3, callerMove(() => ({ type: "review" }))],
  wait: [12, (world, x, y) => world.passTime(x % 3 === 0 ? RING_MS : y * 20)],
  /** Time passes with no timer fired, so that events race with deadlines. */
  stall: [2, (world, _, y) => void (world.now += y * 30)],
  connect: [
    4,
    (world, x, y) => {
      pick(world.people, x).devices.unshift(world.newDevice(y % 4 > 0));
      world.reviewAll();
    },
  ],
  disconnect: [
    3,
    (world, x) => {
      const person = pick(world.people, x);
      const device = person.devices.pop();
      if (!device) return;
      person.lastSeenAt = world.now;
      closeSockets(world, [device.socketId]);
    },
  ],
  flipSwitch: [2, edit((unit, y) => unit.length > 0 && (pick(unit, y).available = y % 3 > 0))],
  offAndOnAgain: [
    2,
    (world, x) => {
      const call = pick(world.live(), x);
      const entry = call && world.units[call.unit.id].find(({ person }) => person.userId === call.turn?.userId);
      for (const available of entry ? [false, true] : []) {
        entry.available = available;
        world.reviewAll();
      }
    },
  ],
  quietHours: [1, edit((unit, y) => unit.length > 0 && (pick(unit, y).inQuietHours = y % 3 === 0))],
  reorder: [2, edit((unit, y) => unit.unshift(...unit.splice(y % 4, 1)))],
  remove: [1, edit((unit, y) => unit.splice(y % 4, 1))],
  add: [
    2,
    edit((unit, y, world) => {
      const person = pick(world.people, y);
      if (!unit.some((entry) => entry.person === person)) unit.push(world.entryFor(person));
    }),
  ],
};
