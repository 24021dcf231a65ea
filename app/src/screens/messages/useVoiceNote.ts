import type { Id } from '@hvac/core/records/common';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { startRecording, useRecorder, type Recording } from '../../platform/audio';
import { isMicrophoneRefused } from '../../platform/recordings';
import { sendVoiceNote } from '../../store/messages/composing';
import { showError, toast } from '../../store/feedback';

const LONGEST_S = 180;

/** `held` lasts while a finger is down. `locked` lasts until Send or Discard, for a tap, a keyboard or a screen reader. */
export type RecordingMode = 'held' | 'locked';

export interface VoiceNoteControl {
  mode: RecordingMode | null;
  /** Null until the microphone is live. */
  seconds: number | null;
  refused: boolean;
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
  const [refused, setRefused] = useState(false);

  function reset(): void {
    current.current = null;
    setMode(null);
    setSeconds(null);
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
    closing.current = opening.then((recording) => close(recording, send)).catch(showError);
  }

  const tick = useEffectEvent(() => ((seconds ?? 0) + 1 >= LONGEST_S ? finish(true) : setSeconds((seconds ?? 0) + 1)));
  const isLive = seconds !== null;
  useEffect(() => {
    if (!isLive) return;
    const timer = setInterval(() => tick(), 1000);
    return () => clearInterval(timer);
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

  return { mode, seconds, refused, start, finish };
}
