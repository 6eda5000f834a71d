// Plain JavaScript, because Node starts a worker thread without the parent's TypeScript loader.
import { Buffer } from "node:buffer";
import { parentPort, workerData } from "node:worker_threads";

import { createMp3Encoder } from "wasm-media-encoders";

/** A constant bitrate lets players compute the duration from the file size. */
const BITRATE_KBPS = 40;
const INT16_FULL_SCALE = 32_768;

/** @type {import("./parseWav").PcmAudio} */
const { samples, sampleRate } = workerData;

const encoder = await createMp3Encoder();
encoder.configure({ sampleRate, channels: 1, bitrate: BITRATE_KBPS });
const normalizedSamples = new Float32Array(samples).map((sample) => sample / INT16_FULL_SCALE);
// Copied, because `finalize` overwrites the buffer that `encode` returns.
const frames = Buffer.from(encoder.encode([normalizedSamples]));
parentPort.postMessage(Buffer.concat([frames, encoder.finalize()]));
