const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_INT16 = 32_767;

/** Encodes `samples` from -1 to 1 as a mono 16-bit PCM WAV file. */
export function encodeWav(samples: Float64Array, sampleRate: number): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  for (const [index, sample] of samples.entries()) {
    data.writeInt16LE(Math.round(sample * MAX_INT16), index * BYTES_PER_SAMPLE);
  }
  return Buffer.concat([createHeader(data.length, sampleRate), data]);
}

function createHeader(dataBytes: number, sampleRate: number): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write("RIFF", 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + dataBytes, 4); // Bytes after this field
  header.write("WAVE", 8);
  header.write("fmt ", 12);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Format: PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28); // Byte rate
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32); // Block alignment
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34); // Bit depth
  header.write("data", 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}
