import { useStanding } from '../store/client';
import { useUnreadCount } from '../store/messages/unread';
import { tabNames, type TabName } from './tabs';

/** The tabs that this plan has, each with the figure on its badge. */
export function useTabs(): { name: TabName; count: number }[] {
  const { plan } = useStanding();
  const unread = useUnreadCount();
  return tabNames
    .filter((name) => name !== 'Messages' || plan !== 'solo')
    .map((name) => ({ name, count: name === 'Messages' ? unread : 0 }));
}
