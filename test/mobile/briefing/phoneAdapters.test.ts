import { createAudioPlayer } from "expo-audio";
import { File } from "expo-file-system";

import { createAudioOutput } from "@/services/audioOutput";
import { phoneClipStorage } from "@/services/clipStorage";

function loadNativeClip() {
  const nativePlayer = {
    addListener: jest.fn(),
    replace: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
  };
  createAudioPlayer.mockReset().mockReturnValue(nativePlayer);
  const listener = { onPlayingChange: jest.fn() };
  const output = createAudioOutput();
  output.loadClip("file:///1.mp3", { title: "Paper 1" }, listener);
  const [, emitStatus] = nativePlayer.addListener.mock.lastCall;
  return { output, nativePlayer, listener, emitStatus };
}

test("consecutive clips share one lock-screen session", () => {
  const { output, nativePlayer, listener } = loadNativeClip();
  output.loadClip("file:///2.mp3", { title: "Paper 2" }, listener);
  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(nativePlayer.updateLockScreenMetadata).toHaveBeenCalledWith({ title: "Paper 2" });
});

test("loading and buffering are not reported as pauses", () => {
  const { listener, emitStatus } = loadNativeClip();
  emitStatus({ playing: false });
  emitStatus({ playing: true });
  emitStatus({ playing: false, isBuffering: true });
  expect(listener.onPlayingChange.mock.calls).toEqual([[true]]);
});

test("a written clip is stored as one complete file", async () => {
  await phoneClipStorage.write("1.mp3", new Uint8Array([1, 2, 3]).buffer);
  const file = new File(await phoneClipStorage.findUri("1.mp3"));
  expect([...(await file.bytes())]).toEqual([1, 2, 3]);
  expect(await phoneClipStorage.list()).toMatchObject([{ fileName: "1.mp3", byteCount: 3 }]);
});
