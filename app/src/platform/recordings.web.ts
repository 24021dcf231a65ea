import encodeWav from 'audiobuffer-to-wav';
import type * as Phone from './recordings';

const SPEECH_HZ = 16_000;

// expo-audio's own check opens the browser's prompt. Older browsers refuse the question.
export const isMicrophoneRefused: typeof Phone.isMicrophoneRefused = () =>
  navigator.permissions.query({ name: 'microphone' }).then(
    ({ state }) => state === 'denied',
    () => false,
  );

/** Browsers record WebM, which an iPhone cannot play, so the note becomes mono 16-bit WAV. */
export const takeRecording: typeof Phone.takeRecording = async (uri) => {
  const recorded = await new OfflineAudioContext(1, 1, SPEECH_HZ).decodeAudioData(
    await (await fetch(uri)).arrayBuffer(),
  );
  const mono = new OfflineAudioContext(1, recorded.length, SPEECH_HZ);
  const source = new AudioBufferSourceNode(mono, { buffer: recorded });
  source.connect(mono.destination);
  source.start();
  return { bytes: new Uint8Array(encodeWav(await mono.startRendering())), mime: 'audio/wav' };
};

export const deleteRecording: typeof Phone.deleteRecording = (uri) => URL.revokeObjectURL(uri);
