import type { Id } from '@hvac/core/records/common';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { startRecording, useRecorder, type Recording } from '../../platform/audio';
import { isMicrophoneRefused } from '../../platform/recordings';
import { sendVoiceNote } from '../../store/messages/composing';
import { showError, toast } from '../../store/feedback';

const LONGEST_S = 180;
/** The microphone takes Send's place, so a press this soon after Send is the rest of a double tap. */
const DOUBLE_TAP_MS = 700;

/** `held` lasts while a finger is down. `locked` lasts until Send or Discard, for a tap, a keyboard or a screen reader. */
export type RecordingMode = 'held' | 'locked';

export interface VoiceNoteControl {
  mode: RecordingMode | null;
  /** Null until the microphone is live. */
  seconds: number | null;
  /** It has reached the longest allowed, or the app was left, and it waits to be sent or discarded. */
  stopped: boolean;
  refused: boolean;
  /** Call it whenever Send is pressed. */
  noteSend(): void;
  start(mode: RecordingMode): void;
  finish(send: boolean): void;
}

export function useVoiceNote(conversationId: Id): VoiceNoteControl {
  const recorder = useRecorder();
  // A promise, because a finger can lift while the microphone is still opening.
  const current = useRef<Promise<Recording | null> | null>(null);
  const closing = useRef<Promise<unknown>>(Promise.resolve());
  const [mode, setMode] = useState<RecordingMode | null>(null);
  const [seconds, setSeconds] = useState<number | null>(null);
  const [stopped, setStopped] = useState(false);
  const [refused, setRefused] = useState(false);
  const sentAt = useRef(-Infinity);
  const noteSend = (): void => void (sentAt.current = performance.now());
  useLeaveGuard(mode !== null, 'Discard this voice note?', 'Keep it');

  function reset(): void {
    current.current = null;
    setMode(null);
    setSeconds(null);
    setStopped(false);
  }

  async function open(): Promise<Recording | null> {
    await closing.current;
    const recording = await startRecording(recorder).catch(showError);
    if (typeof recording === 'object') {
      if (current.current) setSeconds(0);
      return recording;
    }
    setRefused(recording === 'denied');
    reset();
    return null;
  }

  function start(how: RecordingMode): void {
    if (current.current) return;
    if (how === 'locked' && performance.now() - sentAt.current < DOUBLE_TAP_MS) return noteSend();
    setMode(how);
    current.current = open();
  }

  async function close(recording: Recording | null, send: boolean): Promise<void> {
    const note = await recording?.finish(send);
    if (note) await sendVoiceNote(conversationId, note);
    else if (recording && send) toast('That was too short to send. Hold the button while you speak.', 'info');
  }

  function finish(send: boolean): void {
    const opening = current.current;
    if (!opening) return;
    reset();
    if (send && mode === 'locked') noteSend();
    closing.current = opening.then((recording) => close(recording, send)).catch(showError);
  }

  /** Closes the microphone and holds what it has. Only a person sends it. */
  const stop = useEffectEvent(() => {
    setStopped(true);
    const note = current.current?.then((recording) => recording?.finish(true)).catch(showError);
    if (note) current.current = note.then((held) => ({ finish: async (keep) => (keep && held) || null }));
  });
  const tick = useEffectEvent(() => {
    setSeconds((seconds ?? 0) + 1);
    if ((seconds ?? 0) + 1 >= LONGEST_S) stop();
  });
  const isLive = seconds !== null && !stopped;
  useEffect(() => {
    if (!isLive) return;
    const timer = setInterval(() => tick(), 1000);
    const watch = AppState.addEventListener('change', (state) => state === 'background' && stop());
    return () => {
      clearInterval(timer);
      watch.remove();
    };
  }, [isLive]);

  useEffect(() => {
    const check = (): unknown => isMicrophoneRefused().then(setRefused, showError);
    const watch = AppState.addEventListener('change', (state) => state === 'active' && check());
    check();
    return () => {
      watch.remove();
      // On a phone the recorder has already been released, and says so.
      current.current?.then((recording) => recording?.finish(false)).catch(() => undefined);
    };
  }, []);

  return { mode, seconds, stopped, refused, noteSend, start, finish };
}
