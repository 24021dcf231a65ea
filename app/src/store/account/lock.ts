import { AppState, Platform } from 'react-native';
import { create } from 'zustand';
import { unlock } from '../../platform/unlock';
import { showError } from '../feedback';

const AWAY_MS = 5 * 60_000;

/** True while an open account waits for its owner. The screens stay mounted beneath, so nothing typed is lost. */
export const useLocked = create<boolean>(() => false);

export async function askOwner(): Promise<void> {
  if (await unlock()) useLocked.setState(false);
}

/** Locks the app when it comes back after five minutes in the background. Returns the function that stops it. */
export function lockAfterAbsence(): () => void {
  // A browser has no owner to ask.
  if (Platform.OS === 'web') return () => undefined;
  let leftAt: number | null = null;
  const watch = AppState.addEventListener('change', (state) => {
    if (state === 'background') leftAt ??= Date.now();
    if (state !== 'active' || leftAt === null) return;
    // The wall clock, because the steady one stops while a phone sleeps. Setting it back is no way in.
    const away = Date.now() - leftAt;
    leftAt = null;
    if (away >= 0 && away < AWAY_MS) return;
    useLocked.setState(true);
    askOwner().catch(showError);
  });
  return () => {
    watch.remove();
    useLocked.setState(false);
  };
}
