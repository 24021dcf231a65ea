import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { confirm } from '../../../store/feedback';

/** Wraps a way out of a form so that typed text is not lost without a question. */
export function askingFirst(dirty: boolean, leave: () => unknown): () => Promise<void> {
  return async () => {
    const question = { title: 'Discard what you typed?', label: 'Discard', cancelLabel: 'Keep editing', danger: true };
    if (!dirty || (await confirm(question))) await leave();
  };
}

/** These screens stand outside the navigator, so they answer Android's Back themselves. */
export function useWayBack(dirty: boolean, leave: () => unknown): () => Promise<void> {
  const back = askingFirst(dirty, leave);
  const onBack = useEffectEvent(back);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void onBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return back;
}
