import { Refusal } from "../platform/errors";
import type { FrameHandlers } from "../platform/feature";
import type { Platform } from "../platform/platform";
import type { Client } from "../platform/sockets/client";
import type { Admission } from "./admission";
import { deviceOf, userIdOf } from "./callers";
import type { Engine } from "./engine";
import { ringOf, type Call } from "./routing/call";
import { cancellationFor, stateForRecipients } from "./routing/views";
import { createCallStarter } from "./start";

const notYourCall = () => new Refusal("forbidden", "That call has not rung for you");

function recipientIdOf(client: Client) {
  const userId = userIdOf(client);
  if (userId === null) throw notYourCall();
  return userId;
}

export function callFrames(platform: Platform, engine: Engine, admission: Admission): FrameHandlers {
  const { advance, store, switchboard } = engine;

  /** A device that asked for a call and was not given it is always told why. */
  async function explainIfLeftOut(client: Client, callId: string, live: Call | undefined) {
    if (live?.legs.some(({ socketId }) => socketId === client.id)) return;
    const userId = recipientIdOf(client);
    const call = live ?? (await store.loadRecord(callId));
    if (!call) return client.tell({ type: "call.cancelled", callId, reason: "ended" });
    if (!ringOf(call, userId)) throw notYourCall();
    const hungUp = call.state === "ended" && call.answeredBy === userId;
    client.tell(hungUp ? stateForRecipients(call) : cancellationFor(call, userId));
  }

  return {
    "call.start": createCallStarter(platform, engine, admission),
    "call.signal": switchboard.relay,

    async "call.answer"(client, { callId }) {
      const call = await advance(callId, { type: "answer", userId: recipientIdOf(client), device: deviceOf(client) });
      await explainIfLeftOut(client, callId, call);
    },
    async "call.resume"(client, { callId, legId, fresh = false }) {
      const userId = recipientIdOf(client);
      const call = await advance(callId, { type: "resume", userId, device: deviceOf(client), legId, fresh });
      await explainIfLeftOut(client, callId, call);
    },
    "call.decline": (client, { callId, forEveryone = false }) =>
      advance(callId, { type: "decline", userId: recipientIdOf(client), forEveryone }),
    "call.end": (client, { callId }) =>
      advance(callId, { type: "hangUp", userId: userIdOf(client), device: deviceOf(client) }),
  };
}
