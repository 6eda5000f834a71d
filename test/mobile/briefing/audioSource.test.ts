import { buildSpeechScript } from "@lamella/contract";

import { buildCard } from "../api/cacheFixtures";
import { buildBriefing, createPlayerFixture, flushPromises } from "./playerFixtures";

test("without a clip, the device voice reads the whole script", async () => {
  const { api, deviceVoice, getState, startBriefing } = createPlayerFixture();
  api.readAudioClip.mockRejectedValue(new Error("speech_unavailable"));
  await startBriefing(buildBriefing(1));
  let spokenText = "";
  while (getState().status === "playing") {
    spokenText += deviceVoice.utterance.text;
    deviceVoice.utterance.onDone();
  }
  expect(spokenText).toBe(buildSpeechScript(buildCard("1")));
});

test("offline, a cached clip is preferred to the device voice", async () => {
  const { clipCache, getState, startBriefing } = createPlayerFixture({ isOnline: () => false });
  await clipCache.fetchUri(buildCard("1"));
  await startBriefing();
  expect(getState()).toMatchObject({ status: "playing", sourceType: "clip" });
});

test("offline, the device voice starts without waiting for a request", async () => {
  const { api, getState, startBriefing } = createPlayerFixture({ isOnline: () => false });
  api.readAudioClip.mockReturnValue(new Promise(() => {}));
  await startBriefing();
  expect(getState()).toMatchObject({ status: "playing", sourceType: "deviceVoice" });
});

test("without a clip or a device voice, the status is noVoice", async () => {
  const { api, deviceVoice, getState, startBriefing } = createPlayerFixture();
  api.readAudioClip.mockRejectedValue(new Error("speech_unavailable"));
  deviceVoice.isAvailable.mockResolvedValue(false);
  await startBriefing();
  expect(getState().status).toBe("noVoice");
});

test("an undecodable clip is evicted and replaced by the device voice", async () => {
  const { audioOutput, clipStorage, getState, startBriefing } = createPlayerFixture();
  await startBriefing(buildBriefing(1));
  audioOutput.clip.listener.onError();
  await flushPromises();
  expect(clipStorage.files.size).toBe(0);
  expect(getState()).toMatchObject({ status: "playing", sourceType: "deviceVoice" });
});
