import type { SpeechEngine } from "./speechEngine";

export interface SpeechServerOptions {
  /** The base URL of an OpenAI-compatible API, such as http://127.0.0.1:8880/v1. */
  baseUrl: string;
  model: string;
  voice: string;
  apiKey?: string;
}

const MAX_CLIP_BYTES = 10 * 1024 * 1024;
const FRAME_SYNC_MASK = 0xffe0;

/** An MP3 file starts with an ID3 tag or with a frame's sync word. */
export function hasMp3Signature(data: Buffer): boolean {
  if (data.length < 4) return false;
  const hasId3Tag = data.toString("latin1", 0, 3) === "ID3";
  return hasId3Tag || (data.readUInt16BE(0) & FRAME_SYNC_MASK) === FRAME_SYNC_MASK;
}

async function readLimitedBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_CLIP_BYTES) {
      throw new Error(`SPEECH_URL returned more than ${MAX_CLIP_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export function createSpeechServerEngine(options: SpeechServerOptions): SpeechEngine {
  const { baseUrl, model, voice, apiKey } = options;
  const url = `${baseUrl.replace(/\/+$/, "")}/audio/speech`;

  async function synthesizeSpeech(script: string, signal: AbortSignal): Promise<Buffer> {
    const response = await fetch(url, {
      method: "POST",
      headers: {
        "content-type": "application/json",
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify({ model, voice, input: script, response_format: "mp3" }),
      redirect: "error",
      signal,
    });
    const body = await readLimitedBody(response);
    // Errors omit the body, which can echo the API key.
    if (!response.ok) throw new Error(`SPEECH_URL returned HTTP ${response.status}`);
    if (!hasMp3Signature(body)) throw new Error("SPEECH_URL returned a body that is not MP3");
    return body;
  }

  return { id: `${url}:${model}:${voice}`, synthesizeSpeech };
}
