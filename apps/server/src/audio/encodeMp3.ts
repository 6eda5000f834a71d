import { once } from "node:events";
import { Worker } from "node:worker_threads";

import type { PcmAudio } from "./parseWav";

// build.ts emits the worker next to the bundle, so this URL resolves there too.
const WORKER_URL = new URL("./mp3Worker.js", import.meta.url);

/** Encodes in a worker thread, because the encoder is synchronous and would block requests. */
export async function encodeMp3(audio: PcmAudio, signal?: AbortSignal): Promise<Buffer> {
  // An empty `execArgv` skips the parent's `--import` loaders, which slow the thread's start.
  const worker = new Worker(WORKER_URL, { workerData: audio, execArgv: [] });
  try {
    const [mp3] = (await once(worker, "message", { signal })) as [Uint8Array];
    return Buffer.from(mp3);
  } finally {
    await worker.terminate();
  }
}
