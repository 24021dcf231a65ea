import type { SyncStatus } from '../sync/types';

export type SyncState = 'synced' | 'busy' | 'offline' | 'trouble';

function flow({ phase, unsent, problem, filesProblem }: SyncStatus): [caption: string, state: SyncState] {
  const toSend = unsent > 0 ? ` · ${unsent} to send` : '';
  if (phase === 'unauthorised') return ['Signed out', 'trouble'];
  if (phase === 'offline') return problem ? ['Sync paused', 'busy'] : [`Offline${toSend}`, 'offline'];
  if (filesProblem) return ['Files waiting', 'busy'];
  return phase === 'syncing' || unsent > 0 ? ['Syncing', 'busy'] : ['Synced', 'synced'];
}

/** The words beside the dot. Something to attend to never hides that work is not getting through. */
export function captionOf(status: SyncStatus): [caption: string, state: SyncState] {
  const [caption, state] = flow(status);
  if (status.needsAttention === 0 || status.phase === 'unauthorised') return [caption, state];
  const isFlowing = status.phase !== 'offline' && !status.filesProblem;
  return [isFlowing ? 'Needs attention' : `${caption} · Needs attention`, 'trouble'];
}
