import { encodeMp3 } from "@lamella/server/audio/encodeMp3";
import type { PcmAudio } from "@lamella/server/audio/parseWav";
import Fastify from "fastify";

import { getBearerToken, LOOPBACK } from "../stores/storeServer";

/** HTTP 503, HTTP 200 with an HTML body, or no response. */
export type SpeechFailure = "outage" | "garbage" | "hang";

interface SpeechRequestBody {
  model: string;
  voice: string;
  input: string;
  response_format: string;
}

export interface SpeechStandIn {
  /** The server settings that point at this stand-in, with the only key it accepts. */
  settings: { SPEECH_URL: string; SPEECH_API_KEY: string };
  requests: SpeechRequestBody[];
  /** Applies to every request until it is set to null. */
  setFailure(failure: SpeechFailure | null): void;
  close(): Promise<unknown>;
}

const API_KEY = "speech-stand-in-key";
const SAMPLE_RATE = 16_000;
const CHARACTERS_PER_SECOND = 15;
const TONE_HZ = 220;
const TONE_AMPLITUDE = 2_000;

/** A quiet tone that lasts about as long as `text` takes to say. */
function generateTone(text: string): PcmAudio {
  const sampleCount = Math.ceil(text.length / CHARACTERS_PER_SECOND) * SAMPLE_RATE;
  const samples = new Int16Array(sampleCount).map(
    (_, index) => TONE_AMPLITUDE * Math.sin((2 * Math.PI * TONE_HZ * index) / SAMPLE_RATE),
  );
  return { sampleRate: SAMPLE_RATE, samples };
}

/** Serves OpenAI's `POST /v1/audio/speech` on loopback, and answers with a playable MP3. */
export async function startSpeechStandIn(): Promise<SpeechStandIn> {
  const app = Fastify({ forceCloseConnections: true });
  const requests: SpeechRequestBody[] = [];
  let failure: SpeechFailure | null = null;

  app.post<{ Body: SpeechRequestBody }>("/v1/audio/speech", async (request, reply) => {
    requests.push(request.body);
    const apiKey = getBearerToken(request);
    if (apiKey !== API_KEY) {
      return reply.status(401).send({ error: { message: `Incorrect API key: ${apiKey}` } });
    }
    if (failure === "hang") return reply.hijack();
    if (failure === "outage") return reply.status(503).send();
    if (failure === "garbage") return reply.type("text/html").send("<h1>Welcome</h1>");
    return reply.type("audio/mpeg").send(await encodeMp3(generateTone(request.body.input)));
  });

  const origin = await app.listen(LOOPBACK);
  return {
    settings: { SPEECH_URL: `${origin}/v1`, SPEECH_API_KEY: API_KEY },
    requests,
    setFailure: (nextFailure) => {
      failure = nextFailure;
    },
    close: () => app.close(),
  };
}
