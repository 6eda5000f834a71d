import * as Speech from "expo-speech";

import { withTimeout } from "./withTimeout";

/** `getAvailableVoicesAsync` never settles in a browser that has no voices. */
const VOICE_LIST_TIMEOUT_MS = 3_000;

export interface UtteranceOptions {
  rate: number;
  /** `characterIndex` is the offset in the text of the word that is about to be spoken. */
  onWord(characterIndex: number): void;
  onDone(): void;
  onError(): void;
}

/** Text to speech. It has no `pause`, because Android does not support one. */
export interface DeviceVoice {
  isAvailable(): Promise<boolean>;
  speak(text: string, options: UtteranceOptions): void;
  /** A browser may still call the stopped utterance's `onDone` or `onError`. */
  stop(): void;
}

export const deviceVoice: DeviceVoice = {
  isAvailable: () =>
    withTimeout(Speech.getAvailableVoicesAsync(), VOICE_LIST_TIMEOUT_MS).then(
      (voices) => voices.length > 0,
      () => false,
    ),

  speak(text, { onWord, ...options }) {
    Speech.speak(text, {
      ...options,
      language: "en-US",
      onBoundary: ({ charIndex }: { charIndex: number }) => onWord(charIndex),
    });
  },

  stop: () => void Speech.stop(),
};
