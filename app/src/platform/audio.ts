import {
  RecordingPresets,
  createAudioPlayer,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { deleteRecording, takeRecording, type VoiceNote } from './recordings';

/** AAC in MP4 on both phones. The low-quality preset is AMR on Android, which neither iOS nor browsers play. */
const SPEECH: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
};

/** Anything shorter is a slip of the thumb. */
const SHORTEST_MS = 600;

export interface Recording {
  /** Null when it was too short, or `keep` is false. */
  finish(keep: boolean): Promise<VoiceNote | null>;
}

export function useRecorder(): AudioRecorder {
  return useAudioRecorder(SPEECH);
}

export async function startRecording(recorder: AudioRecorder): Promise<Recording | 'denied'> {
  if (!(await requestRecordingPermissionsAsync()).granted) return 'denied';
  stopPlaying?.();
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  await recorder.prepareToRecordAsync();
  recorder.record();
  return {
    async finish(keep) {
      const { durationMillis } = recorder.getStatus();
      // While recording is allowed, an iPhone plays through its earpiece.
      await recorder.stop().finally(() => setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }));
      const { uri } = recorder;
      if (!uri) return null;
      try {
        return keep && durationMillis >= SHORTEST_MS
          ? { ...(await takeRecording(uri)), seconds: durationMillis / 1000 }
          : null;
      } finally {
        deleteRecording(uri);
      }
    },
  };
}

let stopPlaying: (() => void) | undefined;

/** Plays one sound at a time, from `fromSeconds`. Returns the function that stops it. */
export async function play(
  uri: string,
  fromSeconds: number,
  on: { time(seconds: number): void; stopped(finished: boolean): void },
): Promise<() => void> {
  await setAudioModeAsync({ playsInSilentMode: true });
  stopPlaying?.();
  const player = createAudioPlayer({ uri }, { updateInterval: 200 });
  const watch = player.addListener('playbackStatusUpdate', ({ currentTime, didJustFinish }) =>
    didJustFinish ? stop(true) : on.time(currentTime),
  );
  const pause = (): void => stop(false);
  function stop(finished: boolean): void {
    if (stopPlaying !== pause) return;
    stopPlaying = undefined;
    watch.remove();
    player.pause();
    player.remove();
    on.stopped(finished);
  }
  stopPlaying = pause;
  if (fromSeconds > 0) await player.seekTo(fromSeconds);
  player.play();
  return pause;
}
