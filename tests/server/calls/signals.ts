import { expect, test } from "vitest";
import { dial, doorstepOf, from, pickUp } from "../../support/calls";
import { hotelOf } from "../../support/hotel";

const SOUND = "v=0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 111\r\n";
const PICTURE = `${SOUND}m=video 9 UDP/TLS/RTP/SAVPF 96\r\n`;
const offer = (sdp = PICTURE) => ({ description: { type: "offer", sdp } });
const answer = (sdp = PICTURE) => ({ description: { type: "answer", sdp } });
const candidate = { candidate: { candidate: "candidate:1 1 udp 1 192.168.1.20 5000 typ host", sdpMid: "0" } };
const still = { still: "/9j/4AAQ" };

const signalOn = ({ callId, legId }, content) => ({ type: "call.signal", callId, legId, ...content });

async function send(socket, ring, ...contents) {
  for (const content of contents) socket.send(signalOn(ring, content));
  await socket.flush();
}

async function heardBy(socket) {
  await socket.flush();
  return socket.all("call.signal");
}

export function signalTests(server) {
  test("a signal reaches the other end of its leg alone, in order, and none once the leg has closed", async () => {
    const { unit, people, phones, visitor, anotherVisitor } = await doorstepOf(server, "Ana", "Ben");
    const [phone, ben] = phones;
    const [tablet, stranger] = [await people[0].connect(), await anotherVisitor()];
    const { callId } = await dial(visitor, unit);
    const ring = await phone.next("call.ring");

    await send(visitor, ring, candidate, offer(), still);
    await send(phone, ring, answer());
    for (const intruder of [tablet, ben, stranger]) await send(intruder, ring, answer(), candidate);
    stranger.send({ type: "call.end", callId });
    await stranger.next("error", { code: "not_found" });
    await stranger.flush();
    await pickUp(tablet);
    await send(visitor, ring, candidate, offer());
    await send(phone, ring, candidate);

    expect(await heardBy(phone)).toEqual([candidate, offer(), still].map((content) => signalOn(ring, content)));
    expect(await heardBy(visitor)).toEqual([signalOn(ring, answer())]);
    expect([...(await heardBy(tablet)), ...(await heardBy(ben)), ...visitor.all("error")]).toEqual([]);
  });

  test("only the caller offers or sends a still", async () => {
    const { unit, phones, visitor } = await doorstepOf(server, "Ana");
    await dial(visitor, unit);
    const ring = await phones[0].next("call.ring");
    await send(phones[0], ring, offer(), still);
    await send(visitor, ring, answer());
    expect([phones[0], visitor].map((socket) => socket.all("error").length)).toEqual([2, 1]);
    expect([...(await heardBy(phones[0])), ...(await heardBy(visitor))]).toEqual([]);
  });

  test("a stranger learns no address by ringing: the device's signals wait for Answer", async () => {
    const { unit, phones, anotherVisitor } = await doorstepOf(server, "Ana");
    const [ana] = phones;
    const stranger = await anotherVisitor(from("8.8.4.4"));
    await dial(stranger, unit);
    const declined = await ana.next("call.ring");
    await send(ana, declined, answer(), candidate);
    ana.send({ type: "call.decline", callId: declined.callId });
    await stranger.next("call.state", { state: "missed" });

    await dial(stranger, unit);
    const ring = await ana.next("call.ring", { preview: false });
    await send(stranger, ring, still);
    await ana.next("call.signal", still);
    await send(ana, ring, answer(), candidate);
    expect(await heardBy(stranger)).toEqual([]);
    ana.send({ type: "call.answer", callId: ring.callId });
    await ana.flush();
    expect(await heardBy(stranger)).toEqual([signalOn(ring, answer()), signalOn(ring, candidate)]);
  });

  test("nor is the device given the stranger's addresses to try, until Answer", async () => {
    const { unit, phones, anotherVisitor } = await doorstepOf(server, "Ana");
    const stranger = await anotherVisitor(from("8.8.4.4"));
    await dial(stranger, unit);
    const ring = await phones[0].next("call.ring");
    const signals = [offer(), candidate, offer(`${PICTURE}a=${candidate.candidate.candidate}\r\n`)];
    await send(stranger, ring, ...signals);
    expect(await heardBy(phones[0])).toEqual([signalOn(ring, offer())]);
    phones[0].send({ type: "call.answer", callId: ring.callId });
    expect(await heardBy(phones[0])).toEqual(signals.map((content) => signalOn(ring, content)));
  });

  test("a hotel's call is audio only, and video is refused from either side", async () => {
    const { manager, desk, checkIn } = await hotelOf(server);
    const [staff, guest] = [await manager.connect(), await (await checkIn()).guest.connect()];
    expect(await dial(guest, desk)).toMatchObject({ media: "audio" });
    const ring = await pickUp(staff);
    await send(guest, ring, offer(), offer("v=0\nm=VIDEO 9"), still, offer(SOUND));
    await send(staff, ring, answer(), answer(SOUND));
    expect([guest, staff].map((socket) => socket.all("error").length)).toEqual([3, 1]);
    expect(await heardBy(staff)).toEqual([signalOn(ring, offer(SOUND))]);
    expect(await heardBy(guest)).toEqual([signalOn(ring, answer(SOUND))]);
  });
}
