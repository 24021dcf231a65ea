import { countUnread } from '../../data/messages/unread';
import { useLive } from '../live';

export function useUnreadCount(): number {
  return (
    useLive(['conversation', 'message', 'readMarker'], ({ records, memberId }) => countUnread(records, memberId))
      .data ?? 0
  );
}
