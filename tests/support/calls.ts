import { randomUUID } from "node:crypto";
import { homeOf } from "./scenes";

/** Starts a call on the socket. Gives its first `call.state`, and the frame that resumes it. */
export async function dial(socket, unit, fields = {}) {
  const start = { type: "call.start", unitId: unit.id, requestId: randomUUID(), ...fields };
  socket.send(start);
  return { ...(await socket.next("call.state", { requestId: start.requestId })), start };
}

/** Answers the socket's next ring, and gives that ring once the server has agreed. */
export async function pickUp(socket) {
  const ring = await socket.next("call.ring");
  socket.send({ type: "call.answer", callId: ring.callId });
  await socket.next("call.state", { callId: ring.callId, state: "answered", legId: ring.legId });
  return ring;
}

/** A home whose people each have a phone connected, with a visitor at its door. */
export async function doorstepOf(server, ...names) {
  const home = await homeOf(server, ...names);
  const phones = await Promise.all(home.people.map((person) => person.connect()));
  const anotherVisitor = (options?) => server.visit(home.qrCode.token, options);
  return { ...home, phones, visitor: await anotherVisitor(), anotherVisitor };
}

/** Socket options for a server that trusts one proxy. */
export const from = (address) => ({ headers: { "x-forwarded-for": address } });

/** A call's timeline, as lines such as "Ana timeout". */
export async function storyOf(reader, callId) {
  const { timeline } = await reader.get(`/calls/${callId}`);
  return timeline.map((step) => (step.kind === "held" ? "held" : `${step.displayName} ${step.result ?? step.reason}`));
}
