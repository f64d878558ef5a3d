export const SAMPLE_RATE = 22_050;

const DURATION_SECONDS = 1.6;
const ATTACK_SECONDS = 0.012;
const FADE_OUT_SECONDS = 0.45;
const PEAK_AMPLITUDE = 0.7;

/** A rising G major triad (D5, G5, B5), high enough for a phone's speaker to reproduce. */
const NOTES = [
  { frequency: 587.33, startSeconds: 0, amplitude: 0.9 },
  { frequency: 783.99, startSeconds: 0.17, amplitude: 0.9 },
  { frequency: 987.77, startSeconds: 0.34, amplitude: 1 },
];

/** As in a struck bell, each higher partial is quieter and decays faster than the fundamental. */
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.38 },
  { frequencyRatio: 2, amplitude: 0.2, decaySeconds: 0.2 },
  { frequencyRatio: 3.01, amplitude: 0.06, decaySeconds: 0.11 },
  { frequencyRatio: 4.17, amplitude: 0.025, decaySeconds: 0.06 },
];

/** Returns mono samples at `SAMPLE_RATE`, normalized to `PEAK_AMPLITUDE`. */
export function synthesizeChime(): Float64Array {
  const sampleCount = Math.round(DURATION_SECONDS * SAMPLE_RATE);
  const samples = Float64Array.from({ length: sampleCount }, (_, index) =>
    getChimeSample(index / SAMPLE_RATE),
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

function getChimeSample(elapsedSeconds: number): number {
  let sample = 0;
  for (const note of NOTES) {
    sample += note.amplitude * getNoteSample(note.frequency, elapsedSeconds - note.startSeconds);
  }
  return sample * getRampGain((DURATION_SECONDS - elapsedSeconds) / FADE_OUT_SECONDS);
}

function getNoteSample(frequency: number, elapsedSeconds: number): number {
  if (elapsedSeconds < 0) {
    return 0;
  }
  let sample = 0;
  for (const { frequencyRatio, amplitude, decaySeconds } of PARTIALS) {
    const phase = 2 * Math.PI * frequency * frequencyRatio * elapsedSeconds;
    sample += amplitude * Math.exp(-elapsedSeconds / decaySeconds) * Math.sin(phase);
  }
  return sample * getRampGain(elapsedSeconds / ATTACK_SECONDS);
}

/** A raised cosine from 0 to 1, constant once `progress` reaches 1. A step would be a click. */
function getRampGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}
