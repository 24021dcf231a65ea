import type { Id } from '@hvac/core/records/common';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState, type FlatListProps } from 'react-native';
import { useIsCovered } from '../../components/Layer';
import type { Thread, ThreadMessage } from '../../data/messages/threads';
import { showError } from '../../store/feedback';
import { markRead } from '../../store/messages/messages';

type Watch = Pick<FlatListProps<ThreadMessage>, 'viewabilityConfig' | 'onViewableItemsChanged'>;

/** Wholly in view, or filling half of it, and not just flung past. */
const IN_VIEW = { viewAreaCoveragePercentThreshold: 50, minimumViewTime: 200 };
const DOWNLOAD_CHECK_MS = 1000;

function watchAppState(listener: () => void): () => void {
  const watch = AppState.addEventListener('change', listener);
  return () => watch.remove();
}

/** A message is read only once it has been in front of someone, with its photo or sound. Gives props for the list. */
export function useReading({ id, messages }: Thread): Watch {
  const [inView, setInView] = useState<Id[]>([]);
  // A list does not allow these to change.
  const [watch] = useState<Watch>({
    viewabilityConfig: IN_VIEW,
    onViewableItemsChanged: ({ viewableItems }) => setInView(viewableItems.map(({ item }) => item.id)),
  });
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
  const [focused, covered] = [useIsFocused(), useIsCovered()];
  const showing =
    inFront && focused && !covered ? messages.filter((each) => each.unread && inView.includes(each.id)) : [];
  const key = showing.map((message) => message.id).join();

  useEffect(() => {
    if (!key) return;
    const mark = (): void =>
      void markRead(id, key.split(',')).catch((error: unknown) => {
        clearInterval(timer);
        showError(error);
      });
    const timer = setInterval(mark, DOWNLOAD_CHECK_MS);
    mark();
    return () => clearInterval(timer);
  }, [id, key]);
  return watch;
}
