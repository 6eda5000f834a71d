import { createVoicePlayback } from "@/features/briefing/voicePlayback";

import { createVoiceDouble } from "../support/audioDoubles";

function startPlayback() {
  const voice = createVoiceDouble();
  const listener = { onProgress: jest.fn(), onFinish: jest.fn(), onError: jest.fn() };
  const playback = createVoicePlayback(voice, "Pain fell by 1.5 points. Function rose.", listener);
  playback.play();
  return { voice, listener, playback };
}

test("a decimal point does not end an utterance", () => {
  expect(startPlayback().voice.utterance.text).toBe("Pain fell by 1.5 points. ");
});

test("play after a pause resumes at the interrupted word", () => {
  const { voice, playback } = startPlayback();
  voice.utterance.onWord("Pain ".length);
  playback.pause();
  expect(voice.utterance).toBeNull();
  playback.play();
  expect(voice.utterance.text).toBe("fell by 1.5 points. ");
});

test("a rate change applies to the current sentence", () => {
  const { voice, playback } = startPlayback();
  voice.utterance.onDone();
  playback.setRate(2);
  expect(voice.utterance).toMatchObject({ text: "Function rose.", rate: 2 });
});

test("callbacks of a stopped utterance are ignored", () => {
  const { voice, listener, playback } = startPlayback();
  const stoppedUtterance = voice.utterance;
  playback.pause();
  stoppedUtterance.onError();
  stoppedUtterance.onDone();
  expect(listener.onError).not.toHaveBeenCalled();
  expect(voice.utterance).toBeNull();
});
