import type { ServerInfo } from '@hvac/core/protocol/account';
import { useEffect, useEffectEvent, useId } from 'react';
import { call, createApi } from '../api/client';
import { serverUrl } from '../platform/address';
import { watchChancesToSync } from '../platform/connectivity';
import { useOpenClient } from './client';
import { useAnswer, type Answer, type Live } from './queries';

/** Asks the server when the screen opens and when `inputs` change, and after a failure when the signal or the server returns. */
export function useRequest<T extends Answer>(load: () => Promise<T>, inputs: readonly unknown[] = []): Live<T> {
  const live = useAnswer([useId(), inputs], load);
  const retry = useEffectEvent(() => live.error && live.reload());
  useEffect(() => watchChancesToSync(() => retry()), []);
  useEffect(() => {
    const status = useOpenClient.getState().client?.sync.status;
    return status?.subscribe(({ phase }, before) => phase === 'synced' && before.phase !== 'synced' && retry());
  }, []);
  return live;
}

export function useServerInfo(): Live<ServerInfo> {
  return useRequest(async () => {
    if (!serverUrl) throw new Error('This build has no server address. Build it with EXPO_PUBLIC_API_URL set.');
    return call(createApi(serverUrl), 'GET /server');
  });
}
