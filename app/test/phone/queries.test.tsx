import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { onDemand } from '../../src/onDemand';
import { useOpenClient } from '../../src/store/client';
import { ShownContext, useLive } from '../../src/store/live';
import { useRequest } from '../../src/store/request';
import { patience } from './phone';

function openAccount(name) {
  const changes = createStore(() => ({}));
  const client = {
    name,
    records: { subscribe: changes.subscribe },
    sync: { status: createStore(() => ({ phase: 'offline' })) },
    save: (kind, next) =>
      act(async () => {
        client.name = next;
        changes.setState({ kinds: new Set([kind]) });
      }),
  };
  useOpenClient.setState({ client });
  return client;
}

const readName = () => jest.fn(async ({ name }) => name);
const shows = (result, data) => waitFor(() => expect(result.current.data).toBe(data), patience);

test('with no signal, a list shows a save of its kind and ignores others', async () => {
  onlineManager.setOnline(false);
  const [client, read] = [openAccount('Ann'), readName()];
  const { result } = renderHook(() => useLive(['customer'], read));
  await shows(result, 'Ann');
  await client.save('unit', 'Bea');
  await client.save('customer', 'Cy');
  await shows(result, 'Cy');
  expect(read).toHaveBeenCalledTimes(2);
  onlineManager.setOnline(true);
});

test('saves during the first read are shown, by one more read', async () => {
  const client = openAccount('Ann');
  let finish;
  const read = readName().mockImplementationOnce(
    ({ name }) => new Promise((resolve) => (finish = () => resolve(name))),
  );
  const { result } = renderHook(() => useLive(['customer'], read));
  await client.save('customer', 'Bea');
  await client.save('customer', 'Cy');
  await act(async () => finish());
  await shows(result, 'Cy');
  expect(read).toHaveBeenCalledTimes(2);
});

test('a covered screen reads again when it is shown, and only if something changed', async () => {
  const [client, read] = [openAccount('Ann'), readName()];
  let shown = false;
  const wrapper = ({ children }) => <ShownContext value={shown}>{children}</ShownContext>;
  const { result, rerender } = renderHook(() => useLive(['customer'], read), { wrapper });
  await shows(result, 'Ann');
  for (shown of [true, false]) rerender();
  await client.save('customer', 'Bea');
  expect(read).toHaveBeenCalledTimes(1);
  shown = true;
  rerender();
  await shows(result, 'Bea');
});

test("the next account never sees the last one's answer", async () => {
  const seen = [];
  const useName = () => {
    const live = useLive(['customer'], async ({ name }) => name);
    seen.push(live.data);
    return live;
  };
  openAccount('Ann');
  const first = renderHook(useName);
  await shows(first.result, 'Ann');
  first.unmount();
  seen.length = 0;
  openAccount('Bea');
  await shows(renderHook(useName).result, 'Bea');
  expect(seen).not.toContain('Ann');
});

test.each([
  ['the server answers a sync', (client) => client.sync.status.setState({ phase: 'synced' })],
  ['the app returns', () => AppState.listeners.forEach((listener) => listener('active'))],
])('a request that failed is made again when %s', async (_, recover) => {
  const client = openAccount('Ann');
  const ask = jest.fn().mockRejectedValueOnce(new Error('No signal')).mockResolvedValue('Team');
  const { result } = renderHook(() => useRequest(ask));
  await waitFor(() => expect(result.current.error?.message).toBe('No signal'), patience);
  await act(async () => recover(client));
  await shows(result, 'Team');
  await act(async () => recover(client));
  expect(ask).toHaveBeenCalledTimes(2);
});

test('code that failed to load is fetched again', async () => {
  const load = onDemand(jest.fn().mockRejectedValueOnce(new Error('No signal')).mockResolvedValue('code'));
  await expect(load()).rejects.toThrow('No signal');
  expect([await load(), load.loaded]).toEqual(['code', 'code']);
});
