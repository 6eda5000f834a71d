import { setImmediate } from "node:timers/promises";

import { createSpeechQueue } from "@lamella/server/audio/speechQueue";
import { createSpeechServerEngine } from "@lamella/server/audio/speechServerEngine";
import { expect, test, vi } from "vitest";

import { startSpeechServer } from "./audioServer";

const LIMITS = { concurrency: 2, maxQueueLength: 3, timeoutMs: 60_000 };

/** Fills every slot and queue position with a render that never finishes. */
async function createFullQueue() {
  const engine = { id: "blocked", synthesizeSpeech: vi.fn(() => new Promise(() => {})) };
  const queue = createSpeechQueue(engine, LIMITS);
  for (let index = 0; index < LIMITS.concurrency + LIMITS.maxQueueLength; index++) {
    void queue.enqueueScript(`Script ${index}`);
    await setImmediate();
  }
  return { engine, queue };
}

test("no more than `concurrency` renders run at once", async () => {
  const { engine } = await createFullQueue();
  expect(engine.synthesizeSpeech).toHaveBeenCalledTimes(LIMITS.concurrency);
});

test("a full queue rejects a new script", async () => {
  const { queue } = await createFullQueue();
  await expect(queue.enqueueScript("One more")).rejects.toThrow("queue is full");
});

test("a speech server that never responds times out", async () => {
  const speech = await startSpeechServer();
  speech.setFailure("hang");
  const { SPEECH_URL: baseUrl, SPEECH_API_KEY: apiKey } = speech.settings;
  const engine = createSpeechServerEngine({ baseUrl, apiKey, model: "tts-1", voice: "alloy" });
  const queue = createSpeechQueue(engine, { ...LIMITS, timeoutMs: 50 });
  await expect(queue.enqueueScript("Hello")).rejects.toMatchObject({ name: "TimeoutError" });
});
