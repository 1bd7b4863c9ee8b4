import { writeFileSync } from "node:fs";
import { WaveFile } from "wavefile";
import type { AuralId } from "@/types/content";

// No 787 source gives cadence or pitch, so these values are representative.
const SAMPLE_RATE = 22_050;
const PEAK_AMPLITUDE = 0.7 * 2 ** 15;
const FADE_SECONDS = 0.006;

interface Sound {
  durationSeconds: number;
  /** The waveform at `time` seconds, in any scale. */
  getSample: (time: number) => number;
}

function getSine(cycleCount: number): number {
  return Math.sin(2 * Math.PI * cycleCount);
}

/** A tone with odd harmonics, which carries on a phone speaker. */
function getTone(cycleCount: number): number {
  return (
    getSine(cycleCount) +
    getSine(3 * cycleCount) / 4 +
    getSine(5 * cycleCount) / 10
  );
}

/** 1 from time 0 to `durationSeconds` and 0 after it, with ramps that prevent clicks. */
function getEnvelope(time: number, durationSeconds: number): number {
  return Math.max(
    0,
    Math.min(1, time / FADE_SECONDS, (durationSeconds - time) / FADE_SECONDS)
  );
}

/** 20 strikes a second for 2 s. The last strike rings out. */
function getBellSample(time: number): number {
  const timeSinceStrike = time < 2 ? time % 0.05 : time - 2;
  const partials =
    getSine(900 * time) +
    0.7 * getSine(2100 * time) +
    0.45 * getSine(3400 * time);
  return partials * Math.exp(-22 * timeSinceStrike);
}

/** 500 to 1,100 Hz and back, twice a second. The cycle count is the integral of that frequency. */
function getWailerSample(time: number): number {
  return getTone(800 * time - (300 * getSine(2 * time)) / (4 * Math.PI));
}

/** 950 and 700 Hz in turn, 250 ms each. */
function getSirenSample(time: number): number {
  const frequency = time % 0.5 < 0.25 ? 950 : 700;
  return getTone(frequency * time) * getEnvelope(time % 0.25, 0.25);
}

/** 900 Hz, 130 ms on and 90 ms off. */
function getBeeperSample(time: number): number {
  return getTone(900 * time) * getEnvelope(time % 0.22, 0.13);
}

const SOUNDS: Record<AuralId, Sound> = {
  "fire-bell": { durationSeconds: 5, getSample: getBellSample },
  wailer: { durationSeconds: 2, getSample: getWailerSample },
  siren: { durationSeconds: 2, getSample: getSirenSample },
  beeper: { durationSeconds: 0.88, getSample: getBeeperSample },
};

for (const [auralId, { durationSeconds, getSample }] of Object.entries(
  SOUNDS
)) {
  const samples = Array.from(
    { length: durationSeconds * SAMPLE_RATE },
    (_, index) => getSample(index / SAMPLE_RATE)
  );
  const peak = samples.reduce(
    (maximum, sample) => Math.max(maximum, Math.abs(sample)),
    0
  );
  const waveFile = new WaveFile();
  waveFile.fromScratch(
    1,
    SAMPLE_RATE,
    "16",
    samples.map((sample) => Math.round((sample / peak) * PEAK_AMPLITUDE))
  );
  writeFileSync(`assets/sounds/${auralId}.wav`, waveFile.toBuffer());
}
