import { getRecordingPermissionsAsync } from 'expo-audio';
import { File } from 'expo-file-system';

export interface VoiceNote {
  bytes: Uint8Array;
  mime: string;
  seconds: number;
}

/** True only when asking again would be refused without a prompt. */
export async function isMicrophoneRefused(): Promise<boolean> {
  const { granted, canAskAgain } = await getRecordingPermissionsAsync();
  return !granted && !canAskAgain;
}

/** Takes a finished recording in a form that every platform plays. A phone's AAC in MP4 already is one. */
export async function takeRecording(uri: string): Promise<Omit<VoiceNote, 'seconds'>> {
  return { bytes: await new File(uri).bytes(), mime: 'audio/mp4' };
}

export function deleteRecording(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
