import type { Id } from '@hvac/core/records/common';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { sendMessage } from '../../data/messages/commands';
import type { VoiceNote } from '../../platform/recordings';
import { getClient } from '../client';
import { showError } from '../feedback';
import { eachPicture, keepImage, type PhotoSource } from '../images';

export interface Unsent {
  text: string;
  type(text: string): void;
  send(): Promise<void>;
}

const settingOf = (conversationId: Id): string => `unsentText.${conversationId}`;

const PAUSE_MS = 1000;

/** What is being typed in a chat. It stays on this device until it is sent, even if the app is closed. */
export function useUnsentText(conversationId: Id): Unsent {
  const [text, setText] = useState('');
  const [{ records }] = useState(getClient);
  const unsaved = useRef<string | null>(null);
  const keep = useEffectEvent(() => {
    if (unsaved.current !== null) records.setSetting(settingOf(conversationId), unsaved.current).catch(showError);
    unsaved.current = null;
  });

  useEffect(() => {
    records
      .setting<string>(settingOf(conversationId))
      .then((kept) => setText((typed) => typed || (kept ?? '')), showError);
    const watch = AppState.addEventListener('change', () => keep());
    return () => {
      watch.remove();
      keep();
    };
  }, [records, conversationId]);

  useEffect(() => {
    const timer = setTimeout(() => keep(), text ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  function type(next: string): void {
    unsaved.current = next;
    setText(next);
  }

  async function send(): Promise<void> {
    if (!text.trim()) return;
    // Cleared at once, so that typing can go on while it is saved.
    type('');
    try {
      await sendMessage(getClient(), conversationId, { type: 'text', text: text.trim() });
    } catch (error) {
      type(text);
      throw error;
    }
  }
  return { text, type, send };
}

export function sendPhotos(conversationId: Id, source: PhotoSource): Promise<void> {
  return eachPicture(source, conversationId, async (picture) =>
    sendMessage(getClient(), conversationId, { type: 'photo', image: await keepImage(picture) }),
  );
}

export async function sendVoiceNote(conversationId: Id, { bytes, mime, seconds }: VoiceNote): Promise<void> {
  const audio = await getClient().media.add(bytes, mime);
  await sendMessage(getClient(), conversationId, { type: 'voice', audio, durationS: Math.max(1, Math.round(seconds)) });
}
