import { CLIP_RENDERS } from "@lamella/server/audio/clipProvider";
import { hasMp3Signature } from "@lamella/server/audio/speechServerEngine";
import { expect, test } from "vitest";

import { startAudioServer } from "./audioServer";

test("a clip is the speech server's MP3 of the paper's script", async () => {
  const { speech, requestClip } = await startAudioServer({ SPEECH_VOICE: "nova" });
  const response = await requestClip(1);
  expect(response.headers["content-type"]).toBe("audio/mpeg");
  expect(hasMp3Signature(response.rawPayload)).toBe(true);
  expect(speech.requests).toEqual([
    {
      model: "tts-1",
      voice: "nova",
      response_format: "mp3",
      input: expect.stringContaining("report 1. Test Journal."),
    },
  ]);
});

test("concurrent and later requests share one render", async () => {
  const { speech, requestClip } = await startAudioServer();
  const responses = await Promise.all([requestClip(1), requestClip(1), requestClip(1)]);
  responses.push(await requestClip(1));
  expect(responses.map((response) => response.statusCode)).toEqual([200, 200, 200, 200]);
  expect(speech.requests).toHaveLength(1);
});

test("a revised summary is rendered again", async () => {
  const { server, speech, requestClip } = await startAudioServer();
  await requestClip(1);
  await server.sql("update papers set summary = 'Stiffness was rare.' where pmid = 1");
  await requestClip(1);
  expect(speech.requests[1].input).toContain("Stiffness was rare.");
});

test("a full cache evicts the least recently used clip", async () => {
  const { server, speech, requestClip } = await startAudioServer();
  const clipBytes = (await requestClip(1)).rawPayload.length;
  server.services.settings.AUDIO_CACHE_MB = (2.5 * clipBytes) / 2 ** 20;
  for (const pmid of [2, 1, 3, 1, 2]) {
    server.clock.advance({ hours: 2 });
    await requestClip(pmid);
  }
  const renderedPmids = speech.requests.map(({ input }) => input.match(/report (\d)/)[1]);
  expect(renderedPmids).toEqual(["1", "2", "3", "2"]);
});

test.each(["outage", "garbage"])(
  "a speech server's %s gives 503 until it recovers",
  async (failure) => {
    const { speech, requestClip } = await startAudioServer();
    speech.setFailure(failure);
    const response = await requestClip(1);
    expect([response.statusCode, response.json().code]).toEqual([503, "speech_unavailable"]);
    speech.setFailure(null);
    expect((await requestClip(1)).statusCode).toBe(200);
  },
);

test("a rejected API key is logged by status only", async () => {
  const { server, requestClip } = await startAudioServer({ SPEECH_API_KEY: "incorrect-key" });
  await requestClip(1);
  expect(server.logLines.join()).toContain("HTTP 401");
  expect(server.logLines.join()).not.toContain("incorrect-key");
});

test("the rate limit applies only to that user's uncached clips", async () => {
  const { server, requestClip } = await startAudioServer();
  const otherUser = await server.signIn();
  await requestClip(1);
  await server.sql("update rate_counters set used = $1", [CLIP_RENDERS.allowed]);
  expect((await requestClip(2)).json().code).toBe("rate_limited");
  expect((await requestClip(1)).statusCode).toBe(200);
  expect((await requestClip(2, otherUser)).statusCode).toBe(200);
});

test("invalid requests are refused before rendering", async () => {
  const { server, speech, requestClip } = await startAudioServer();
  expect((await server.stranger.get("/papers/1/audio")).status).toBe(401);
  expect((await requestClip("one")).statusCode).toBe(400);
  expect((await requestClip(999)).statusCode).toBe(404);
  expect(speech.requests).toEqual([]);
});
