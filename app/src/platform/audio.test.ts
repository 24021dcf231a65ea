import * as expoAudio from 'expo-audio';
import { beforeEach, expect, test, vi } from 'vitest';
import { play, startRecording, useRecorder } from './audio';

const files = vi.hoisted(() => new Set());

vi.mock('expo-audio', async () => ({
  ...(await import('../../../node_modules/expo-audio/build/RecordingConstants')),
  useAudioRecorder: (options) => options,
  requestRecordingPermissionsAsync: vi.fn(async () => ({ granted: true })),
  setAudioModeAsync: vi.fn(async () => {}),
  createAudioPlayer: vi.fn(() => ({
    addListener: vi.fn(() => ({ remove() {} })),
    ...Object.fromEntries(['play', 'pause', 'remove', 'seekTo'].map((name) => [name, vi.fn()])),
  })),
}));
vi.mock('expo-file-system', () => ({
  File: class {
    constructor(public uri) {}
    exists = true;
    bytes = async () => Uint8Array.of(1, 2, 3);
    delete = () => files.delete(this.uri);
  },
}));

const recorderOf = (durationMillis) => ({
  uri: 'file:///note.m4a',
  prepareToRecordAsync: async () => void files.add('file:///note.m4a'),
  record: vi.fn(),
  stop: async () => {},
  getStatus: () => ({ durationMillis }),
});

beforeEach(() => vi.clearAllMocks());

test('both phones record AAC in MP4', () => {
  expect(useRecorder()).toMatchObject({
    extension: '.m4a',
    android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    ios: { outputFormat: 'aac ' },
  });
});

test.each([
  [2400, true, { bytes: Uint8Array.of(1, 2, 3), mime: 'audio/mp4', seconds: 2.4 }],
  [2400, false, null],
  [200, true, null],
])('%i ms, kept: %s, leaves no file and gives the speaker back', async (ms, keep, note) => {
  expect(await (await startRecording(recorderOf(ms))).finish(keep)).toEqual(note);
  expect(files.size).toBe(0);
  expect(vi.mocked(expoAudio.setAudioModeAsync).mock.calls.map(([mode]) => mode.allowsRecording)).toEqual([
    true,
    false,
  ]);
});

test('a refused microphone records nothing', async () => {
  vi.mocked(expoAudio.requestRecordingPermissionsAsync).mockResolvedValueOnce({ granted: false });
  const recorder = recorderOf(0);
  expect(await startRecording(recorder)).toBe('denied');
  expect(recorder.record).not.toHaveBeenCalled();
});

test('playing a second note stops the first, and each player is released', async () => {
  const [first, second] = [0, 1].map(() => ({ time: vi.fn(), stopped: vi.fn() }));
  await play('file:///a', 0, first);
  await play('file:///b', 4, second);
  const [a, b] = vi.mocked(expoAudio.createAudioPlayer).mock.results.map(({ value }) => value);
  expect(first.stopped).toHaveBeenCalledExactlyOnceWith(false);
  expect(b.seekTo).toHaveBeenCalledWith(4);
  b.addListener.mock.calls[0][1]({ didJustFinish: true });
  expect(second.stopped).toHaveBeenCalledExactlyOnceWith(true);
  expect([a, b].map(({ remove }) => remove.mock.calls.length)).toEqual([1, 1]);
});
