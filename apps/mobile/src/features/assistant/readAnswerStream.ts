import { ANSWER_EVENT_SCHEMAS, type AssistantMessage } from "@lamella/contract";
import { createParser, type EventSourceMessage } from "eventsource-parser";
import type { z } from "zod";

export const IDLE_TIMEOUT_MS = 30_000;

export type Answer = Pick<AssistantMessage, "text" | "sources">;
type DoneEvent = z.infer<typeof ANSWER_EVENT_SCHEMAS.done>;

function applyEvent(answer: Answer, { event, data }: EventSourceMessage): Answer {
  if (event === "token") {
    const token = ANSWER_EVENT_SCHEMAS.token.parse(JSON.parse(data));
    return { ...answer, text: answer.text + token.text };
  }
  if (event === "citation") {
    const source = ANSWER_EVENT_SCHEMAS.citation.parse(JSON.parse(data));
    const otherSources = answer.sources.filter(({ number }) => number !== source.number);
    return { ...answer, sources: [...otherSources, source].sort((a, b) => a.number - b.number) };
  }
  return answer;
}

/**
 * Calls `onProgress` with the partial answer, and resolves to the `done` event. Rejects if the
 * stream fails, ends before `done`, or is idle for `IDLE_TIMEOUT_MS`.
 *
 * On phones, Expo installs `TextDecoder` and the streaming `expo/fetch` as globals.
 */
export async function readAnswerStream(
  response: Response,
  onProgress: (answer: Answer) => void,
): Promise<DoneEvent> {
  if (!response.body) throw new Error("response.body is not a readable stream.");
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let answer: Answer = { text: "", sources: [] };
  let doneEvent: DoneEvent | undefined;
  const parser = createParser({
    onEvent(message) {
      if (message.event === "done") {
        doneEvent = ANSWER_EVENT_SCHEMAS.done.parse(JSON.parse(message.data));
      } else {
        answer = applyEvent(answer, message);
      }
    },
  });

  /** Resolves a pending `read()` as done. `cancel()` rejects if the stream has already failed. */
  function cancelStream(): void {
    reader.cancel().catch(() => undefined);
  }

  try {
    while (!doneEvent) {
      const idleTimer = setTimeout(cancelStream, IDLE_TIMEOUT_MS);
      const chunk = await reader.read().finally(() => clearTimeout(idleTimer));
      if (chunk.done) throw new Error("The answer stream ended without a done event.");
      parser.feed(decoder.decode(chunk.value, { stream: true }));
      if (answer.text !== "") onProgress(answer);
    }
    return doneEvent;
  } finally {
    cancelStream();
  }
}
