import { readFileSync } from "node:fs";

import { encodeWav } from "../encodeWav";
import { SAMPLE_RATE, synthesizeChime } from "../synthesizeChime";

const SAMPLES_PER_MILLISECOND = Math.round(SAMPLE_RATE / 1000);

function getPeakAmplitude(samples: Float64Array) {
  return Math.max(...samples.map(Math.abs));
}

describe("synthesizeChime", () => {
  const samples = synthesizeChime();

  it("lasts 1.6 seconds", () => {
    expect(samples.length / SAMPLE_RATE).toBe(1.6);
  });

  it("peaks below full scale", () => {
    expect(getPeakAmplitude(samples)).toBeCloseTo(0.7);
  });

  it("is nearly silent in its first millisecond", () => {
    expect(getPeakAmplitude(samples.slice(0, SAMPLES_PER_MILLISECOND))).toBeLessThan(0.01);
  });

  it("is silent in its last millisecond", () => {
    expect(getPeakAmplitude(samples.slice(-SAMPLES_PER_MILLISECOND))).toBeLessThan(0.0001);
  });

  it("reproduces the committed sound file", () => {
    const committedWav = readFileSync("assets/sounds/chime.wav");

    expect(encodeWav(samples, SAMPLE_RATE).equals(committedWav)).toBe(true);
  });
});
