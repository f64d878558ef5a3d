import { encodeWav } from "../encodeWav";

describe("encodeWav", () => {
  it("declares mono 16-bit PCM at the given sample rate", () => {
    const wav = encodeWav(Float64Array.of(0), 8000);

    expect({
      format: wav.readUInt16LE(20),
      channelCount: wav.readUInt16LE(22),
      sampleRate: wav.readUInt32LE(24),
      byteRate: wav.readUInt32LE(28),
      bitDepth: wav.readUInt16LE(34),
    }).toEqual({ format: 1, channelCount: 1, sampleRate: 8000, byteRate: 16_000, bitDepth: 16 });
  });

  it("writes the sizes of the RIFF and data chunks", () => {
    const wav = encodeWav(Float64Array.of(0, 0, 0), 8000);

    expect([wav.readUInt32LE(4), wav.readUInt32LE(40)]).toEqual([42, 6]);
  });

  it.each([
    [-1, -32_767],
    [0, 0],
    [1, 32_767],
  ])("encodes the sample %d as %d", (sample, expected) => {
    expect(encodeWav(Float64Array.of(sample), 8000).readInt16LE(44)).toBe(expected);
  });

  it("throws for a sample that would clip", () => {
    expect(() => encodeWav(Float64Array.of(1.1), 8000)).toThrow("out of range");
  });
});
