import type { ServerInfo } from '@hvac/core/protocol/account';
import { useEffect, useEffectEvent, useState } from 'react';
import { call, createApi } from '../api/client';
import { serverUrl } from '../platform/address';
import type { Live } from './live';

/** Asks the server when the screen opens and whenever `inputs` change. The last answer stays while the next loads. */
export function useRequest<T>(load: () => Promise<T>, inputs: readonly unknown[] = []): Live<T> {
  const [state, setState] = useState<Omit<Live<T>, 'reload'>>({ data: undefined, error: null });
  const [attempt, setAttempt] = useState(0);
  const ask = useEffectEvent(load);
  const key = JSON.stringify(inputs);
  useEffect(() => {
    let wanted = true;
    ask().then(
      (data) => wanted && setState({ data, error: null }),
      (error: Error) => wanted && setState({ data: undefined, error }),
    );
    return () => {
      wanted = false;
    };
  }, [key, attempt]);

  function reload(): void {
    setState(({ data }) => ({ data, error: null }));
    setAttempt((count) => count + 1);
  }
  return { ...state, reload };
}

export function useServerInfo(): Live<ServerInfo> {
  return useRequest(async () => {
    if (!serverUrl) throw new Error('This build has no server address. Build it with EXPO_PUBLIC_API_URL set.');
    return call(createApi(serverUrl), 'GET /server');
  });
}
