/** Mono, 16-bit audio. */
export interface PcmAudio {
  sampleRate: number;
  samples: Int16Array;
}

const SAMPLE_RATE_OFFSET = 24;
const HEADER_BYTES = 44;

/** Parses flite's output: a canonical WAV header followed by mono, 16-bit samples. */
export function parseWav(wav: Buffer): PcmAudio {
  if (wav.toString("ascii", 0, 4) !== "RIFF" || wav.length <= HEADER_BYTES) {
    throw new Error(`Expected a WAV file with samples, received ${wav.length} bytes`);
  }
  const sampleBytes = new Uint8Array(wav.subarray(HEADER_BYTES));
  return {
    sampleRate: wav.readUInt32LE(SAMPLE_RATE_OFFSET),
    samples: new Int16Array(sampleBytes.buffer),
  };
}
