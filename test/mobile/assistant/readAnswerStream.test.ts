import { ReadableStream } from "node:stream/web";

import { IDLE_TIMEOUT_MS, readAnswerStream } from "@/features/assistant/readAnswerStream";

const TIMESTAMP = "2031-03-12T00:00:00.000Z";
const DONE_DATA = {
  message: {
    id: "a1",
    threadId: "t1",
    role: "assistant",
    text: "Loss fell.",
    citations: [],
    sources: [],
    createdAt: TIMESTAMP,
  },
  quota: { used: 1, limit: 5, resetsAt: TIMESTAMP },
};

const encodeEvent = (event, data) => `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;

/** Sends one byte per chunk, which splits every event and multibyte character. */
function createResponse(text, { isClosed = true } = {}) {
  const body = new ReadableStream({
    start(controller) {
      for (const byte of Buffer.from(text)) controller.enqueue(Uint8Array.of(byte));
      if (isClosed) controller.close();
    },
  });
  return { body };
}

afterEach(() => jest.useRealTimers());

test("resolves to the done event", async () => {
  const response = createResponse(`: keep-alive\n\n${encodeEvent("done", DONE_DATA)}`);
  expect(await readAnswerStream(response, jest.fn())).toEqual(DONE_DATA);
});

test("concatenates tokens whose multibyte characters span chunks", async () => {
  const onProgress = jest.fn();
  const tokens = ["Age ≥ 65, ", "340 ± 20 µL"].map((text) => encodeEvent("token", { text }));
  await readAnswerStream(
    createResponse(tokens.join("") + encodeEvent("done", DONE_DATA)),
    onProgress,
  );
  expect(onProgress).toHaveBeenLastCalledWith({ text: "Age ≥ 65, 340 ± 20 µL", sources: [] });
});

test("rejects if the stream ends before the done event", async () => {
  const response = createResponse(encodeEvent("token", { text: "Loss" }));
  await expect(readAnswerStream(response, jest.fn())).rejects.toThrow("without a done event");
});

test("rejects if the stream is idle for IDLE_TIMEOUT_MS", async () => {
  jest.useFakeTimers();
  const response = createResponse(encodeEvent("token", { text: "Loss" }), { isClosed: false });
  const result = readAnswerStream(response, jest.fn()).catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
  expect(await result).toContain("without a done event");
});
