import { expect } from "vitest";

/** Has a page keep every peer connection and captured track that it makes. Call it before the page loads. */
export const recordMedia = (page) =>
  page.addInitScript(() => {
    if (window.media) return;
    const media = (window.media = { connections: [], tracks: [], requests: [] });
    window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
      construct(Connection, args) {
        media.connections.push(new Connection(...args));
        return media.connections.at(-1);
      },
    });
    const devices = navigator.mediaDevices;
    if (!devices) return;
    const capture = devices.getUserMedia.bind(devices);
    devices.getUserMedia = async (constraints) => {
      media.requests.push(...Object.keys(constraints).filter((kind) => constraints[kind]));
      const stream = await capture(constraints);
      media.tracks.push(...stream.getTracks());
      return stream;
    };
  });

/** What has crossed the page's open connections, by their own statistics, and which devices it has used. */
export const mediaStats = (page) =>
  page.evaluate(async () => {
    const open = window.media.connections.filter(({ signalingState }) => signalingState !== "closed");
    const stats = {
      connections: open.length,
      askedFor: [...new Set(window.media.requests)].sort(),
      openDevices: window.media.tracks.flatMap(({ kind, readyState }) => (readyState === "live" ? kind : [])).sort(),
      soundPacketsSent: 0,
      soundPacketsReceived: 0,
      // Grows only while something that is not silence is being played.
      soundEnergy: 0,
      framesDecoded: 0,
      paths: [],
    };
    for (const report of await Promise.all(open.map((connection) => connection.getStats()))) {
      for (const row of report.values()) {
        if (row.type === "outbound-rtp" && row.kind === "audio") stats.soundPacketsSent += row.packetsSent;
        if (row.type === "inbound-rtp" && row.kind === "video") stats.framesDecoded += row.framesDecoded ?? 0;
        if (row.type === "inbound-rtp" && row.kind === "audio") {
          stats.soundPacketsReceived += row.packetsReceived;
          stats.soundEnergy += row.totalAudioEnergy ?? 0;
        }
        const pair = row.type === "transport" && report.get(row.selectedCandidatePairId);
        if (pair) stats.paths.push(report.get(pair.localCandidateId).candidateType);
      }
    }
    return stats;
  });

const PATIENCE = { timeout: 20_000 };

async function expectGrowth(page, field) {
  const before = (await mediaStats(page))[field];
  await expect
    .poll(async () => (await mediaStats(page))[field], { ...PATIENCE, message: field })
    .toBeGreaterThan(before);
}

/** Each of these pages plays sound that arrives from now on. */
export const expectSound = (...pages) => Promise.all(pages.map((page) => expectGrowth(page, "soundEnergy")));

/** Each of these pages decodes video frames that arrive from now on. */
export const expectPicture = (...pages) => Promise.all(pages.map((page) => expectGrowth(page, "framesDecoded")));

/** None of these pages has a connection, a microphone or a camera open any more. */
export const expectNothingLeft = (...pages) =>
  Promise.all(
    pages.map((page) =>
      expect.poll(() => mediaStats(page), PATIENCE).toMatchObject({ connections: 0, openDevices: [] }),
    ),
  );
