import OpenAI from "openai";

import type { Settings } from "../../settings";

const COMPLETION_TIMEOUT_MS = 45_000;
const FIRST_RESPONSE_TIMEOUT_MS = 15_000;
const MAX_COMPLETION_TOKENS = 3000;

export interface ModelClient {
  /** Yields the completion line by line. Throws if the server fails or times out. */
  streamLines(messages: OpenAI.ChatCompletionMessageParam[]): AsyncIterable<string>;
}

/** Returns null when `MODEL_URL` is not set. */
export function createModelClient(
  {
    MODEL_URL,
    MODEL_NAME,
    MODEL_API_KEY,
  }: Pick<Settings, "MODEL_URL" | "MODEL_NAME" | "MODEL_API_KEY">,
  timeoutMs = COMPLETION_TIMEOUT_MS,
): ModelClient | null {
  if (!MODEL_URL) return null;
  const headers = new Headers({ "content-type": "application/json" });
  if (MODEL_API_KEY) headers.set("authorization", `Bearer ${MODEL_API_KEY}`);
  const client = new OpenAI({
    baseURL: MODEL_URL,
    // The SDK requires a key and adds headers from OPENAI_* variables. `headers` replaces them all.
    apiKey: "unused",
    fetch: (url, init) => fetch(url, { ...init, headers, redirect: "error" }),
    logLevel: "off",
    maxRetries: 0,
    timeout: FIRST_RESPONSE_TIMEOUT_MS,
  });

  return {
    async *streamLines(messages) {
      const signal = AbortSignal.timeout(timeoutMs);
      const chunks = await client.chat.completions.create(
        {
          model: MODEL_NAME,
          messages,
          stream: true,
          temperature: 0,
          max_tokens: MAX_COMPLETION_TOKENS,
        },
        { signal },
      );
      let partialLine = "";
      for await (const chunk of chunks) {
        const lines = (partialLine + (chunk.choices[0]?.delta.content ?? "")).split("\n");
        partialLine = lines.pop() ?? "";
        yield* lines;
      }
      // The SDK ends an aborted stream without an error.
      signal.throwIfAborted();
      yield partialLine;
    },
  };
}
