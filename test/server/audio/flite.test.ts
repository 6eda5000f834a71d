import { hasMp3Signature } from "@lamella/server/audio/speechServerEngine";
import { expect, onTestFinished, test, vi } from "vitest";

import { isFliteInstalled } from "../../../dev/speech/isFliteInstalled";
import { startAudioServer } from "./audioServer";

const MP3_BYTES_PER_SECOND = 5_000;

test.skipIf(!isFliteInstalled())("without SPEECH_URL, flite speaks the whole script", async () => {
  const { requestClip } = await startAudioServer({ SPEECH_URL: "" });
  const { rawPayload } = await requestClip(1);
  const durationSeconds = rawPayload.length / MP3_BYTES_PER_SECOND;
  expect(hasMp3Signature(rawPayload)).toBe(true);
  expect(durationSeconds).toBeGreaterThan(5);
  expect(durationSeconds).toBeLessThan(12);
});

test("without SPEECH_URL or flite on PATH, the response is 503", async () => {
  const { requestClip } = await startAudioServer({ SPEECH_URL: "" });
  vi.stubEnv("PATH", import.meta.dirname);
  onTestFinished(() => vi.unstubAllEnvs());
  const response = await requestClip(1);
  expect([response.statusCode, response.json().code]).toEqual([503, "speech_unavailable"]);
});
