import type { IncomingHttpHeaders } from "node:http";
import { PassThrough } from "node:stream";

import type { ModelLine } from "@lamella/server/assistant/model/prompt";
import Fastify from "fastify";

interface ChatRequest {
  model: string;
  messages: { role: string; content: string }[];
}

export interface ModelBehavior {
  /** Edits the default output, which repeats each passage. A string is sent as a raw line. */
  editLines?: (lines: ModelLine[]) => (ModelLine | string)[];
  /** HTTP 500 with the request in its message, or a stream that stays open after its lines. */
  failure?: "outage" | "stall";
}

export interface ModelStandIn {
  /** The value for `MODEL_URL`. */
  baseUrl: string;
  requests: { headers: IncomingHttpHeaders; body: ChatRequest }[];
  close(): Promise<unknown>;
}

/** Short chunks split each line across events, as a model's tokens do. */
const CHUNK = /.{1,12}/gs;

function buildDefaultLines({ messages }: ChatRequest): ModelLine[] {
  const prompt: { sources: { source: number; passages: string[] }[] } = JSON.parse(
    messages.at(-1)?.content ?? "",
  );
  return prompt.sources.flatMap(({ source, passages }) =>
    passages.map((passage) => ({ source, passage, sentence: passage })),
  );
}

function encodeChunk(model: string, content: string): string {
  const choices = [{ index: 0, delta: { content }, finish_reason: null }];
  return `data: ${JSON.stringify({ object: "chat.completion.chunk", model, choices })}\n\n`;
}

/** A loopback server with OpenAI's streaming chat completions endpoint. */
export async function startModelStandIn({
  editLines = (lines) => lines,
  failure,
}: ModelBehavior = {}): Promise<ModelStandIn> {
  const requests: ModelStandIn["requests"] = [];
  const app = Fastify({ forceCloseConnections: true });
  app.post<{ Body: ChatRequest }>("/v1/chat/completions", ({ headers, body }, reply) => {
    requests.push({ headers, body });
    if (failure === "outage") {
      return reply.status(500).send({ error: { message: `Failed: ${JSON.stringify(body)}` } });
    }
    const completion = editLines(buildDefaultLines(body))
      .map((line) => (typeof line === "string" ? line : JSON.stringify(line)))
      .join("\n");
    const stream = new PassThrough();
    for (const [content] of completion.matchAll(CHUNK))
      stream.write(encodeChunk(body.model, content));
    if (failure !== "stall") stream.end("data: [DONE]\n\n");
    return reply.type("text/event-stream").send(stream);
  });
  const origin = await app.listen({ host: "127.0.0.1", port: 0 });
  return { baseUrl: `${origin}/v1`, requests, close: () => app.close() };
}
