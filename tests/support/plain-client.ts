/**
 * Another maker's client, written from the protocol alone: one offer with both tracks, and an answer to every offer.
 * With `call` it is a caller; without, a recipient who answers when `window.answer()` is called.
 */
export const runPlainClient = (page, auth, call?) =>
  page.evaluate(
    async ([credentials, start]) => {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true, video: true });
      const socket = new WebSocket(`${location.origin.replace("http", "ws")}/ws`);
      const send = (frame) => socket.send(JSON.stringify(frame));
      const player = document.body.appendChild(Object.assign(document.createElement("video"), { autoplay: true }));
      let connection, leg, onReady;

      function connect({ callId, legId, iceServers }) {
        leg = { type: "call.signal", callId, legId };
        connection = new RTCPeerConnection({ iceServers });
        connection.onicecandidate = ({ candidate }) => candidate && send({ ...leg, candidate });
        connection.ontrack = ({ streams }) => (player.srcObject = streams[0]);
        for (const track of stream.getTracks()) connection.addTrack(track, stream);
      }

      async function describe() {
        await connection.setLocalDescription();
        send({ ...leg, description: connection.localDescription });
      }

      const handlers = {
        ready: () => (start && send({ type: "call.start", requestId: crypto.randomUUID(), ...start }), onReady()),
        "call.ring": connect,
        "call.leg": (event) => event.open && (connect(event), describe()),
        async "call.signal"({ description, candidate }) {
          if (candidate) await connection.addIceCandidate(candidate);
          if (description) await connection.setRemoteDescription(description);
          if (description?.type === "offer") await describe();
        },
      };
      let turn = Promise.resolve();
      socket.onmessage = ({ data }) => {
        const event = JSON.parse(data);
        turn = turn.then(() => handlers[event.type]?.(event));
      };
      socket.onopen = () => send({ type: "auth", ...credentials });
      window.answer = () => send({ type: "call.answer", callId: leg.callId });
      await new Promise((resolve) => (onReady = resolve));
    },
    [auth, call],
  );
