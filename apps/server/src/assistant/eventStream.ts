import { PassThrough, type Readable } from "node:stream";

import type { AnswerEvent } from "@lamella/contract";

import type { TaskTracker } from "../http/taskTracker";

export const KEEP_ALIVE_INTERVAL_MS = 10_000;
const KEEP_ALIVE_COMMENT = ": keep-alive\n\n";

/** These stop proxies from compressing or buffering the stream. */
export const EVENT_STREAM_HEADERS = {
  "cache-control": "no-store, no-transform",
  "x-accel-buffering": "no",
};

/**
 * Encodes `events` as server-sent events. It consumes all of them even if the client disconnects,
 * so that the answer is stored for a retry to replay.
 */
export function createEventStream(
  events: AsyncIterable<AnswerEvent>,
  tasks: TaskTracker,
  onError: (error: unknown) => void,
): Readable {
  const stream = new PassThrough();
  // The first chunk flushes the response headers.
  stream.write(KEEP_ALIVE_COMMENT);
  const timer = setInterval(() => stream.write(KEEP_ALIVE_COMMENT), KEEP_ALIVE_INTERVAL_MS);

  async function writeEvents(): Promise<void> {
    try {
      for await (const { event, data } of events) {
        stream.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
      }
    } catch (error) {
      onError(error);
    } finally {
      clearInterval(timer);
      stream.end();
    }
  }

  void tasks.trackTask(writeEvents());
  return stream;
}
