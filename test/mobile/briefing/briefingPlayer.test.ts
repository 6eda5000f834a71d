import {
  buildBriefing,
  createPlayerFixture,
  deferNextDownload,
  flushPromises,
} from "./playerFixtures";

test("a finished clip advances to the next paper", async () => {
  const { audioOutput, startBriefing, finishClip } = createPlayerFixture();
  await startBriefing();
  await finishClip();
  expect(audioOutput.clip).toMatchObject({ title: "Paper 2", isPlaying: true });
});

test("the last clip finishes the briefing and releases the audio session", async () => {
  const { audioOutput, getState, startBriefing, finishClip } = createPlayerFixture();
  await startBriefing(buildBriefing(1));
  await finishClip();
  expect(getState().status).toBe("finished");
  expect(audioOutput).toMatchObject({ clip: null, isSessionActive: false });
});

test("the rate applies to the next paper", async () => {
  const { audioOutput, player, startBriefing, finishClip } = createPlayerFixture();
  await startBriefing();
  player.setRate(1.5);
  await finishClip();
  expect(audioOutput.clip).toMatchObject({ title: "Paper 2", rate: 1.5 });
});

test("the rate is restored after a restart", async () => {
  const { player, storage } = createPlayerFixture();
  player.setRate(0.75);
  const restarted = createPlayerFixture({ storage });
  await restarted.player.restoreRate();
  expect(restarted.getState().rate).toBe(0.75);
});

test.each([
  { fraction: 0.05, expectedIndex: 0 },
  { fraction: 0.5, expectedIndex: 1 },
])(
  "skipBackward at $fraction of index 1 plays index $expectedIndex",
  async ({ fraction, expectedIndex }) => {
    const { audioOutput, player, getState, startBriefing, finishClip } = createPlayerFixture();
    await startBriefing();
    await finishClip();
    audioOutput.clip.listener.onProgress({ fraction, durationSeconds: 30 });
    player.skipBackward();
    expect(getState()).toMatchObject({ index: expectedIndex, progress: { fraction: 0 } });
  },
);

test("a pause during the download keeps the clip from starting", async () => {
  const { api, audioOutput, player, startBriefing } = createPlayerFixture();
  const completeDownload = deferNextDownload(api);
  await startBriefing();
  player.pause();
  await completeDownload();
  expect(audioOutput.clip).toMatchObject({ title: "Paper 1", isPlaying: false });
});

test("a skipped paper's late download does not replace the current clip", async () => {
  const { api, audioOutput, player, startBriefing } = createPlayerFixture();
  const completeDownload = deferNextDownload(api);
  await startBriefing();
  player.skipForward();
  await flushPromises();
  await completeDownload();
  expect(audioOutput.clip).toMatchObject({ title: "Paper 2", isPlaying: true });
});

test("closing while the papers load plays nothing", async () => {
  const { audioOutput, player, getState } = createPlayerFixture();
  player.start(buildBriefing());
  player.close();
  await flushPromises();
  expect(getState().status).toBe("idle");
  expect(audioOutput.clip).toBeNull();
});

test("a pause by the system updates the status", async () => {
  const { audioOutput, getState, startBriefing } = createPlayerFixture();
  await startBriefing();
  audioOutput.clip.listener.onPlayingChange(false);
  expect(getState().status).toBe("paused");
});

test("starting the current briefing again resumes it", async () => {
  const { player, getState, startBriefing, finishClip } = createPlayerFixture();
  await startBriefing();
  await finishClip();
  player.pause();
  await startBriefing();
  expect(getState()).toMatchObject({ index: 1, status: "playing" });
});

test("a long briefing prefetches nine clips ahead", async () => {
  const { clipStorage, startBriefing } = createPlayerFixture();
  await startBriefing(buildBriefing(30));
  expect(clipStorage.files.size).toBe(10);
});

test("play retries a briefing whose papers failed to load", async () => {
  const { player, getState, startBriefing } = createPlayerFixture();
  const briefing = buildBriefing();
  briefing.loadPapers.mockRejectedValueOnce(new Error("Network request failed."));
  await startBriefing(briefing);
  expect(getState().status).toBe("failed");
  player.play();
  await flushPromises();
  expect(getState().status).toBe("playing");
});
