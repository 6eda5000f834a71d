export interface SpeechEngine {
  /** Identifies the voice. It is part of the cache key, so a new voice renders clips again. */
  id: string;
  /** Returns `script` as MP3. Rejects when `signal` aborts. */
  synthesizeSpeech(script: string, signal: AbortSignal): Promise<Buffer>;
}
