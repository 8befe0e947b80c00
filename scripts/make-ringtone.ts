// Writes assets/sounds/ring.wav: a two-note door chime, struck twice, then a rest, so that it loops well.
// Run with `npx tsx scripts/make-ringtone.ts`. Plain PCM is what both phones accept as a notification's sound.
import { writeFileSync } from "node:fs";

const SAMPLE_RATE = 11_025;
const SECONDS = 3;
const HIGH_HZ = 988;
const LOW_HZ = 784;
const strikes = [
  { at: 0, hertz: HIGH_HZ },
  { at: 0.32, hertz: LOW_HZ },
  { at: 0.9, hertz: HIGH_HZ },
  { at: 1.22, hertz: LOW_HZ },
];

function bell(hertz: number, age: number) {
  if (age < 0) return 0;
  const envelope = Math.min(age / 0.004, 1) * Math.exp(-4 * age);
  const phase = 2 * Math.PI * hertz * age;
  return envelope * (0.55 * Math.sin(phase) + 0.15 * Math.sin(2 * phase) + 0.06 * Math.sin(3 * phase));
}

const samples = Int16Array.from({ length: SAMPLE_RATE * SECONDS }, (_, index) => {
  const level = strikes.reduce((sum, { at, hertz }) => sum + bell(hertz, index / SAMPLE_RATE - at), 0);
  return Math.round(level * 0x7fff);
});

const header = Buffer.alloc(44);
header.write("RIFF", 0);
header.writeUInt32LE(36 + samples.byteLength, 4);
header.write("WAVEfmt ", 8);
header.writeUInt32LE(16, 16); // The format block's size.
header.writeUInt16LE(1, 20); // PCM.
header.writeUInt16LE(1, 22); // Mono.
header.writeUInt32LE(SAMPLE_RATE, 24);
header.writeUInt32LE(SAMPLE_RATE * samples.BYTES_PER_ELEMENT, 28);
header.writeUInt16LE(samples.BYTES_PER_ELEMENT, 32);
header.writeUInt16LE(samples.BYTES_PER_ELEMENT * 8, 34);
header.write("data", 36);
header.writeUInt32LE(samples.byteLength, 40);

writeFileSync(
  new URL("../assets/sounds/ring.wav", import.meta.url),
  Buffer.concat([header, Buffer.from(samples.buffer)]),
);
