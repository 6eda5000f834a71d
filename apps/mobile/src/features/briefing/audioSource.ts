import { buildSpeechScript, type Paper } from "@lamella/contract";

import type { AudioOutput, Playback, PlaybackListener } from "@/services/audioOutput";
import type { DeviceVoice } from "@/services/deviceVoice";

import type { ClipCache } from "./clipCache";
import { createVoicePlayback } from "./voicePlayback";

export type AudioSource = { type: "clip"; uri: string } | { type: "deviceVoice" };

export interface AudioDependencies {
  audioOutput: AudioOutput;
  deviceVoice: DeviceVoice;
  clipCache: ClipCache;
  isOnline(): boolean;
}

/** Prefers a clip to the device voice. Null if neither is available. */
export async function selectAudioSource(
  { clipCache, deviceVoice, isOnline }: AudioDependencies,
  paper: Paper,
): Promise<AudioSource | null> {
  const selectDownload = async (): Promise<AudioSource | null> => {
    const uri = await clipCache.fetchUri(paper);
    return uri ? { type: "clip", uri } : null;
  };
  if (isOnline()) return (await selectDownload()) ?? selectDeviceVoice(deviceVoice);

  const uri = await clipCache.findUri(paper);
  if (uri) return { type: "clip", uri };
  // A request to an unreachable server may run until its timeout, so it is the last option.
  return (await selectDeviceVoice(deviceVoice)) ?? selectDownload();
}

export async function selectDeviceVoice(deviceVoice: DeviceVoice): Promise<AudioSource | null> {
  return (await deviceVoice.isAvailable()) ? { type: "deviceVoice" } : null;
}

export function createPlayback(
  { audioOutput, deviceVoice }: AudioDependencies,
  { paper, source }: { paper: Paper; source: AudioSource },
  listener: PlaybackListener,
): Playback {
  if (source.type === "clip") {
    const metadata = { title: paper.title, artist: paper.journal.name };
    return audioOutput.loadClip(source.uri, metadata, listener);
  }
  // The lock screen would otherwise offer to play the previous paper's clip over the voice.
  audioOutput.releasePlayer();
  return createVoicePlayback(deviceVoice, buildSpeechScript(paper), listener);
}
